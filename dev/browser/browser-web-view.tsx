import type { WebViewProps } from '@/infrastructure/device/web-view/web-view.types';
import { useEffect, useImperativeHandle, useRef } from 'react';

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') }</script>`;

export function BrowserWebView({ ref, html, title, onMessage }: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({ postMessage: (data) => frameRef.current?.contentWindow?.postMessage(data, '*') }));

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>) {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  const document = html.replace('<head>', `<head>${BRIDGE_SCRIPT}`);
  return <iframe ref={frameRef} title={title} srcDoc={document} style={{ flex: 1, border: 0 }} />;
}
