import {expect, test} from 'vitest';
import {addListings} from '../../dev/listings/loadListings';
import {TERMS_EDITION} from '../../server/language/titleTerms';
import {sql} from '../../server/platform/database';
import {rereadTitles} from '../../server/usecases/catalogue/reindex';
import {openMarket} from '../support/market';
import {titlesFound} from '../support/searching';

const market = await openMarket();
const {database, guest} = market;
const JARS = 230;
await addListings(
  market.server.context,
  Array.from({length: JARS}, (_, at) => ({
    title: `Hũ sành số ${at}`,
    price: 90_000,
    category: 'home',
  })),
);
const jarsFound = async () => (await titlesFound(guest, 'hũ sành', {limit: 100})).length;

async function indexedBy(edition: number, after: string | null = null) {
  await database.transaction(async tx => {
    tx.send(sql`UPDATE titles_read SET edition = ${edition}, after = ${after}`);
    tx.send(sql`UPDATE search_entries SET terms = ''`);
  });
}

test('the background jobs read every title again after an upgrade, and only once', async () => {
  await indexedBy(TERMS_EDITION - 1);
  await market.server.runDueJobs();
  expect(await jarsFound()).toBe(JARS);
  expect(await database.rows(sql`SELECT * FROM titles_read`)).toEqual([
    {edition: TERMS_EDITION, after: null},
  ]);
});

test('servers go on together from where one stopped', async () => {
  const {id} = await database.one<{id: string}>(
    sql`SELECT id FROM products ORDER BY id OFFSET 19 LIMIT 1`,
  );
  await indexedBy(TERMS_EDITION, id);
  await Promise.all([rereadTitles(market), market.server.runDueJobs()]);
  await market.server.runDueJobs();
  expect(await jarsFound()).toBe(JARS - 20);
});

test("a server of an older release leaves a newer one's index alone", async () => {
  await indexedBy(TERMS_EDITION + 1, '00000000-0000-0000-0000-000000000000');
  await market.server.runDueJobs();
  expect(await jarsFound()).toBe(0);
});
