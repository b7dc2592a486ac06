import {expect, test} from 'vitest';
import {exportLinkRoute, signOutOthersRoute} from '../../models/security';
import {HOUR} from '../../models/time';
import {type Queries, sql} from '../../server/platform/database';
import {holdings} from '../../server/records/personalData';
import {signInByCode} from '../support/identity';
import {livedIn} from '../support/lives';
import {openMarket} from '../support/market';
import {times} from '../support/races';

const market = await openMarket();

/** Tables that lead to a user and yet hold nothing to export or erase. */
const excused = {
  search_entries: 'An index of products',
  reservations: 'The quantities of order lines',
  origin_codes: "A parcel's code, which only its label may show",
};

/** Tables that refer to a user by a chain of keys or by a column's name, and have no entry. */
async function unaccountedTables(db: Queries) {
  const tables = await db.rows<{name: string}>(sql`
    WITH RECURSIVE personal (id) AS (
      SELECT attrelid FROM pg_attribute JOIN pg_class c ON c.oid = attrelid
      WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace
        AND attname ~ '(user|owner|buyer|author|viewer|sender)_ids?$|^(phone|email|holder)$'
      UNION SELECT conrelid FROM pg_constraint JOIN personal ON confrelid = personal.id)
    SELECT id::regclass::text AS name FROM personal ORDER BY name`);
  const accounted = [...holdings.map(({table}) => table), ...Object.keys(excused)];
  return tables.map(({name}) => name).filter(name => !accounted.includes(name));
}

async function download(person) {
  return fetch((await person.call(exportLinkRoute)).url);
}

test('every table that refers to a user has an entry in server/records/personalData', async () => {
  expect(await unaccountedTables(market.database)).toEqual([]);
});

test('a new table is noticed, however it refers to a user', async () => {
  const noticed = await market.database.transaction(async tx => {
    tx.send(sql`CREATE TABLE z_by_key (who uuid REFERENCES users)`);
    tx.send(sql`CREATE TABLE z_by_name (user_id uuid)`);
    tx.send(sql`CREATE TABLE z_through_orders (id uuid REFERENCES orders)`);
    const names = await unaccountedTables(tx);
    tx.send(sql`DROP TABLE z_by_key, z_by_name, z_through_orders`);
    return names;
  });
  expect(noticed.slice(-3)).toEqual(['z_by_key', 'z_by_name', 'z_through_orders']);
});

test('parts have names of their own, and withhold only columns that exist', async () => {
  const parts = holdings.flatMap(({table, exported}) =>
    'as' in exported ? {table, ...exported} : [],
  );
  expect(new Set(parts.map(({as}) => as)).size).toBe(parts.length);
  const columns = await market.database.rows<{name: string}>(sql`
    SELECT table_name || '.' || column_name AS name FROM information_schema.columns`);
  expect(columns.map(({name}) => name)).toEqual(
    expect.arrayContaining(
      parts.flatMap(({table, without = []}) => without.map(one => `${table}.${one}`)),
    ),
  );
});

test("an export is a file with all of one's own data and none of the other side's", async () => {
  const {buyer, seller, order, traces, photos} = await livedIn(market);
  const reply = await download(buyer);
  expect(reply.headers.get('content-disposition')).toMatch(/^attachment; filename=".+\.json"$/);
  const files = {buyer: await reply.text(), seller: await (await download(seller)).text()};

  for (const side of ['buyer', 'seller']) {
    const missing = [order.code, ...Object.values(traces[side])].filter(
      one => !files[side].includes(one),
    );
    expect(missing, side).toEqual([]);
  }
  const privateOf = ({phone, email, line, bankNumber}) => [phone, email, line, bankNumber];
  const hiddenFromSeller = [...privateOf(traces.buyer), traces.buyer.refundNumber, buyer.id];
  expect(hiddenFromSeller.filter(one => files.seller.includes(one))).toEqual([]);
  expect(privateOf(traces.seller).filter(one => files.buyer.includes(one))).toEqual([]);

  const listed = JSON.parse(files.buyer).photos;
  const statuses = await Promise.all(listed.map(async ({url}) => (await fetch(url)).status));
  expect(statuses).toEqual(photos.buyer.map(() => 200));
});

test('an export holds every row of a part that is longer than one batch', async () => {
  const person = await market.newcomer();
  await market.database.run(sql`
    INSERT INTO notifications (user_id, id, notice, created_at)
    SELECT ${person.id}, gen_random_uuid(), '{}', now() FROM generate_series(1, 1999)`);
  // The download itself adds one.
  expect((await (await download(person)).json()).notifications).toHaveLength(2000);
});

test('a link dies with the sign-in that asked for it', async () => {
  const person = await market.newcomer();
  const {url} = await (await signInByCode(market, {phone: person.phone})).call(exportLinkRoute);
  await person.call(signOutOthersRoute);
  expect((await fetch(url)).status).toBe(404);
});

test('five exports an hour are served, also through one link at once', async () => {
  const person = await market.newcomer();
  const {url} = await person.call(exportLinkRoute);
  const statuses = await times(7, async () => (await fetch(url)).status);
  expect(statuses.sort()).toEqual([200, 200, 200, 200, 200, 429, 429]);
  expect(await person.refusal(exportLinkRoute)).toMatchObject({code: 'too_many_exports'});
  await market.advance(HOUR);
  expect((await download(person)).status).toBe(200);
});
