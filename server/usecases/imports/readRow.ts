import type {Fault, FaultCode} from '../../../models/importFaults';
import type {SheetProduct, SheetVariant} from '../../../models/imports';
import type {WordingValues} from '../../../models/language';
import {MOST_STOCK, newProductSchema, PRICE, RETURN_DAYS} from '../../../models/sellerProducts';
import type {Table, TableRow} from '../../documents/sheets/readTable';
import {fold} from '../../language/fold';
import {
  attributesIn,
  codeIn,
  excerptOf,
  labelIn,
  linksIn,
  type Reader,
  textIn,
  Unreadable,
  weightIn,
  wholeIn,
} from './cells';
import {catalogueShape, type Field} from './columns';

export type Headings = Table<Field>['headings'];

/** One variant, and what its row says about the product. */
export interface Line extends SheetProduct {
  variants: [SheetVariant];
}

const TOTAL = /^(t[ổo]ng( c[ộo]ng| s[ốo])?|cộng|(grand |sub)?total) ?:?$/i;

const titleIn = textIn(newProductSchema.shape.title);
const descriptionIn = textIn(newProductSchema.shape.description, /\ufffd/);
const priceIn = wholeIn(PRICE, 'amount');
const stockIn = wholeIn({least: 0, most: MOST_STOCK}, 'count');
const daysIn = wholeIn(RETURN_DAYS, 'count');
const [gramsIn, kilogramsIn] = [weightIn('g'), weightIn('kg')];

/** `categories` gives our ids by their folded names. A seller's own group is no problem. */
export function readRow(
  {row, cells, shifted}: TableRow<Field>,
  headings: Headings,
  categories: Map<string, string>,
): Line | Fault[] {
  if (shifted) {
    return [{row, code: 'shifted'}];
  }
  if (TOTAL.test(String(cells.title ?? cells.sku ?? cells.code).normalize('NFC'))) {
    return [{row, code: 'total'}];
  }
  if (String(cells.trading) === '0') {
    return [{row, column: headings.trading, code: 'discontinued'}];
  }

  const faults: Fault[] = [];
  function report(field: Field, code: FaultCode, values?: WordingValues): undefined {
    faults.push({row, column: headings[field], code, values});
  }
  function read<Value>(field: Field, reader: Reader<Value>): Value | undefined {
    const cell = cells[field];
    if (cell === undefined) {
      return catalogueShape.required.includes(field) ? report(field, 'blank') : undefined;
    }
    const value = reader(cell);
    return value instanceof Unreadable
      ? report(field, value.code, {value: excerptOf(cell), ...value.values})
      : value;
  }
  const categoryIn: Reader<string | undefined> = cell =>
    String(cell)
      .split('>>', 3)
      .map(level => categories.get(fold(level)))
      .findLast(Boolean);

  const line: Line = {
    title: read('title', titleIn) ?? '',
    code: read('code', codeIn),
    parentSku: read('parentSku', codeIn),
    variants: [
      {
        row,
        sku: read('sku', codeIn),
        label: read('label', labelIn) ?? read('attributes', attributesIn) ?? '',
        price: read('price', priceIn) ?? 0,
        memberPrice: headings.memberPrice ? (read('memberPrice', priceIn) ?? null) : undefined,
        stock: read('stock', stockIn) ?? 0,
        weightGrams: read('grams', gramsIn) ?? read('kilograms', kilogramsIn),
      },
    ],
    description: read('description', descriptionIn),
    category: read('category', categoryIn) ?? read('group', categoryIn),
    returnDays: read('returnDays', daysIn),
    links: read('links', linksIn) ?? [],
  };
  return faults.length > 0 ? faults : line;
}
