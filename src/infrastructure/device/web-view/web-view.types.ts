export interface WebViewProps {
  html: string;
  title: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (data: string) => void;
}
