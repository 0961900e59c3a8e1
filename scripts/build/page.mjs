import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PLACEHOLDER = /<!-- The build adds .*? -->/;
const SHARED_CHUNK = /<script src="(\.\/common-\w+\.js)" defer><\/script>/;

function contentSecurityPolicy() {
  const crashReports = process.env.EXPO_PUBLIC_SENTRY_DSN;
  return [
    "default-src 'none'",
    "script-src 'self' 'wasm-unsafe-eval'",
    // react-native-web writes its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "font-src 'self'",
    `connect-src 'self'${crashReports ? ` ${new URL(crashReports).origin}` : ''}`,
    "worker-src 'self'",
    "manifest-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

/**
 * Completes index.html. src/platform/page.web.ts loads the shared chunk that is taken out here.
 * @param {string} site
 * @param {string} fontCss
 */
export function finishPage(site, fontCss) {
  const database = readdirSync(site).filter((file) => /^worker-.*\.js$|\.wasm$/.test(file));
  const head = [
    `<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy()}" />`,
    '<link rel="preload" href="./fonts/inter-latin-wght-normal.woff2" as="font" crossorigin />',
    // A worker cannot use the page's preloads, but it does use the cache that these fill.
    ...database.map((file) => `<link rel="prefetch" href="./${file}" />`),
    `<style>${fontCss.replace(/\s+/g, ' ')}</style>`,
  ];
  const file = path.join(site, 'index.html');
  const html = readFileSync(file, 'utf8');
  if (!PLACEHOLDER.test(html)) throw new Error('public/index.html has lost its build comment.');
  writeFileSync(
    file,
    html
      .replace(PLACEHOLDER, head.join('\n    '))
      .replace(SHARED_CHUNK, '<meta name="shared-chunk" content="$1" />'),
  );
}
