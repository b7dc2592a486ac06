import {setImmediate} from 'node:timers/promises';
import type {SheetProduct} from '../../../models/imports';
import type {Transaction} from '../../platform/database';
import {
  findProductsByKeys,
  type KeyedProduct,
  readKeyedProducts,
} from '../../records/catalogueViews';
import {type BatchResult, insertFaults, type RunningImport} from '../../records/imports';
import {wantPictures} from '../../records/importPictures';
import {lockProducts, putProducts, putSkus, putVariants} from '../../records/products';
import {indexProducts} from '../../records/searchEntries';
import {adjustStock, lockLevels, openStock} from '../../records/stock';
import {readUnshipped} from '../../records/stockViews';
import {keysOf} from './matchProducts';
import {planBatch, type Planned} from './planBatch';

/**
 * Orders are read after the levels are locked. One that commits later, or is cancelled later,
 * then moves the new count as it would have moved the old. Gives the variants whose stock changed.
 */
async function recount(
  tx: Transaction,
  storeId: string,
  counts: Planned['counts'],
): Promise<Set<string>> {
  const levels = await lockLevels(tx, counts);
  const stocks = new Map(levels.map(({variantId, stock}) => [variantId, stock]));
  const unshipped = await readUnshipped(tx, storeId);
  const changes = counts.map(({variantId, onShelf}) => ({
    variantId,
    change: Math.max(0, onShelf - (unshipped.get(variantId) ?? 0)) - (stocks.get(variantId) ?? 0),
  }));
  const moves = changes.filter(({change}) => change !== 0);
  await adjustStock(tx, moves, 'imported');
  return new Set(moves.map(({variantId}) => variantId));
}

function saveTerms(tx: Transaction, storeId: string, products: KeyedProduct[]): void {
  const variants = products.flatMap(({id: productId, variants: own}) =>
    own.map((variant, position) => ({...variant, productId, position})),
  );
  putProducts(tx, products);
  putVariants(tx, variants);
  putSkus(tx, storeId, variants);
}

export async function applyBatch(
  tx: Transaction,
  {id, storeId, choices}: RunningImport,
  batch: SheetProduct[],
): Promise<BatchResult> {
  const ids = await findProductsByKeys(tx, storeId, keysOf(batch));
  lockProducts(tx, ids);
  const saved = await readKeyedProducts(tx, ids);
  const before = new Map(saved.map(product => [product, JSON.stringify(product)]));
  const known = new Set(saved.flatMap(({variants}) => variants.map(variant => variant.id)));
  const {planned, faults} = planBatch(storeId, batch, saved, name => choices[name]);

  const products = [...new Set(planned.map(({product}) => product))];
  const edited = products.filter(
    product => !before.has(product) || before.get(product) !== JSON.stringify(product),
  );
  const counts = planned.flatMap(one => one.counts);
  const moved = await recount(
    tx,
    storeId,
    counts.filter(({variantId}) => known.has(variantId)),
  );
  saveTerms(tx, storeId, edited);
  openStock(
    tx,
    counts
      .filter(({variantId}) => !known.has(variantId))
      .map(({variantId, onShelf}) => ({variantId, change: onShelf})),
  );
  wantPictures(
    tx,
    id,
    planned
      .filter(({given, product}) => given.links.length > 0 && product.imageIds.length === 0)
      .map(({given: {links, variants}, product, isNew}) => ({
        productId: product.id,
        line: variants[0]?.row ?? 0,
        links,
        publish: isNew,
      })),
  );
  await insertFaults(tx, id, faults);

  const recounted = planned.filter(one => one.counts.some(({variantId}) => moved.has(variantId)));
  const changed = new Set([...edited, ...recounted.map(({product}) => product)]);
  // Lets the writes above leave, so that the database works while the titles are being read.
  await setImmediate();
  indexProducts(tx, [...changed]);

  const added = planned.filter(({isNew}) => isNew).length;
  return {productIds: products.map(product => product.id), added, updated: changed.size - added};
}
