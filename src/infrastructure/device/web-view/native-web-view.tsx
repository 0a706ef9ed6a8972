import { WebView } from 'react-native-webview';

import type { WebViewProps } from './web-view.types';

export function NativeWebView({ html, title, onMessage }: WebViewProps) {
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      originWhitelist={['*']}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
    />
  );
}
