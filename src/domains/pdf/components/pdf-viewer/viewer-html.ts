import { lightColors } from '@/styles/palette';

import { VIEWER_SCRIPT } from './viewer-script';

// Pages are white in both themes, so everything on them takes the light colours.
const { paper, paperLine, ink, inkTint, mutedText, inputBackground, text } = lightColors;

const VIEWER_STYLES = `
* { box-sizing: border-box; }
body { margin: 0; font-family: system-ui, sans-serif; -webkit-text-size-adjust: none; }
main { display: grid; gap: 12px; padding: 12px 12px 68px; }
.page { position: relative; overflow: hidden; border-radius: 4px; background: ${paper}; box-shadow: 0 0 0 1px ${paperLine}; }
.page img { position: absolute; width: 100%; height: 100%; visibility: hidden; -webkit-touch-callout: none; }
.page[data-status='loaded'] img { visibility: visible; }
.page[data-status='loading']::before {
  content: ''; position: absolute; inset: 12%; opacity: 0.6;
  background: repeating-linear-gradient(${paperLine} 0 7px, transparent 7px 20px);
}
.page h2, .text { position: absolute; margin: 0; opacity: 0; pointer-events: none; }
.text { inset: 32px 0 0; overflow: hidden; font-size: 6px; }
.page button {
  display: none; position: absolute; z-index: 1; top: 50%; left: 50%; transform: translate(-50%, -50%);
  width: max-content; max-width: 90%; min-height: 44px; padding: 8px 16px; border: 0; border-radius: 14px;
  background: ${inkTint}; color: ${ink}; font: 600 15px system-ui, sans-serif;
}
.page[data-status='failed'] button { display: block; }
.overlay { position: absolute; display: flex; align-items: center; container-type: size; white-space: nowrap; }
.overlay span { font-size: min(50cqh, 130cqw / var(--text-length)); }
.overlay svg { height: 100%; max-width: 100%; overflow: visible; fill: none; stroke: ${ink}; }
.overlay path { stroke-width: 5; stroke-linecap: round; stroke-linejoin: round; }
.own, .pending { justify-content: center; border: 1px dashed; border-radius: 5px; font-weight: 600; }
.own { background: ${inkTint}e6; color: ${ink}; }
.pending { background: ${inputBackground}cc; color: ${mutedText}; }
.signature span { color: ${ink}; font: 600 min(70cqh, 220cqw / var(--text-length)) Signature, sans-serif; }
.date { color: ${text}; }
@media (prefers-reduced-motion: no-preference) {
  .page[data-status='loading']::before { animation: pulse 800ms infinite alternate; }
  @keyframes pulse { to { opacity: 0.25; } }
}
`;

export function createViewerHtml(apiUrl: string): string {
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=5">
<style>@font-face { font-family: Signature; font-weight: 400 700; src: url('${apiUrl}/previews/signature-font'); }${VIEWER_STYLES}</style>
</head>
<body>
<main></main>
<template id="page"><section class="page"><img alt=""><h2></h2><p class="text" dir="auto"></p><button></button></section></template>
<template id="label"><div class="overlay"><span dir="auto"></span></div></template>
<template id="drawing"><div class="overlay" role="img"><svg><path /></svg></div></template>
<script>${VIEWER_SCRIPT}</script>
</body>
</html>`;
}
