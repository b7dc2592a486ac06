import type {Table} from '../../documents/sheets/readTable';
import type {Cell} from '../../documents/sheets/sheet';
import type {Field} from './columns';

const HEADER_ROW = 3;
const GUIDE_ROWS = 3;

function hasFigure(cell?: Cell): boolean {
  return /^\S{0,20}\d/.test(String(cell));
}

/**
 * How many of the first rows are the guide that Shopee puts under its header. A seller may have
 * deleted it, so a row with a product's code is never part of it. It can show a price or a count
 * only in its own place, on rows 4 to 6.
 */
export function shopeeGuideLength({headerShownAt, rows}: Table<Field>): number {
  const beneath = rows.findIndex(({shownAt}) => shownAt > HEADER_ROW + GUIDE_ROWS);
  const firstCoded = rows.findIndex(({cells}) => hasFigure(cells.code));
  if (headerShownAt === HEADER_ROW && beneath !== -1 && firstCoded === beneath) {
    return beneath;
  }
  const firstProduct = rows
    .slice(0, GUIDE_ROWS)
    .findIndex(({cells: {code, price, stock}}) => [code, price, stock].some(hasFigure));
  return firstProduct === -1 ? GUIDE_ROWS : firstProduct;
}
