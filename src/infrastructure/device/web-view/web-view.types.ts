import type { Ref } from 'react';

export interface WebViewHandle {
  /** The page receives `data` in a capturing `message` listener on `window`. */
  postMessage: (data: string) => void;
}

export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  html: string;
  title: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (data: string) => void;
}
