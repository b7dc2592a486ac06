import {NIL} from 'uuid';
import type {Store, StoreStatus} from '../../models/stores';
import {fold} from '../language/fold';
import {
  empty,
  lockName,
  type Queries,
  shareName,
  type Sql,
  sql,
  type Transaction,
} from '../platform/database';
import {newId} from '../platform/ids';
import {firstMatches, hasRuns} from '../platform/rareMatches';

export type StoreRow = Omit<Store, 'logoUrl'> & {logoId: string | null};
export type StoreDetails = Pick<StoreRow, 'name' | 'regNumber' | 'logoId' | 'about' | 'pickup'>;
type ReviewedStoreRow = StoreRow & {ownerPhone: string; sameRegNumber: number};

const columns = sql`
  s.id, s.owner_id, s.name, s.reg_number, s.logo_id, s.about, s.pickup,
  s.status, s.status_reason, s.verified_at, s.created_at`;

// A deleted user's store stays for its orders' sake, but nobody can review or reopen it.
const ownedStores = sql`stores s JOIN users u ON u.id = s.owner_id AND NOT u.deleted`;

export function findStore(db: Queries, id: string): Promise<StoreRow | undefined> {
  return db.row(sql`SELECT ${columns} FROM stores s WHERE id = ${id}`);
}

export function findStoreOf(db: Queries, ownerId: string): Promise<StoreRow | undefined> {
  return db.row(sql`SELECT ${columns} FROM stores s WHERE owner_id = ${ownerId}`);
}

/** Until this transaction ends, these stores keep their status. It is the first lock taken. */
export function holdStores(tx: Transaction, ids: string[]): void {
  ids.toSorted().forEach(id => shareName(tx, `store ${id}`));
}

/** Waits for every checkout and product edit that holds the store, and keeps new ones out. */
export function lockStore(tx: Transaction, id: string): Promise<StoreRow | undefined> {
  lockName(tx, `store ${id}`);
  return tx.row(sql`SELECT ${columns} FROM ${ownedStores} WHERE s.id = ${id}`);
}

export async function lockStoreOf(tx: Transaction, ownerId: string): Promise<StoreRow | undefined> {
  const own = await tx.row<{id: string}>(sql`SELECT id FROM stores WHERE owner_id = ${ownerId}`);
  return own && lockStore(tx, own.id);
}

/** Gives nothing when the owner already has a store. */
export function insertStore(
  tx: Transaction,
  ownerId: string,
  {name, regNumber, logoId, about, pickup}: StoreDetails,
): Promise<StoreRow | undefined> {
  return tx.row(sql`
    INSERT INTO stores AS s
      (id, owner_id, name, folded_name, reg_number, logo_id, about, pickup, created_at)
    VALUES (${newId()}, ${ownerId}, ${name}, ${fold(name)}, ${regNumber}, ${logoId}, ${about},
      ${pickup}, ${tx.now})
    ON CONFLICT (owner_id) DO NOTHING RETURNING ${columns}`);
}

export function updateStore(tx: Transaction, store: StoreRow): void {
  tx.send(sql`
    UPDATE stores
    SET name = ${store.name}, folded_name = ${fold(store.name)}, reg_number = ${store.regNumber},
      logo_id = ${store.logoId}, about = ${store.about}, pickup = ${store.pickup},
      status = ${store.status}, status_reason = ${store.statusReason},
      verified_at = ${store.verifiedAt}
    WHERE id = ${store.id}`);
}

export function countStoreStars(tx: Transaction, id: string, stars: number, by: number): void {
  tx.send(sql`UPDATE stores SET spread[${stars}] = spread[${stars}] + ${by} WHERE id = ${id}`);
}

const reviewedStores = sql`
  SELECT ${columns}, u.phone AS owner_phone,
    (SELECT count(*) - 1 FROM stores WHERE reg_number = s.reg_number) AS same_reg_number
  FROM ${ownedStores}`;

export function readReviewedStore(db: Queries, id: string): Promise<ReviewedStoreRow> {
  return db.one(sql`${reviewedStores} WHERE s.id = ${id}`);
}

/** Those of `stores` with that part of a name, a registration number or the owner's phone. */
function matchingStores(stores: Sql, typed: string, take: number): Sql {
  const words = fold(typed);
  // A stored phone has no leading zero.
  const packed = words.replaceAll(' ', '').replace(/^0(?=\d)/, '');
  const inName = sql`strpos(folded_name, ${words}) > 0`;
  const runs = sql`(SELECT text_runs(${packed}))`;
  // OFFSET keeps the planner on the candidates' indexes.
  const candidates = sql`
    SELECT one.* FROM (
      SELECT id FROM stores WHERE text_runs(translate(folded_name || reg_number, ' -', '')) @> ${runs}
      UNION SELECT (SELECT id FROM stores WHERE owner_id = u.id) FROM users u
      WHERE 'seller' = ANY (roles) AND text_runs(phone) @> ${runs}
    ) offered, LATERAL (SELECT * FROM (${stores}) s WHERE id = offered.id OFFSET 0) one`;
  return firstMatches({
    all: stores,
    order: sql`id DESC`,
    candidates: hasRuns(packed) ? candidates : undefined,
    condition: /^\d+$/.test(packed) ? sql`(${inName} OR strpos(numbers, ${packed}) > 0)` : inName,
    take,
    patience: 5,
  });
}

export function readReviewedStores(
  db: Queries,
  {status, q}: {status?: StoreStatus; q: string},
  before: string,
  take: number,
): Promise<ReviewedStoreRow[]> {
  const listed = sql`s.id < ${before} ${status ? sql`AND s.status = ${status}` : empty}`;
  const searched = sql`
    SELECT s.id, s.folded_name, replace(s.reg_number, '-', '') || u.phone AS numbers
    FROM ${ownedStores} WHERE ${listed}`;
  const found = sql`s.id = ANY (ARRAY(SELECT id FROM (${matchingStores(searched, q, take)}) found))`;
  return db.rows(
    sql`${reviewedStores} WHERE ${q ? found : listed} ORDER BY s.id DESC LIMIT ${take}`,
  );
}

/** A deleted user's store is always suspended. */
export function countStores(db: Queries): Promise<Record<StoreStatus, number>> {
  return db.one(sql`
    SELECT tally('pending stores', ${NIL}) AS pending, tally('approved stores', ${NIL}) AS approved,
      (SELECT count(*) FROM ${ownedStores} WHERE status = 'suspended') AS suspended`);
}

export function setComparisonPercent(
  tx: Transaction,
  id: string,
  percent: number,
): Promise<{percent: number}> {
  return tx.one(sql`
    UPDATE stores SET comparison_percent = ${percent} WHERE id = ${id}
    RETURNING comparison_percent AS percent`);
}
