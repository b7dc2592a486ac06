import {expect, test} from 'vitest';
import {suspendStoreRoute} from '../../models/operator';
import {declineOrderRoute} from '../../models/orders';
import {
  checkOriginAsUserRoute,
  checkOriginRoute,
  formatOriginCode,
  originCodeIn,
  originLink,
  originPageRoute,
} from '../../models/origin';
import {labelRoute} from '../../models/shipping';
import {formatMoment} from '../../models/time';
import {changingNothing} from '../support/audits';
import {openMarket} from '../support/market';
import {print} from '../support/printer';
import {times} from '../support/races';
import {fromNewDevice, originCodeOf} from '../support/reviews';

const market = await openMarket();
const {guest} = market;
const scan = (code: string) => guest.call(checkOriginRoute, fromNewDevice(code));
const pageOf = async (code: string) => String(await guest.call(originPageRoute, {code}));

async function packed(name?: string) {
  const [buyer, seller] = await Promise.all([market.buyer(), market.seller(name && {name})]);
  const product = await seller.list({title: name ?? 'Ấm trà', price: 123_000});
  const order = await seller.accept(
    await buyer.order(product, 2, {notes: {[seller.store.id]: 'Gọi trước khi giao'}}),
  );
  return {buyer, seller, order, code: await originCodeOf(market, order)};
}

test('a label has one code, in its QR and in print, however often it is printed', async () => {
  const {buyer, seller, code: another} = await packed();
  const {id} = await seller.accept(await buyer.order(await seller.list()));
  const labels = await times(2, async () => (await print(await seller.call(labelRoute, {id})))[0]);
  const [code, again] = labels.map(label => originCodeIn(label.readQr(), market.url));
  expect(code).toMatch(/^[2-9A-HJ-NP-Z]{12}$/);
  expect([again === code, another === code]).toEqual([true, false]);
  expect(labels[0].text).toContain(formatOriginCode(code));
  const typed = ` ${formatOriginCode(code).toLowerCase().replace('-', ' – ')}`;
  expect(await scan(typed)).toMatchObject({code, factory: {name: seller.store.name}});
});

test('neither the answer nor the page tells anything of the buyer, and markup stays text', async () => {
  const {buyer, order, code} = await packed('Gốm <img src=x> "A"');
  await market.reportParcel(order, 'delivered');
  const [answer, page] = [
    JSON.stringify(await scan(code)),
    (await pageOf(code)).split('<body>')[1],
  ];
  const {recipient, phone, line, ward} = order.address;
  const secrets = [
    buyer.id,
    phone.slice(3),
    recipient,
    line,
    ward,
    order.note,
    order.id,
    order.code,
    order.trackingCode,
    '123000',
    '123.000',
  ];
  expect(secrets.filter(secret => (answer + page).includes(secret))).toEqual([]);
  expect(page).toContain('Gốm &lt;img src=x&gt; &quot;A&quot;');
  expect(page + (await pageOf('"><img src=x>'))).not.toContain('<img src=x');
});

test('the factory, the courier, previews and the buyer’s own checks are not earlier scans', async () => {
  const {buyer, seller, order, code} = await packed();
  const courier = fromNewDevice(code);
  await guest.call(checkOriginRoute, courier);
  await market.reportParcel(order, 'delivered');
  await guest.call(checkOriginRoute, courier);
  await seller.call(checkOriginAsUserRoute, fromNewDevice(code));
  await market.operator.call(checkOriginAsUserRoute, fromNewDevice(code));
  await changingNothing(market, async () => {
    for (const method of ['HEAD', 'GET']) {
      const {headers} = await fetch(originLink(market.url, code), {method});
      expect(headers.get('content-security-policy')).toMatch(/^default-src 'none'(?!.*unsafe)/);
    }
  });

  const phone = fromNewDevice(code);
  const checks = [
    await guest.call(checkOriginRoute, phone),
    await guest.call(checkOriginRoute, phone),
    await buyer.call(checkOriginAsUserRoute, phone),
    await buyer.call(checkOriginAsUserRoute, fromNewDevice(code)),
  ];
  expect(checks.map(({history}) => history.kind)).toEqual(Array(4).fill('first'));
  expect(checks.map(({yours}) => yours)).toEqual([false, false, true, true]);
});

test('whoever holds a copy is told when it was first scanned, and the first scanner is not alarmed', async () => {
  const {order, code} = await packed();
  await market.reportParcel(order, 'delivered');
  const first = fromNewDevice(code);
  await guest.call(checkOriginRoute, first);
  const [second, third] = [await scan(code), await scan(code)];
  expect(second.history.hint).toContain(formatMoment(second.firstScannedAt));
  expect(third).toMatchObject({earlierScans: 2, firstScannedAt: second.firstScannedAt});
  expect(await guest.call(checkOriginRoute, first)).toMatchObject({earlierScans: 0});
});

test('an undelivered parcel, a cancelled one and a suspended factory are called so', async () => {
  const [kept, declined] = await times(2, () => packed());
  const standings = [(await scan(kept.code)).standing.kind];
  await market.reportParcel(kept.order, 'delivered');
  standings.push((await scan(kept.code)).standing.kind);
  await market.operator.call(suspendStoreRoute, {id: kept.seller.store.id, reason: 'Hàng nhái'});
  await declined.seller.call(declineOrderRoute, {id: declined.order.id, reason: 'Hết hàng'});
  standings.push((await scan(kept.code)).standing.kind, (await scan(declined.code)).standing.kind);
  expect(standings).toEqual(['undelivered', 'genuine', 'suspended', 'cancelled']);
  expect(await pageOf(kept.code)).not.toContain('Nhà máy đã xác minh');
});

test('an unknown code says so', async () => {
  const code = 'AAAABBBBCCCC';
  expect(await guest.refusal(checkOriginRoute, fromNewDevice(code))).toMatchObject({
    code: 'unknown_origin_code',
  });
  expect(String(await guest.call(originPageRoute, {code}, {language: 'en'}))).toContain(
    'did not issue this code',
  );
});
