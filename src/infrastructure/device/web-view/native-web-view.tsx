import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from './web-view.types';

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });

export function NativeWebView({ ref, html, title, onMessage }: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  // The system can end the web process under memory pressure, which leaves the view blank until it is recreated.
  const [restartCount, setRestartCount] = useState(0);
  const restartWebView = () => setRestartCount((count) => count + 1);

  useImperativeHandle(ref, () => ({ postMessage: (data) => webViewRef.current?.postMessage(data) }), []);

  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      aria-label={title}
      source={{ html }}
      originWhitelist={['*']}
      decelerationRate={0.998}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
      style={styles.webView}
    />
  );
}
