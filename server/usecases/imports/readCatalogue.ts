import {setImmediate as breathe} from 'node:timers/promises';
import type {Fault} from '../../../models/importFaults';
import type {ImportPreview, SheetProduct} from '../../../models/imports';
import {MOST_PICTURES, MOST_VARIANTS} from '../../../models/sellerProducts';
import {readTable} from '../../documents/sheets/readTable';
import {catalogueShape} from './columns';
import {type Headings, type Line, readRow} from './readRow';
import {shopeeGuideLength} from './shopeeGuide';

const ROWS_AT_ONCE = 500;

export interface Catalogue {
  format: ImportPreview['format'];
  headings: Headings;
  products: SheetProduct[];
  faults: Fault[];
}

/** What the rows of one product have in common. */
function groupOf({code, parentSku, title, variants: [variant]}: Line, headings: Headings): string {
  if (code) {
    return `code ${code}`;
  }
  const sku = parentSku ?? (variant.label && !headings.parentSku ? undefined : variant.sku);
  return sku ? `sku ${sku}` : `title ${title}`;
}

/** KiotViet may name a variant `Áo thun - Đỏ - XS`. */
function withoutOptions({title, variants: [variant]}: Line): string {
  const options = variant.label.split(', ');
  const ending = [' - ', '-']
    .map(dash => dash + options.join(dash))
    .find(end => title.endsWith(end));
  return (variant.label && ending && title.slice(0, -ending.length).trim()) || title;
}

/** Gathers lines into products, and names a line that contradicts an earlier one. */
function gatherer(headings: Headings): {
  groups: Map<string, SheetProduct>;
  add(line: Line): Omit<Fault, 'row'> | undefined;
} {
  const groups = new Map<string, SheetProduct>();
  const skus = new Map<string, {row: number; key: string}>();
  const titles = new Map<string, {row: number; hasKey: boolean}>();

  function add(line: Line): Omit<Fault, 'row'> | undefined {
    const [variant] = line.variants;
    const related = skus.get(line.parentSku?.toLowerCase() ?? '');
    const key = related?.key ?? groupOf(line, headings).toLowerCase();
    const title = line.title.toLowerCase();
    const sku = variant.sku?.toLowerCase();
    const hasKey = Boolean(sku ?? line.code);
    const [product, namesake, skuRow] = [
      groups.get(key),
      titles.get(title),
      skus.get(sku ?? '')?.row,
    ];

    if (skuRow) {
      const values = {value: variant.sku ?? '', row: skuRow};
      return {column: headings.sku, code: 'repeatedSku', values};
    }
    // Nothing would tell the two apart at the next import.
    if (namesake && !(hasKey && namesake.hasKey) && !(product && variant.label)) {
      return {column: headings.title, code: 'repeatedTitle', values: {row: namesake.row}};
    }
    if (product?.code && product.title.toLowerCase() !== title) {
      const values = {row: product.variants[0]?.row ?? ''};
      return {column: headings.title, code: 'otherTitle', values};
    }
    if (product?.variants.length === MOST_VARIANTS) {
      return {code: 'tooManyVariants', values: {limit: MOST_VARIANTS}};
    }

    if (sku) {
      skus.set(sku, {row: variant.row, key});
    }
    titles.set(title, namesake ?? {row: variant.row, hasKey});
    groups.set(key, product ?? line);
    if (product) {
      product.variants.push(variant);
      product.links = [...new Set([...product.links, ...line.links])].slice(0, MOST_PICTURES);
      product.description ??= line.description;
      product.category ??= line.category;
      product.returnDays ??= line.returnDays;
    }
    return undefined;
  }
  return {groups, add};
}

/** The products of a file, without the rows that have a problem. */
export async function readCatalogue(
  bytes: Buffer,
  categories: Map<string, string>,
): Promise<Catalogue> {
  const table = await readTable(bytes, catalogueShape);
  const {headings, rows} = table;
  const isKiotViet = headings.parentSku ?? headings.attributes ?? headings.group;
  const isShopee = headings.code && headings.label && !headings.returnDays;
  const {groups, add} = gatherer(headings);
  const faults: Fault[] = [];

  rows.splice(0, isShopee ? shopeeGuideLength(table) : 0);
  // Each row is let go once it is read, so that a long file is not in memory twice.
  rows.reverse();
  for (let at = 0, row = rows.pop(); row; at++, row = rows.pop()) {
    // A name that is merged down over its variants is only in the first of their rows.
    if (row.cells.code !== undefined) {
      row.cells.title ??= groups.get(`code ${row.cells.code}`.toLowerCase())?.title;
    }
    const line = readRow(row, headings, categories);
    if (Array.isArray(line)) {
      faults.push(...line);
    } else {
      const fault = add(headings.attributes ? {...line, title: withoutOptions(line)} : line);
      faults.push(...(fault ? [{...fault, row: row.row}] : []));
    }
    if (at % ROWS_AT_ONCE === 0) {
      await breathe();
    }
  }
  const format = isKiotViet ? 'kiotviet' : isShopee ? 'shopee' : 'plain';
  return {format, headings, products: [...groups.values()], faults};
}
