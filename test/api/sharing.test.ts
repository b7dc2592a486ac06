import sharp from 'sharp';
import {expect, test} from 'vitest';
import {suspendStoreRoute} from '../../models/operator';
import {productRoute} from '../../models/products';
import {invitationRoute} from '../../models/referrals';
import {deleteProductRoute} from '../../models/sellerProducts';
import {androidLinksRoute, appleLinksRoute} from '../../models/sharing';
import {uploadRoute} from '../../models/uploads';
import {openMarket} from '../support/market';
import {photoFile} from '../support/samples';

const market = await openMarket();
const {url, guest, server} = market;

async function browse(link: string, language = 'vi') {
  const response = await fetch(link, {headers: {accept: 'text/html', 'accept-language': language}});
  const html = await response.text();
  const tags = [...html.matchAll(/<meta property="([^"]+)" content="([^"]*)">/g)];
  return {status: response.status, html, tags: Object.fromEntries(tags.map(tag => tag.slice(1)))};
}

async function expectPreviewPicture(link: string) {
  const picture = Buffer.from(await (await fetch(link)).arrayBuffer());
  expect(await sharp(picture).metadata()).toMatchObject({format: 'jpeg', width: 1200, height: 630});
}

async function withAppLinks(changes: object, work: () => Promise<void>) {
  const {appLinks} = server.context;
  const before = {playStoreUrl: undefined, appStoreUrl: undefined, ...appLinks};
  Object.assign(appLinks, changes);
  await work().finally(() => Object.assign(appLinks, before));
}

test("a product's page previews its picture and lowest price, in Vietnamese for every reader", async () => {
  const seller = await market.seller();
  const {url: picture} = await seller.call(uploadRoute, {file: await photoFile()});
  const variants = [
    {label: 'Lớn', price: 180_000},
    {label: 'Nhỏ', price: 155_000},
  ];
  const {id} = await seller.list({images: [picture], variants});
  const {shareUrl} = await guest.call(productRoute, {id});

  const {html, tags} = await browse(`${shareUrl}?fbclid=abc&utm_source=zalo`, 'en');
  expect(tags).toMatchObject({
    'og:url': shareUrl,
    'og:title': 'Từ 155.000\u00a0₫ · Ấm trà men lam',
    'product:price:amount': '155000',
  });
  expect(html).toMatch(new RegExp(`href="${url}/app/products/${id}"[^>]*>Buy in the app`));
  await expectPreviewPicture(tags['og:image']);

  const store = await browse(`${url}/s/${seller.store.id}`);
  expect(store.tags['og:description']).toContain('Giá từ 155.000');
  expect(store.tags['og:image']).toBe(tags['og:image']);
  expect(store.html).toContain(shareUrl);
});

test("an invitation previews the card's price on the market's cover", async () => {
  const {link} = await (await market.buyer()).call(invitationRoute);
  const {tags} = await browse(link);
  expect(tags).toMatchObject({'og:url': link, 'og:title': expect.stringContaining('360.000')});
  await expectPreviewPicture(tags['og:image']);
});

test('a private picture has no preview', async () => {
  const {url: link} = await (await market.buyer()).call(uploadRoute, {file: await photoFile()});
  expect((await fetch(`${link.split('?')[0]}/preview.jpg`)).status).toBe(404);
});

test("users' text stays text", async () => {
  const text = `"><i>&'{price}$&`;
  const seller = await market.seller({name: text, about: text});
  const {id} = await seller.list({title: text, description: text, variants: [{label: text}]});
  for (const path of [`p/${id}`, `s/${seller.store.id}`]) {
    const {html, tags} = await browse(`${url}/${path}`);
    expect(html).not.toContain(`"><i>&'`);
    expect(tags['og:title']).toContain('&quot;&gt;&lt;i&gt;&amp;&#39;{price}$&amp;');
  }
});

test('what buyers cannot see, and a link cut short, give a page that says so', async () => {
  const [seller, suspended] = [await market.seller(), await market.seller()];
  const draft = await seller.list({status: 'draft'});
  const [archived, hidden] = [await seller.list(), await suspended.list()];
  await seller.call(deleteProductRoute, {id: archived.id});
  await market.operator.call(suspendStoreRoute, {id: suspended.store.id, reason: 'Hàng giả'});
  const stores = [suspended, await market.pendingSeller()].map(({store}) => `s/${store.id}`);
  const products = [draft.id, archived.id, hidden.id, draft.id.slice(0, 20), ''];

  for (const path of [...stores, ...products.map(id => `p/${id}`), 'join?code=NOBODY', 'join']) {
    const {status, html, tags} = await browse(`${url}/${path}`);
    expect({status, tags}, path).toEqual({status: 404, tags: {}});
    expect(html).toContain('<h1>Không tìm thấy trang này</h1>');
  }
});

test('a page links only to the app stores that are set', async () => {
  const link = `${url}/s/${(await market.seller()).store.id}`;
  expect((await browse(link)).html).not.toMatch(/Google Play|App Store/);
  await withAppLinks({playStoreUrl: `${url}/play?id=app&hl=vi`}, async () => {
    const {html} = await browse(link);
    expect(html).toContain(`href="${url}/play?id=app&amp;hl=vi"`);
    expect(html).not.toContain('App Store');
  });
});

test('the server vouches for an app once it is set, and only for shared links', async () => {
  await withAppLinks({appleTeamId: 'ABCDE12345', androidCertificates: ['AB:12']}, async () => {
    expect(await guest.call(appleLinksRoute)).toEqual({
      applinks: {
        details: [
          {
            appIDs: ['ABCDE12345.vn.tanxuong.app'],
            components: [{'/': '/p/*'}, {'/': '/s/*'}, {'/': '/join'}],
          },
        ],
      },
    });
    expect(await guest.call(androidLinksRoute)).toMatchObject([
      {target: {package_name: 'vn.tanxuong.app', sha256_cert_fingerprints: ['AB:12']}},
    ]);
  });
  await withAppLinks({appleTeamId: undefined, androidCertificates: undefined}, async () => {
    expect(await guest.refusal(appleLinksRoute)).toMatchObject({status: 404});
    expect(await guest.refusal(androidLinksRoute)).toMatchObject({status: 404});
  });
});
