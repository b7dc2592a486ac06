import type {Line} from '../../models/cart';
import {lockName, sql, type Transaction} from '../platform/database';

export function lockCart(tx: Transaction, userId: string): void {
  lockName(tx, `cart ${userId}`);
}

export function readCartLines(tx: Transaction, userId: string): Promise<Line[]> {
  return tx.rows(sql`SELECT variant_id, qty FROM cart_items WHERE user_id = ${userId}`);
}

/** A quantity of 0 or less removes the line. */
export function putCartLine(tx: Transaction, userId: string, {variantId, qty}: Line): void {
  tx.send(
    qty > 0
      ? sql`
        INSERT INTO cart_items (user_id, variant_id, qty, added_at)
        VALUES (${userId}, ${variantId}, ${qty}, ${tx.now})
        ON CONFLICT (user_id, variant_id) DO UPDATE SET qty = excluded.qty`
      : sql`DELETE FROM cart_items WHERE user_id = ${userId} AND variant_id = ${variantId}`,
  );
}
