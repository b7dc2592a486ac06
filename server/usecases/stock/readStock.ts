import {z} from 'zod';
import type {Page, PageQuery} from '../../../models/paging';
import {found} from '../../../models/refusals';
import type {StockItem, StockMove, StockQuery} from '../../../models/stock';
import {matchesAtAll} from '../../language/tiers';
import {wordsOf} from '../../language/words';
import {byOffset, mapPage, newestFirst, pageFrom, readCursor} from '../../platform/cursors';
import type {Queries} from '../../platform/database';
import {
  findStockItem,
  readLowStockItems,
  readStockItems,
  readStockMoves,
} from '../../records/stockViews';
import type {Context, Seller} from '../context';
import {withPicture} from '../steps/pictures';

export async function listStock(
  context: Context,
  seller: Seller,
  query: StockQuery,
): Promise<Page<StockItem>> {
  const words = wordsOf(query.q);
  const search = {sku: query.q, condition: words.length > 0 ? matchesAtAll(words) : null};
  const [{database}, {storeId}] = [context, seller];
  const page = await (query.tab === 'low'
    ? byOffset(query, (skip, take) => readLowStockItems(database, storeId, search, skip, take))
    : newestFirst(query, (last, take) => readStockItems(database, storeId, search, last, take)));
  return mapPage(page, row => withPicture(context, row));
}

export async function readVariantStock(
  context: Context,
  db: Queries,
  seller: Seller,
  id: string,
): Promise<StockItem> {
  return withPicture(context, found(await findStockItem(db, seller.storeId, id)));
}

export async function listStockMoves(
  {database}: Context,
  seller: Seller,
  id: string,
  query: PageQuery,
): Promise<Page<StockMove>> {
  found(await findStockItem(database, seller.storeId, id));
  const before = readCursor(query, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const moves = await readStockMoves(database, id, before, query.limit + 1);
  return pageFrom(moves, query, move => Number(move.id));
}
