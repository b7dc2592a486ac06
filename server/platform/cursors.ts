import {z} from 'zod';
import {idSchema} from '../../models/fields';
import type {Page, PageQuery} from '../../models/paging';
import {invalidField} from '../../models/refusals';

function writeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** The position that a page ended at. A cursor of another shape is refused. */
export function readCursor<S extends z.ZodType>(
  {cursor}: PageQuery,
  shape: S,
): z.output<S> | undefined {
  try {
    return cursor
      ? shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
      : undefined;
  } catch {
    throw invalidField('cursor', 'invalid');
  }
}

/** Makes a page from rows fetched with `limit + 1`: the extra row shows that more follow. */
export function pageFrom<Row>(
  rows: Row[],
  {limit}: PageQuery,
  positionOf: (row: Row) => unknown,
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {items: rows.slice(0, limit), nextCursor: last ? writeCursor(positionOf(last)) : null};
}

const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** Pages rows by descending id. `fetch` gives at most `take` rows with ids below `before`. */
export async function newestFirst<Row extends {id: string}>(
  query: PageQuery,
  fetch: (before: string, take: number) => Promise<Row[]>,
): Promise<Page<Row>> {
  const rows = await fetch(readCursor(query, idSchema) ?? LAST_ID, query.limit + 1);
  return pageFrom(rows, query, row => row.id);
}

const FIRST_ID = '00000000-0000-0000-0000-000000000000';

export function oldestFirst<Row extends {id: string}>(
  query: PageQuery,
  fetch: (after: string, take: number) => Promise<Row[]>,
): Promise<Page<Row>> {
  return newestFirst({...query, cursor: query.cursor ?? writeCursor(FIRST_ID)}, fetch);
}

const offsetSchema = z.int().min(0);

/** Pages a ranking that is worked out anew for each page, and so has no key to go on from. */
export async function byOffset<Row>(
  query: PageQuery,
  fetch: (skip: number, take: number) => Promise<Row[]>,
): Promise<Page<Row>> {
  const offset = readCursor(query, offsetSchema) ?? 0;
  return pageFrom(await fetch(offset, query.limit + 1), query, () => offset + query.limit);
}

/** Pages a short list that is already in memory. */
export function pageOfAll<Item>(all: Item[], query: PageQuery): Page<Item> {
  const offset = readCursor(query, offsetSchema) ?? 0;
  return pageFrom(all.slice(offset), query, () => offset + query.limit);
}

export function mapPage<Row, Item>(page: Page<Row>, show: (row: Row) => Item): Page<Item> {
  return {items: page.items.map(row => show(row)), nextCursor: page.nextCursor};
}
