import { WebView } from 'react-native-webview';
import type { PreviewProps } from '@/ports/documents';

/** The page's own viewport fits it to the screen, and a pinch enlarges it. */
export function DocumentView({ document, label }: PreviewProps) {
  return (
    <WebView
      aria-label={label}
      source={{ html: document.html }}
      // An address outside this list would be handed to the system's browser, and not refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      javaScriptEnabled={false}
      incognito
      cacheEnabled={false}
      allowsLinkPreview={false}
      textZoom={100}
    />
  );
}
