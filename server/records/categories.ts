import type {Wording} from '../../models/language';
import {type Queries, sql, type Transaction} from '../platform/database';

export function readCategories(db: Queries): Promise<({id: string; icon: string} & Wording)[]> {
  return db.rows(sql`SELECT id, icon, vi, en FROM categories ORDER BY popularity DESC, position`);
}

export async function categoryExists(db: Queries, id: string): Promise<boolean> {
  return (await db.run(sql`SELECT FROM categories WHERE id = ${id}`)) > 0;
}

export function addPopularity(tx: Transaction, gains: {category: string; units: number}[]): void {
  const inLockOrder = gains.toSorted((a, b) => (a.category < b.category ? -1 : 1));
  for (const {category, units} of inLockOrder) {
    tx.send(sql`UPDATE categories SET popularity = popularity + ${units} WHERE id = ${category}`);
  }
}
