import {formatVnd} from '../../../models/money';
import {coverRoute} from '../../../models/sharing';
import type {Download} from '../../platform/http/downloads';
import {icon} from '../webPage';
import {renderSharedPage, type Site} from './frame';
import {fill, texts} from './texts';

const CROWN =
  'M5 16L3 5l5.5 5L12 4l3.5 6L21 5l-2 11H5m14 3c0 .6-.4 1-1 1H6c-.6 0-1-.4-1-1v-1h14v1z';

interface Offer {
  /** One that we issued, so it is only letters and digits. */
  code: string;
  link: string;
  /** Of the cheapest plan, if any is on sale. */
  priceVnd?: number;
}

export function renderInvitationPage(site: Site, {code, link, priceVnd}: Offer): Download {
  const text = texts[site.language];
  const price = ({cardFrom}: typeof text): string[] =>
    priceVnd === undefined ? [] : [fill(cardFrom, {price: formatVnd(priceVnd)})];
  return renderSharedPage(site, {
    title: text.invitation,
    preview: {
      url: link,
      title: [texts.vi.invitation, ...price(texts.vi)].join(' · '),
      description: `${texts.vi.code} ${code}. ${texts.vi.pitch}`,
      picture: site.publicUrl + coverRoute.path,
    },
    content: `<div class="message"><h1>${text.invitation}</h1><p>${text.pitch}</p></div>
<section class="pass"><p>${price(text)[0] ?? 'Tận Xưởng'}${icon(CROWN)}</p><small>${text.code}</small><strong>${code}</strong></section>
<button class="button" data-copied="${text.copied}" value="${code}">${text.copy}</button>
<p class="muted">${text.codeHint}</p>`,
    action: {label: text.open, screen: `membership?code=${code}`},
  });
}
