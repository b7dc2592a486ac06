import {pino} from 'pino';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {createDatabase, dropDatabase} from '../../dev/server/postgres';
import {startDevServer} from '../../dev/server/startDevServer';
import {testSignInRoute} from '../../dev/contracts/logins';
import {meRoute, requestCodeRoute, signOutRoute} from '../../models/accounts';
import {placeOrderRoute} from '../../models/checkout';
import {liveRoute, myLiveRoute} from '../../models/lives';
import {categoriesRoute} from '../../models/products';
import {bankWebhookRoute} from '../../models/webhooks';
import {openBroadcast} from '../../server/platform/broadcast';
import {migrate} from '../../server/platform/migrate';
import {openQueue} from '../../server/platform/queue';
import {setEmail} from '../../server/records/users';
import {Client} from '../support/Client';
import {migratedDatabaseUrl, unusedDatabaseUrl} from '../support/databases';
import {openMarket} from '../support/market';
import {lineOf} from '../support/people';
import {collide, tally, times} from '../support/races';
import {newPhone} from '../support/samples';
import {dial, listenAs} from '../support/sockets';
import {joined, onAir} from '../support/streams';
import {rowsAt} from '../support/upgrades';

const limits = {requestsPerMinute: 1_000_000, codesPerHour: 3};
const market = await openMarket({limits});
const second = await startDevServer({databaseUrl: market.databaseUrl, connections: 3, limits});
afterAll(second.close);
const urls = [market.url, second.url];
const seller = await market.seller();

test('processes that start together on an empty database all set it up', async () => {
  const url = unusedDatabaseUrl();
  await createDatabase(url);
  onTestFinished(() => dropDatabase(url));
  await times(4, () => migrate(url));
  const log = pino({level: 'error'});
  const queues = await times(4, () => openQueue(url, ['one', 'two', 'three'], log));
  expect(queues).toHaveLength(4);
  await Promise.all(queues.map(queue => queue.close()));
});

test('a database is not upgraded under a server that runs, nor opened by an earlier release', async () => {
  const url = await migratedDatabaseUrl();
  const running = await openBroadcast(url, pino({level: 'error'}));
  await migrate(url);
  const [{name}] = await rowsAt(
    url,
    'DELETE FROM migrations WHERE id = (SELECT max(id) FROM migrations) RETURNING name',
  );
  await expect(migrate(url)).rejects.toThrow('Stop every server and worker (1 running)');
  await running.close();

  await rowsAt(
    url,
    `INSERT INTO migrations (name, run_on) VALUES ('${name}', now()), ('999_next', now())`,
  );
  await expect(migrate(url)).rejects.toThrow(
    'A later release has upgraded this database (999_next)',
  );
});

test('requests on both count towards one limit, and webhooks towards their own', async () => {
  const options = {databaseUrl: await migratedDatabaseUrl(), connections: 2};
  const start = () => startDevServer({...options, limits: {requestsPerMinute: 10}});
  const [one, other] = [await start(), await start()];
  onTestFinished(() => Promise.all([one.close(), other.close()]).then(() => {}));
  const ask = (count: number, {url}) => times(count, () => new Client(url).send(categoriesRoute));

  expect(tally(await ask(6, one))).toEqual({ok: 6});
  // Messages keep their order, so the counts have arrived once this has.
  await new Promise(heard => {
    other.context.broadcast.peers('marker', heard);
    one.context.broadcast.peers('marker', () => {})(true);
  });
  expect(tally(await ask(6, other))).toEqual({ok: 4, too_many_requests: 2});

  const webhooks = await times(201, () => new Client(other.url).send(bankWebhookRoute));
  expect(tally(webhooks)).toEqual({bad_signature: 200, too_many_requests: 1});
});

test('sign-in codes from both count towards one limit', async () => {
  const ask = (at: number) => new Client(urls[at % 2]).send(requestCodeRoute, {phone: newPhone()});
  expect(tally(await times(8, ask))).toEqual({ok: 3, too_many_codes: 5});
});

test("a user's sockets on both count towards one limit", async () => {
  const {accessToken} = await market.newcomer();
  const lines = await times(20, at => listenAs({url: urls[at % 2], accessToken}));
  for (const url of urls) {
    expect(await dial(`${url}/ws?token=${accessToken}`).closed).toBe(1013);
  }
  expect(lines.filter(({socket}) => socket.readyState === socket.OPEN)).toHaveLength(20);
});

test('of sockets opened at once on both, only those past the limit are closed', async () => {
  const {accessToken} = await market.newcomer();
  const lines = Array.from({length: 36}, (_, at) =>
    dial(`${urls[at % 2]}/ws?token=${accessToken}`),
  );
  const closed: number[] = [];
  lines.forEach(line => line.closed.then(code => closed.push(code)));
  await expect.poll(() => closed.length).toBeGreaterThanOrEqual(16);
  // This one's question is answered after all of theirs.
  for (const url of urls) {
    expect(await dial(`${url}/ws?token=${accessToken}`).closed).toBe(1013);
  }
  expect(closed).toEqual(Array(16).fill(1013));
});

test('a viewer whose server stops is counted once on the next', async () => {
  const leaving = await startDevServer({databaseUrl: market.databaseUrl, connections: 2});
  const [viewer, live] = [await market.newcomer(), await onAir(await market.seller(), [])];
  await joined({url: leaving.url, accessToken: viewer.accessToken}, live);
  await leaving.runDueJobs();
  expect(await viewer.call(liveRoute, {id: live.id})).toMatchObject({viewers: 1});

  await leaving.close();
  await joined(viewer, live);
  await market.server.runDueJobs();
  expect(await viewer.call(liveRoute, {id: live.id})).toMatchObject({viewers: 1});
});

test("a viewer whom two servers count does not raise a stream's peak above its audience", async () => {
  const [{accessToken}, {id}] = [await market.newcomer(), await onAir(seller, [])];
  await times(2, at => joined({url: urls[at], accessToken}, {id}));
  for (const server of [market.server, second, market.server]) {
    await server.runDueJobs();
  }
  const {summary} = await seller.call(myLiveRoute, {id});
  expect(summary).toMatchObject({viewers: 1, peakViewers: 1});
});

test('a token that was signed out on one is refused by the other at once', async () => {
  const {accessToken, refreshToken} = await market.guest.call(testSignInRoute, {phone: newPhone()});
  const phone = new Client(second.url, accessToken);
  await phone.call(meRoute);
  await market.guest.call(signOutRoute, {refreshToken});
  expect(await phone.refusal(meRoute)).toMatchObject({code: 'signed_out'});
});

test('one checkout sent to both at once makes one order', async () => {
  const [buyer, product] = [await market.buyer(), await seller.list({stock: 5})];
  const checkout = await buyer.checkoutOf([lineOf(product)], {buyNow: true});
  const answers = await collide(
    market,
    'orders',
    urls.map(
      url => () =>
        new Client(url, buyer.accessToken).call(placeOrderRoute, checkout, {key: 'once'}),
    ),
  );
  expect(answers[1]).toEqual(answers[0]);
  expect(await seller.stockOf(product)).toBe(4);
});

test("a process that only serves leaves its jobs to another's worker, which does each once", async () => {
  const [buyer, product] = [await market.buyer(), await seller.list()];
  await market.database.transaction(tx => setEmail(tx, buyer.id, 'buyer@market.test'));
  market.server.startJobs('server');
  await seller.accept(await buyer.order(product));

  second.startJobs('worker');
  await expect.poll(() => second.standIns.mail.letters).toHaveLength(1);
  await market.server.runDueJobs();
  expect(market.standIns.mail.letters).toEqual([]);
});
