import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import type {Language} from '../../models/language';
import type {Download} from '../platform/http/downloads';
import {serverFile} from '../platform/serverFile';

interface Contents {
  language: Language;
  theme: 'dark' | 'light' | 'system';
  title: string;
  /** HTML, with users' text already escaped. */
  body: string;
  /** Open Graph tags. A page that has them is meant for anyone, search engines included. */
  preview?: string;
}

/** A browser hashes inline text after turning its line ends into line feeds. */
function hashOf(text: string): string {
  return `'sha256-${createHash('sha256').update(text.replaceAll('\r\n', '\n')).digest('base64')}'`;
}

const fontNames = {400: 'Regular', 700: 'Bold', 900: 'Black'};
type Weight = keyof typeof fontNames;

/** Cut down to ASCII and Vietnamese, so that the whole page is one small answer. */
function fontFace(weight: Weight): string {
  const file = serverFile(`documents/fonts/BeVietnamPro-${fontNames[weight]}.woff2`);
  const font = readFileSync(file, 'base64');
  return `@font-face {
    font-family: 'Be Vietnam Pro'; font-weight: ${weight}; src: url(data:font/woff2;base64,${font});
  }`;
}

// The app's colours, from src/utils/theme.ts.
const dark = `color-scheme: dark; --background: #0f172a; --card: #1e293b; --border: #1e3a8a;
  --text: #f1f5f9; --muted: #94a3b8; --primary: #a5b4fc; --success: #10b981; --gold: #d4af37;
  --danger: #fb7185`;
const light = `color-scheme: light; --background: #f8fafc; --card: #ffffff; --border: #dbeafe;
  --text: #0f172a; --muted: #64748b; --primary: #4f46e5; --success: #047857; --gold: #71551c;
  --danger: #be123c`;
const themes = `.dark {${dark}} .light, .system {${light}}
  @media (prefers-color-scheme: dark) {.system {${dark}}}`;

/** Draws pages that may run only the `page.css` and `page.js` in this folder of `documents/`. */
export function webPageIn(
  folder: string,
  allowed: string[],
  weights: Weight[] = [400, 700, 900],
): (contents: Contents) => Download {
  const read = (name: string): string =>
    readFileSync(serverFile(`documents/${folder}/${name}`), 'utf8');
  const style = weights.map(fontFace).join('') + themes + read('page.css');
  const script = read('page.js');
  const policy = [
    "default-src 'none'",
    `style-src ${hashOf(style)}`,
    `script-src ${hashOf(script)}`,
    'font-src data:',
    "base-uri 'none'",
    ...allowed,
  ].join('; ');

  return ({language, theme, title, body, preview = ''}) => ({
    mediaType: 'text/html; charset=utf-8',
    headers: {'content-security-policy': policy, ...(!preview && {'x-robots-tag': 'noindex'})},
    content: `<!doctype html>
<html lang="${language}" class="${theme}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="format-detection" content="telephone=no">
  <title>${title} · Tận Xưởng</title>${preview}
  <link rel="icon" href="data:,">
  <style>${style}</style>
</head>
<body>${body}<script>${script}</script></body>
</html>`,
  });
}

/** `path` is drawn on the 24-point grid of Material Design Icons. */
export function icon(path: string): string {
  return `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${path}"/></svg>`;
}
