<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <!-- The build adds the content security policy, fonts and early fetches here. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#F7F5F0" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#131A1C" />
    <!-- A browser's translation would send the open diary to a server. -->
    <meta name="google" content="notranslate" />
    <title>Diary</title>
    <link rel="manifest" href="./manifest.webmanifest" />
    <link rel="icon" href="./icons/192.png" />
    <link rel="apple-touch-icon" href="./icons/maskable.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #f7f5f0;
        font-family: Inter, system-ui, sans-serif;
      }
      #root {
        display: flex;
      }
      /* Visible only on a slow load. Its layout also decodes the font before the bundle runs. */
      #root:empty::before {
        content: 'Opening Diary…';
        margin: auto;
        color: #536164;
        font-weight: 600;
        animation: reveal 0s 0.5s backwards;
      }
      @media (scripting: none) {
        #root:empty::before {
          content: none;
        }
      }
      @keyframes reveal {
        from {
          opacity: 0;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #131a1c;
        }
        #root:empty::before {
          color: #a6b4b4;
        }
      }
    </style>
  </head>
  <body>
    <noscript>The diary needs JavaScript. Turn it on for this address, then reload.</noscript>
    <div id="root"></div>
    <script src="./initialize-intl.js" defer></script>
  </body>
</html>
