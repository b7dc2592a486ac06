import {expect, test} from 'vitest';
import {productsRoute} from '../../models/products';
import {searchHintsRoute} from '../../models/searchHints';
import {openMarket} from '../support/market';
import {titlesFound} from '../support/searching';

const market = await openMarket();
const {guest} = market;
const seller = await market.seller();
const EARPHONES = ['nhỏ', 'vừa', 'lớn'].map(size => `Tai nghe bluetooth ${size}`);
for (const title of [
  ...[
    'Nồi chiên không dầu',
    'Điện thoại iPhone 13',
    'Camera IP',
    'Camera iPhone rời',
    'SRM tro núi lửa',
  ],
  ...['Sữa rửa mặt nghệ', 'Vitamin K', 'Vitamin không đường', 'Gạo 5 kg dẻo', 'Bánh 5 không dẻo'],
  ...['Chảo chống dính', 'Dép lê', 'Xà phòng', 'Súng xà nòng', 'Giày vải', 'Sữa tươi'],
  ...['Mùa hè mặc áo khoác', 'Áo khoác gió', 'Áo len giá rẻ', 'Áo len cổ lọ'],
  ...['Bao cao su mỏng', 'Bao da bò', 'Hộp tai nghe blutooth'],
  ...['Tất tặng khi mua giày', 'Giày da', 'Giày lười', 'Lợn đất', 'Sen đá', 'USB 3.0 Kingston'],
  ...['Kim bấm số 10', 'Kềm bấm móng', 'Kem cắt lông', 'Kìm cắt dây', 'Men K2', 'Tặng không 2 hộp'],
  ...Array.from({length: 4}, () => EARPHONES).flat(),
]) {
  await seller.list({title});
}

test.each([
  ['nồi chiên ko dầu', ['Nồi chiên không dầu']],
  ['noi chien k dau', ['Nồi chiên không dầu']],
  ['đt', ['Điện thoại iPhone 13']],
  ['ip13', ['Điện thoại iPhone 13']],
  ['srm', ['Sữa rửa mặt nghệ', 'SRM tro núi lửa']],
  ['camera ip', ['Camera IP', 'Camera iPhone rời']],
  ['vitamin k', ['Vitamin K', 'Vitamin không đường']],
  ['5 kg dẻo', ['Gạo 5 kg dẻo']],
  ['k2', ['Men K2']],
  ['kim bấm', ['Kim bấm số 10']],
  ['kem cắt', ['Kem cắt lông']],
  ['kìm bấm', ['Kềm bấm móng']],
  ['tim lợn', []],
  ['tim sen', []],
  ['mua he', ['Mùa hè mặc áo khoác']],
  ['áo len giá rẻ', ['Áo len giá rẻ']],
])('%s finds %j as typed', async (q, titles) => {
  expect(await titlesFound(guest, q, {limit: 1})).toEqual(titles);
  expect(await guest.call(productsRoute, {q})).not.toHaveProperty('correctedQuery');
});

test.each([
  ['trảo chống dính', 'chảo chống dính'],
  ['chảo trống dính', 'chảo chống dính'],
  ['giép lê', 'dép lê'],
  ['dày vải', 'giày vải'],
  ['xà fòng', 'xà phòng'],
  ['suwxa tuwoi', 'sữa tươi'],
  ['tai nghe blutooth', 'tai nghe bluetooth'],
  ['mua áo khoác', 'áo khoác'],
  ['mua giày', 'giày'],
  ['tìm lợn', 'lợn'],
  ['mua USB 3.0, giá rẻ!', 'usb 3.0'],
  ['Tôi muốn mua nồi chiên giá rẻ', 'nồi chiên'],
  ['tim noi chein loai nao tot', 'noi chien'],
  ['mua nooif chieen', 'nồi chiên'],
])('%s is read as %s, in any order and on every page', async (q, correctedQuery) => {
  for (const sort of ['relevance', 'priceAsc'] as const) {
    expect(await guest.call(productsRoute, {q, sort})).toMatchObject({correctedQuery});
    expect(await titlesFound(guest, q, {sort, limit: 1})).toEqual(
      await titlesFound(guest, correctedQuery, {sort}),
    );
  }
});

test('intimate goods complete a second word, and not an everyday first one', async () => {
  const completions = async (q: string) => (await guest.call(searchHintsRoute, {q})).completions;
  expect(await completions('bao')).toEqual(['bao da', 'bao da bò']);
  expect(await completions('bao c')).toContain('bao cao su mỏng');
});

test('a query can be taken as typed', async () => {
  const asTyped = (q: string) => titlesFound(guest, q, {asTyped: 'true', limit: 1});
  expect(await asTyped('tai nghe blutooth')).toEqual(['Hộp tai nghe blutooth']);
  expect(await asTyped('mua giày')).toEqual(['Tất tặng khi mua giày']);
  expect(await asTyped('suwxa tuwoi')).toEqual([]);
});

test('a season without accents is not a wish to buy', async () => {
  await seller.list({title: 'Lanh dệt thô'});
  expect(await titlesFound(guest, 'mua lanh')).toEqual([]);
});
