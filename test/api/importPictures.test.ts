import {once} from 'node:events';
import {createServer} from 'node:http';
import {afterAll, expect, test} from 'vitest';
import {LARGEST_UPLOAD_BYTES} from '../../models/uploads';
import {publicPictures} from '../../server/partners/pictureLinks';
import {openMarket} from '../support/market';
import {plainPicture} from '../support/samples';
import {catalogueOf, importSheet} from '../support/sheets';

const picture = await plainPicture().jpeg().toBuffer();

/** A site of the test's own, on loopback. */
async function openSite(redirectTo?: string) {
  const asked: string[] = [];
  const bodies = {'/page': '<html>', '/huge': Buffer.concat([picture], LARGEST_UPLOAD_BYTES + 1)};
  const site = createServer(({url}, response) => {
    asked.push(url);
    if (url === '/moved') {
      response.writeHead(302, {location: redirectTo});
    }
    response.end(bodies[url] ?? picture);
  }).listen(0, '127.0.0.1');
  await once(site, 'listening');
  afterAll(() => once(site.close(), 'close'));
  return {asked, url: `http://127.0.0.1:${site.address().port}`};
}

const inside = await openSite();
const outside = await openSite(`${inside.url}/secret.jpg`);
const market = await openMarket({
  surroundings: {fetchPicture: publicPictures({allowPrivateIPAddress: true})},
});
const header = ['Tên hàng', 'Giá bán', 'Tồn kho', 'Hình ảnh (url1,url2...)'];

test('an address that is not public is never called, however it is spelled', async () => {
  for (const host of ['127.0.0.1', 'localhost', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]']) {
    expect(await publicPictures()(inside.url.replace('127.0.0.1', host)), host).toBeUndefined();
  }
  expect(inside.asked).toEqual([]);
});

test('the address that a redirect leads to is checked too', async () => {
  const onlyFirstHop = {allowPrivateIPAddress: true, filter: () => outside.asked.length === 0};
  expect(await publicPictures(onlyFirstHop)(`${outside.url}/moved`)).toBeUndefined();
  expect([outside.asked.splice(0), inside.asked]).toEqual([['/moved'], []]);
});

test('a product goes on sale with its pictures, which are fetched once', async () => {
  const seller = await market.seller();
  const sheet = [header, ['Ấm', 9000, 1, `${outside.url}/w_1,h_1/a.jpg,${outside.url}/b.jpg`]];
  expect(await importSheet(market, seller, sheet)).toMatchObject({
    drafts: 0,
    awaitingPictures: 0,
    problems: [],
  });
  await importSheet(market, seller, sheet);
  expect(outside.asked.splice(0)).toEqual(['/w_1,h_1/a.jpg', '/b.jpg']);
  const [{status, images}] = await catalogueOf(seller);
  expect([status, images.length, (await fetch(images[1])).status]).toEqual(['active', 2, 200]);
  expect(await importSheet(market, await market.pendingSeller(), sheet)).toMatchObject({drafts: 1});
});

test('a link that gives no picture leaves a draft, and is named', async () => {
  const rows = [
    ['Ấm', 9000, 1, `${outside.url}/page`],
    ['Chén', 9000, 1, `${outside.url}/huge`],
    ['Đĩa', 9000, 1, 'anh/dia.jpg'],
  ];
  expect(await importSheet(market, await market.seller(), [header, ...rows])).toMatchObject({
    added: 2,
    drafts: 2,
    problems: [{row: 2}, {row: 3}, {row: 4, column: header[3]}],
  });
});
