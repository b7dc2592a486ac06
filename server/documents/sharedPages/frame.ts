import escapeHtml from 'escape-html';
import type {Language} from '../../../models/language';
import {PREVIEW} from '../../../models/sharing';
import type {Contact} from '../../../models/system';
import type {Download} from '../../platform/http/downloads';
import {webPageIn} from '../webPage';
import {fill, texts} from './texts';

/** What every shared page knows of the market and of its reader. */
export interface Site {
  language: Language;
  publicUrl: string;
  appUrl: string;
  appLinks: {playStoreUrl?: string; appStoreUrl?: string};
  contact: Contact;
}

/** A chat app fetches this once and shows it to everyone, so it is always in Vietnamese. */
interface Preview {
  url: string;
  title: string;
  description: string;
  picture: string;
  priceVnd?: number;
}

interface SharedPage {
  title: string;
  preview?: Preview;
  /** HTML, with users' text already escaped. */
  content: string;
  action: {label: string; screen: string};
}

const MARK = `<svg viewBox="0 0 64 64" aria-hidden="true"><rect width="64" height="64" rx="18" fill="#5b5eee"/><path fill="#fff" fill-rule="evenodd" d="M14 48V30l9-7v7l9-7v7l9-7v7h1.5l.8-15h5L50 48zM19 37h5v5h-5zM29 37h5v5h-5zM39 37h5v5h-5z"/></svg>`;

// All three weights alone would pass the 30 KB that a shared page may take.
const render = webPageIn('sharedPages', ["img-src 'self' data:"], [900]);

/** Counts code points, which bounds the bytes and splits no surrogate pair. */
export function clip(text: string, longest: number): string {
  const letters = [...text];
  return letters.length > longest ? `${letters.slice(0, longest).join('').trimEnd()}…` : text;
}

function previewTags({url, title, description, picture, priceVnd}: Preview): string {
  const tags = {
    'og:type': priceVnd === undefined ? 'website' : 'product',
    'og:site_name': 'Tận Xưởng',
    'og:locale': 'vi_VN',
    'og:url': url,
    'og:title': title,
    'og:description': clip(description.replace(/\s+/g, ' '), 160),
    'og:image': picture,
    'og:image:type': PREVIEW.mediaType,
    'og:image:width': PREVIEW.width,
    'og:image:height': PREVIEW.height,
    ...(priceVnd !== undefined && {
      'product:price:amount': priceVnd,
      'product:price:currency': 'VND',
    }),
  };
  return Object.entries(tags)
    .map(([name, value]) => `<meta property="${name}" content="${escapeHtml(String(value))}">`)
    .join('');
}

function linkTo(address: string, label: string, attributes = ''): string {
  return `<a href="${escapeHtml(address)}" ${attributes}>${escapeHtml(label)}</a>`;
}

function waysToInstall({language, appLinks: {playStoreUrl, appStoreUrl}}: Site): string {
  const stores = [
    playStoreUrl && linkTo(playStoreUrl, 'Google Play', 'data-phones="Android"'),
    appStoreUrl && linkTo(appStoreUrl, 'App Store', 'data-phones="iPhone|iPad"'),
  ].join('');
  return stores && `<p class="stores">${texts[language].install}${stores}</p>`;
}

function help({language, contact: {phone, email}}: Site): string {
  const text = texts[language];
  const ways = {
    phone: linkTo(`tel:${phone.replace(/[ .]/g, '')}`, phone),
    email: linkTo(`mailto:${email}`, email),
  };
  return `<details><summary>${text.stuck}</summary><p>${text.stuckHint} ${fill(text.ask, ways)}</p></details>`;
}

export function renderSharedPage(
  site: Site,
  {title, preview, content, action}: SharedPage,
): Download {
  const {language, appUrl} = site;
  const open = linkTo(appUrl + action.screen, action.label, 'id="open" class="button"');
  return render({
    language,
    theme: 'system',
    title: escapeHtml(clip(title, 80)),
    preview: preview && previewTags(preview),
    body: `<header>${MARK}<b>Tận Xưởng</b><span>${texts[language].tagline}</span></header>
<main>${content}${help(site)}</main>
<footer>${open}${waysToInstall(site)}</footer>`,
  });
}

export function renderMissingPage(site: Site): Download {
  const {gone, goneHint, browse} = texts[site.language];
  return renderSharedPage(site, {
    title: gone,
    content: `<div class="message"><b aria-hidden="true">404</b><h1>${gone}</h1><p>${goneHint}</p></div>`,
    action: {label: browse, screen: 'home'},
  });
}
