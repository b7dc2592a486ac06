import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/node';
import {
  applyImportRoute,
  importRoute,
  previewImportRoute,
  publishImportRoute,
} from '../../models/imports';
import {myProductRoute, myProductsRoute} from '../../models/sellerProducts';
import type {Market} from './market';
import type {Seller} from './people';

export type Rows = (string | number | null)[][];

export const KIOTVIET_TITLES = ['Áo thun cotton cổ tròn', 'Quần kaki ống đứng', 'Khăn lụa tơ tằm'];
const [shirt, trousers, scarf] = KIOTVIET_TITLES;

// prettier-ignore
export const kiotVietRows: Rows = [
  ['Loại hàng', 'Nhóm hàng(3 Cấp)', 'Mã hàng', 'Tên hàng', 'Giá bán', 'Giá vốn', 'Tồn kho', 'Thuộc tính', 'Mã HH Liên quan', 'Trọng lượng'],
  ['Hàng hóa', 'Hàng may>>Áo', 'SP000001', shirt, 150000, 61234, 40, 'MÀU:Đỏ|SIZE:XS', null, 180],
  ['Hàng hóa', 'Hàng may>>Quần', 'SP000003', trousers, 315000, 171234, 12, null, null, 420],
  ['Hàng hóa', 'Hàng may>>Áo', 'SP000002', shirt, 160000, 61234, 3, 'MÀU:Đỏ|SIZE:L', 'SP000001', 200],
  ['Hàng hóa', 'Hàng dệt', 'SP000004', scarf, 420000, 201234, 25, null, null, 0],
];

export const choices = {category: 'clothing', weightGrams: 250, returnDays: 7};

export function workbookOf(rows: unknown[][]) {
  return writeWorkbook(rows).toBuffer();
}

export function csvOf(rows: Rows, options?: Papa.UnparseConfig) {
  return Papa.unparse(rows, {newline: '\n', ...options});
}

export function fileOf(sheet: Rows | string | Uint8Array) {
  return {file: new Blob([Array.isArray(sheet) ? csvOf(sheet) : sheet])};
}

/** Previews, applies and, if asked, publishes. Gives the result. */
export async function importSheet(
  market: Market,
  seller: Seller,
  sheet: Parameters<typeof fileOf>[0],
  {publish = false} = {},
) {
  const {id} = await seller.call(previewImportRoute, fileOf(sheet));
  await seller.call(applyImportRoute, {id, ...choices});
  await market.server.runDueJobs();
  if (publish) {
    await seller.call(publishImportRoute, {id});
    await market.server.runDueJobs();
  }
  return seller.call(importRoute, {id});
}

/** With their variants, oldest first. */
export async function catalogueOf(seller: Seller) {
  const products = await seller.everyItem(myProductsRoute);
  return Promise.all(products.toReversed().map(({id}) => seller.call(myProductRoute, {id})));
}
