import type {Line} from '../../models/cart';
import type {StockMove} from '../../models/stock';
import {sql, type Transaction} from '../platform/database';

interface StockChange {
  variantId: string;
  change: number;
}

type Reservation = Line & {orderId: string};

/** A variant that has too little, and how much it has. */
export interface Shortage {
  variantId: string;
  stock: number;
}

interface Movement extends StockChange {
  reason: StockMove['reason'];
  orderId?: string;
}

function isSale(reason: Movement['reason']): boolean {
  return reason === 'reserved' || reason === 'released';
}

function writeLedger(tx: Transaction, movements: Movement[]): void {
  tx.send(sql`
    INSERT INTO stock_ledger (variant_id, change, reason, order_id, at)
    SELECT *, ${tx.now}::timestamptz FROM json_to_recordset(${JSON.stringify(movements)})
      AS given ("variantId" uuid, change integer, reason text, "orderId" uuid)
    WHERE change <> 0`);
}

/**
 * Checks and changes each level in one step, in id order so that two callers cannot deadlock.
 * The levels come last, because other buyers wait on them from then until the commit.
 */
async function move(tx: Transaction, movements: Movement[]): Promise<Shortage[]> {
  writeLedger(tx, movements);
  const inLockOrder = movements.toSorted((a, b) => (a.variantId < b.variantId ? -1 : 1));
  const changed = await Promise.all(
    inLockOrder.map(({variantId, change, reason}) =>
      tx.run(sql`
        UPDATE stock_levels
        SET available = available + ${change}, sold = sold - ${isSale(reason) ? change : 0}
        WHERE variant_id = ${variantId} AND available + ${change} >= 0`),
    ),
  );
  const short = inLockOrder.filter((_, index) => changed[index] === 0);
  return short.length === 0 ? [] : lockLevels(tx, short);
}

export function lockLevels(tx: Transaction, variants: {variantId: string}[]): Promise<Shortage[]> {
  return tx.rows(sql`
    SELECT variant_id, available AS stock FROM stock_levels
    WHERE variant_id = ANY (${variants.map(variant => variant.variantId)})
    ORDER BY variant_id FOR NO KEY UPDATE`);
}

export function openStock(tx: Transaction, counts: StockChange[]): void {
  tx.send(sql`
    INSERT INTO stock_levels (variant_id, available)
    SELECT * FROM json_to_recordset(${JSON.stringify(counts)})
      AS given ("variantId" uuid, change integer)`);
  writeLedger(
    tx,
    counts.map(count => ({...count, reason: 'listed'})),
  );
}

/** After a shortage the transaction must be rolled back. */
export function adjustStock(
  tx: Transaction,
  changes: StockChange[],
  reason: 'adjusted' | 'restocked' | 'imported' = 'adjusted',
): Promise<Shortage[]> {
  return move(
    tx,
    changes.filter(({change}) => change !== 0).map(change => ({...change, reason})),
  );
}

/** After a shortage the transaction must be rolled back. */
export function reserveStock(tx: Transaction, wanted: Reservation[]): Promise<Shortage[]> {
  tx.send(sql`
    INSERT INTO reservations (order_id, variant_id, qty)
    SELECT * FROM json_to_recordset(${JSON.stringify(wanted)})
      AS given ("orderId" uuid, "variantId" uuid, qty integer)`);
  return move(
    tx,
    wanted.map(({qty, ...line}) => ({...line, change: -qty, reason: 'reserved'})),
  );
}

/** Call it once in a transaction, with all of its orders, to keep the lock order. */
export async function releaseStock(tx: Transaction, orderIds: string[]): Promise<void> {
  const released = await tx.rows<Reservation>(sql`
    DELETE FROM reservations WHERE order_id = ANY (${orderIds})
    RETURNING order_id, variant_id, qty`);
  await move(
    tx,
    released.map(({qty, ...line}) => ({...line, change: qty, reason: 'released'})),
  );
}

export async function restockReturned(
  tx: Transaction,
  orderId: string,
  lines: Line[],
): Promise<void> {
  await move(
    tx,
    lines.map(({variantId, qty}) => ({variantId, orderId, change: qty, reason: 'returned'})),
  );
}
