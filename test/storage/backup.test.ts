import {readFileSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from 'vitest';
import {createDatabase, dropDatabase} from '../../dev/server/postgres';
import {productsRoute} from '../../models/products';
import {unusedDatabaseUrl} from '../support/databases';
import {temporaryFolder} from '../support/installation';
import {bytesAt, firstOrder, openProductionOn, shellWith} from '../support/production';

const folder = temporaryFolder();
const production = await openProductionOn(unusedDatabaseUrl(), unusedDatabaseUrl());

/** The first commands under that heading of the manual, as they stand. */
function commandsUnder(heading: string) {
  const section = readFileSync('docs/deploy.md', 'utf8').split(`\n## ${heading}\n`)[1];
  return section.match(/```sh\n([^]*?)```/)[1];
}

test('a backup of an open market, restored elsewhere by the docs, reconciles and shows its pictures', async () => {
  const lost = await production.start();
  const {buyer, seller, product, order} = await firstOrder(production);
  const paid = await buyer.order(product, 2, {paymentMethod: 'bank'});
  const event = {eventId: 'FT1', outcome: 'paid', loseWebhook: false} as const;
  const {reference} = await buyer.startPayment(paid);
  await production.standIns.bank.raise({reference, amount: paid.total}, event);
  await seller.accept(paid);
  const readOrders = () =>
    Promise.all([order, paid].map(async each => ({...(await buyer.read(each)), serverTime: null})));
  const orders = await readOrders();
  const links = [product.images[0], `${product.images[0]}?size=small`];
  const pictures = await Promise.all(links.map(bytesAt));

  const here = {...production.settings, BACKUP: join(folder, 'backup')};
  const backup = await shellWith(here)(commandsUnder('Backup'));
  expect(backup.exitCode, backup.all).toBe(0);
  await lost.stop();
  await dropDatabase(production.settings.DATABASE_URL);
  rmSync(production.settings.UPLOADS_FOLDER, {recursive: true});

  const elsewhere = {DATABASE_URL: unusedDatabaseUrl(), UPLOADS_FOLDER: join(folder, 'uploads')};
  await createDatabase(elsewhere.DATABASE_URL);
  const restore = await shellWith({...here, ...elsewhere})(commandsUnder('Restore'));
  expect(restore.exitCode, restore.all).toBe(0);
  expect(restore.all).toContain('Money and stock agree with the ledgers.');

  await production.start(elsewhere);
  expect(await Promise.all(links.map(bytesAt))).toEqual(pictures);
  expect(await readOrders()).toEqual(orders);
  expect((await buyer.call(productsRoute, {q: 'am tra'})).items).toMatchObject([{id: product.id}]);
  await buyer.order(product);
  expect(await seller.stockOf(product)).toBe(1);
});
