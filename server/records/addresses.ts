import type {Address, Place} from '../../models/places';
import {lockName, type Queries, sql, type Transaction} from '../platform/database';

/** The default one first, then the newest. */
export async function readAddresses(db: Queries, userId: string): Promise<Address[]> {
  const rows = await db.rows<{id: string; isDefault: boolean; place: Place}>(sql`
    SELECT id, is_default, place FROM addresses
    WHERE user_id = ${userId} ORDER BY is_default DESC, id DESC`);
  return rows.map(({id, isDefault, place}) => ({id, userId, ...place, isDefault}));
}

export function lockAddresses(tx: Transaction, userId: string): Promise<Address[]> {
  lockName(tx, `addresses ${userId}`);
  return readAddresses(tx, userId);
}

export async function findPlaceOf(
  db: Queries,
  userId: string,
  id: string,
): Promise<Place | undefined> {
  const row = await db.row<{place: Place}>(sql`
    SELECT place FROM addresses WHERE id = ${id} AND user_id = ${userId}`);
  return row?.place;
}

export function putAddress(tx: Transaction, userId: string, id: string, place: Place): void {
  tx.send(sql`
    INSERT INTO addresses (id, user_id, place) VALUES (${id}, ${userId}, ${place})
    ON CONFLICT (id) DO UPDATE SET place = excluded.place`);
}

export function makeDefault(tx: Transaction, userId: string, id: string): void {
  tx.send(sql`UPDATE addresses SET is_default = false WHERE user_id = ${userId} AND is_default`);
  tx.send(sql`UPDATE addresses SET is_default = true WHERE id = ${id}`);
}

export function removeAddress(tx: Transaction, id: string): void {
  tx.send(sql`DELETE FROM addresses WHERE id = ${id}`);
}
