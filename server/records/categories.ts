import type {Wording} from '../../models/language';
import {type Queries, sql} from '../platform/database';

export function readCategories(db: Queries): Promise<({id: string; icon: string} & Wording)[]> {
  return db.rows(sql`SELECT id, icon, vi, en FROM categories ORDER BY popularity DESC, position`);
}

export async function categoryExists(db: Queries, id: string): Promise<boolean> {
  return (await db.run(sql`SELECT FROM categories WHERE id = ${id}`)) > 0;
}
