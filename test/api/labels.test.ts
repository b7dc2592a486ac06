import {expect, test} from 'vitest';
import {formatVnd} from '../../models/money';
import {formatPlace} from '../../models/places';
import {labelLinkRoute, MOST_ORDERS_AT_ONCE} from '../../models/shipping';
import {corner} from '../../server/documents/labels/blocks';
import type {Label} from '../../server/documents/labels/label';
import {frame} from '../../server/documents/labels/paper';
import {renderLabels} from '../../server/documents/labels/renderLabels';
import {openMarket} from '../support/market';
import {fetchPrinted, print, spaced} from '../support/printer';

const market = await openMarket();

const words = (length: number) => 'Nguyễn Hoàng Phượng Uyển '.repeat(13).slice(0, length - 1) + 'W';
const place = {
  recipient: words(80),
  phone: '+84912345678',
  provinceCode: '79',
  province: 'Thành phố Hồ Chí Minh',
  wardCode: '26740',
  ward: 'Phường Sài Gòn',
  district: words(80),
  line: words(200),
};
const longest: Label = {
  code: 'TX-48213',
  storeName: words(79),
  note: words(300),
  createdAt: '2027-01-08T03:00:00.000Z',
  trackingCode: 'GHN-HCM.Quan_1-KienHangDeVo-2027-0108-48',
  origin: {
    code: 'WWWWWWWWWWWW',
    link: 'https://api.tan-xuong.example.com/origin?code=WWWWWWWWWWWW',
  },
  parcel: {from: place, to: place, grams: 50_000, valueVnd: 50_000_000, codVnd: 50_000_000},
  lines: [{title: 'Ấm trà', label: '', qty: 1}],
};
const printed = async (...labels: Label[]) => print((await renderLabels(labels)).content as Buffer);

test('each order gets an A6 page that a scanner and a courier can read', async () => {
  const [seller, buyer] = [await market.seller({name: 'Xưởng gốm Đất Việt'}), await market.buyer()];
  const product = await seller.list({title: 'Ấm trà men ngọc', variants: [{label: 'Cỡ lớn'}]});
  const notes = {[seller.store.id]: 'Gói kỹ giúp mình 🙏🏻'};
  const cod = await seller.accept(await buyer.order(product, 2, {notes}));
  const prepaid = await buyer.order(product, 1, {paymentMethod: 'bank'});
  await market.pay(buyer, prepaid);
  const paid = await seller.accept(prepaid);

  const {url} = await seller.call(labelLinkRoute, {ids: [cod.id, paid.id]});
  const pages = await fetchPrinted(url);
  expect(pages).toMatchObject([
    {millimetres: [105, 148], barcode: cod.trackingCode},
    {millimetres: [105, 148], barcode: paid.trackingCode},
  ]);
  for (const fact of [
    cod.code,
    cod.trackingCode,
    'Xưởng gốm Đất Việt',
    formatPlace(seller.store.pickup),
    cod.address.recipient,
    formatPlace(cod.address),
    'Gói kỹ giúp mình TIỀN THU',
    'Ấm trà men ngọc Cỡ lớn × 2',
    `(COD) ${formatVnd(cod.total)}`,
  ]) {
    expect(pages[0].text).toContain(spaced(fact));
  }
  expect(pages[0].text).not.toContain('ĐÃ THANH TOÁN');
  expect(pages[1].text).toContain('ĐÃ THANH TOÁN');
  expect(pages[1].text).not.toContain('₫');
});

test('a long order continues on further pages, with every line and one barcode', async () => {
  const lines = Array.from({length: 100}, (_, at) => ({
    title: `Chén trà mẫu ${at}`,
    label: '',
    qty: at + 1,
  }));
  const pages = await printed({...longest, lines});
  const text = pages.map(page => page.text).join(' ');
  expect(text.match(/Chén trà mẫu \d+ × \d+/g)).toEqual(
    lines.map(line => `${line.title} × ${line.qty}`),
  );
  expect(pages.flatMap(page => page.barcode ?? [])).toEqual([longest.trackingCode]);
  expect(pages.every(page => page.text.includes(longest.code))).toBe(true);
});

test('the longest names are printed whole, and leave the QR and the margin clear', async () => {
  const lines = Array(9).fill({title: words(200), label: words(60), qty: 9999});
  const pages = await printed({...longest, lines});
  for (const fact of [
    longest.storeName,
    longest.note,
    `0912 345 678 ${formatPlace(place)} HỒ CHÍ MINH`,
  ]) {
    expect(pages[0].text).toContain(fact);
  }
  expect(pages[0].findQr()).toBe(longest.origin.link);
  expect(pages[0].isBlank(frame.left + 2, corner.y + 2, corner.x, frame.bottom - 2)).toBe(false);
  expect(pages[0].isBlank(frame.left + 2, corner.y - 2, frame.right - 2, corner.y - 1)).toBe(true);
  expect(
    pages.every(page => page.isBlank(0, frame.bottom + 2, frame.right, frame.bottom + 7)),
  ).toBe(true);
});

test('other work gets a turn between the labels of a full batch', async () => {
  let turns = 0;
  let next = setImmediate(function takeTurn() {
    turns += 1;
    next = setImmediate(takeTurn);
  });
  const rendering = renderLabels(
    Array.from({length: MOST_ORDERS_AT_ONCE}, () => ({
      ...longest,
      get note() {
        return `Lượt ${turns}`;
      },
    })),
  );
  const {content} = await rendering.finally(() => clearImmediate(next));
  const seen = (await print(content as Buffer)).map(page => page.text.match(/Lượt \d+/)[0]);
  expect(new Set(seen).size).toBe(MOST_ORDERS_AT_ONCE);
});
