import type { WebViewProps } from '@/infrastructure/device/web-view/web-view.types';
import { useEffect, useImperativeHandle, useRef } from 'react';

// The event goes to the frame element, because expo-linking takes any message to the window for a deep link.
const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = {
  postMessage: (data) => frameElement?.dispatchEvent(new MessageEvent('webviewmessage', { data })),
}</script>`;

export function BrowserWebView({ ref, html, title, onMessage }: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({ postMessage: (data) => frameRef.current?.contentWindow?.postMessage(data, '*') }));

  useEffect(() => {
    const frame = frameRef.current;
    const handleMessage = (event: Event) => onMessage((event as MessageEvent<string>).data);
    frame?.addEventListener('webviewmessage', handleMessage);
    return () => frame?.removeEventListener('webviewmessage', handleMessage);
  }, [onMessage]);

  const document = html.replace('<head>', `<head>${BRIDGE_SCRIPT}`);
  return <iframe ref={frameRef} title={title} srcDoc={document} style={{ flex: 1, border: 0 }} />;
}
