import escapeHtml from 'escape-html';
import {formatVnd, groupDigits} from '../../../models/money';
import type {Product, ProductDetail} from '../../../models/products';
import type {Rating} from '../../../models/reviews';
import {coverRoute, productLink, storeLink} from '../../../models/sharing';
import type {Factory} from '../../../models/stores';
import {smallPicture} from '../../../models/uploads';
import type {Download} from '../../platform/http/downloads';
import {icons} from '../originPage/icons';
import {clip, renderSharedPage, type Site} from './frame';
import {fill, texts} from './texts';

const LONGEST_TEXT = 400;
const MOST_OPTIONS = 6;

function previewOf({publicUrl}: Site, picture?: string | null): string {
  return picture ? `${picture}/preview.jpg` : publicUrl + coverRoute.path;
}

function joined(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function stars(rating: Rating | null): string | null {
  return rating && `★\u00a0${rating.average.toFixed(1)}\u00a0(${groupDigits(rating.count)})`;
}

function paragraph(text: string): string {
  return text && `<p class="text">${escapeHtml(clip(text, LONGEST_TEXT))}</p>`;
}

function card(heading: string, content: string): string {
  return content && `<section class="card"><h2>${heading}</h2>${content}</section>`;
}

function gallery(images: string[]): string {
  const each = images.map(
    (url, at) => `<img src="${escapeHtml(url)}" alt=""${at > 0 ? ' loading="lazy"' : ''}>`,
  );
  return images.length > 0 ? `<div class="gallery" tabindex="0">${each.join('')}</div>` : '';
}

function options({variants}: ProductDetail): string {
  const labels = variants.flatMap(({label}) => (label ? escapeHtml(clip(label, 30)) : []));
  const more = labels.length - MOST_OPTIONS;
  const shown = [...labels.slice(0, MOST_OPTIONS), ...(more > 0 ? [`+${more}`] : [])];
  return shown.length > 0 ? `<ul>${shown.map(label => `<li>${label}</li>`).join('')}</ul>` : '';
}

export function renderProductPage(site: Site, product: ProductDetail): Download {
  const {id, title, price, memberPrice, storeName, province, stock, sold, returnDays} = product;
  const text = texts[site.language];
  const varies = product.variants.some(variant => variant.price !== price);
  const facts = joined(
    stars(product.rating),
    sold > 0 && `${text.sold} ${groupDigits(sold)}`,
    returnDays > 0 && fill(text.returns, {days: returnDays}),
  );
  return renderSharedPage(site, {
    title,
    preview: {
      url: productLink(site.publicUrl, id),
      // Neither Zalo nor Facebook prints the price tags, so the price leads the title.
      title: joined(`${varies ? `${texts.vi.from} ` : ''}${formatVnd(price)}`, clip(title, 100)),
      description: joined(
        stock === 0 && texts.vi.soldOut,
        storeName,
        province,
        product.description,
      ),
      picture: previewOf(site, product.images[0]),
      priceVnd: price,
    },
    content: `${gallery(product.images)}
<section>
<p class="price">${varies ? `<small>${text.from}</small> ` : ''}${formatVnd(price)}</p>
${memberPrice === null ? '' : `<p class="member">${text.forMembers} ${varies ? `${text.from.toLowerCase()} ` : ''}${formatVnd(memberPrice)}</p>`}
${stock === 0 ? `<p class="out">${text.soldOut}</p>` : ''}
<h1>${escapeHtml(title)}</h1><p class="muted">${facts}</p>
</section>
${card(text.options, options(product))}
<a class="card maker" href="${escapeHtml(storeLink(site.publicUrl, product.storeId))}"><i>${icons.factory}</i>
<span><b>${escapeHtml(storeName)}</b><small>${joined(text.verified, escapeHtml(province))}</small></span>›</a>
${card(text.description, paragraph(product.description))}`,
    action: {label: stock === 0 ? text.open : text.buy, screen: `products/${id}`},
  });
}

function tile({publicUrl}: Site, {id, title, price, images: [image]}: Product): string {
  const picture = image
    ? `<img src="${escapeHtml(smallPicture(image))}" alt="" loading="lazy">`
    : `<i>${icons.goods}</i>`;
  return `<a class="card" href="${escapeHtml(productLink(publicUrl, id))}">${picture}<span>${escapeHtml(clip(title, 50))}</span><b>${formatVnd(price)}</b></a>`;
}

interface Shelf {
  bestSellers: Product[];
  cheapest?: Product;
}

export function renderStorePage(
  site: Site,
  {id, name, logoUrl, about, province, rating, productCount}: Factory,
  {bestSellers, cheapest}: Shelf,
): Download {
  const text = texts[site.language];
  const logo = logoUrl ? `<img src="${escapeHtml(smallPicture(logoUrl))}" alt="">` : icons.factory;
  const tiles = bestSellers.map(product => tile(site, product)).join('');
  return renderSharedPage(site, {
    title: name,
    preview: {
      url: storeLink(site.publicUrl, id),
      title: name,
      description: joined(
        cheapest && fill(texts.vi.pricesFrom, {price: formatVnd(cheapest.price)}),
        texts.vi.verified,
        province,
        about,
      ),
      picture: previewOf(site, logoUrl ?? bestSellers.flatMap(({images}) => images)[0]),
    },
    content: `<section class="card"><div class="maker large"><i>${logo}</i>
<div><h1>${escapeHtml(name)}</h1><small>${joined(text.verified, escapeHtml(province), stars(rating))}</small></div></div>
${paragraph(about)}</section>
<h2>${text.onSale} · ${groupDigits(productCount)}</h2>
${tiles ? `<div class="shelf">${tiles}</div>` : `<p class="muted">${text.nothingOnSale}</p>`}`,
    action: {label: text.open, screen: `factories/${id}`},
  });
}
