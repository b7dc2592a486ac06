import {pino} from 'pino';
import {afterAll, afterEach, expect, onTestFinished, test, vi} from 'vitest';
import {testSignInRoute} from '../../dev/contracts/logins';
import {withConnection} from '../../dev/server/postgres';
import {startDevServer} from '../../dev/server/startDevServer';
import {signOutRoute} from '../../models/accounts';
import {addToCartRoute} from '../../models/cart';
import {placeOrderRoute, quoteRoute} from '../../models/checkout';
import {cancelOrderRoute} from '../../models/orders';
import {productRoute} from '../../models/products';
import {SOCKET_SIGNED_OUT} from '../../models/socket';
import {SECOND} from '../../models/time';
import {bankWebhookRoute} from '../../models/webhooks';
import {openBroadcast} from '../../server/platform/broadcast';
import {systemClock} from '../../server/platform/clock';
import {openDatabase, sql} from '../../server/platform/database';
import {Unavailable} from '../../server/platform/Unavailable';
import {push, userTopic} from '../../server/usecases/steps/announce';
import {Client, type Reply} from '../support/Client';
import {openDatabaseLink} from '../support/databaseLink';
import {migratedDatabaseUrl} from '../support/databases';
import {openMarket} from '../support/market';
import {during} from '../support/outages';
import {lineOf} from '../support/people';
import {tally, times} from '../support/races';
import {newPhone} from '../support/samples';
import {dial, listenAs} from '../support/sockets';
import {onAir} from '../support/streams';

const PATIENCE = {interval: 20};
const message = {type: 'return.event', returnId: '', orderId: '', code: 'requested'} as const;
const log = pino({level: 'silent'});

const market = await openMarket();
const link = await openDatabaseLink(market.databaseUrl);
const distant = await startDevServer({databaseUrl: link.url, connections: 2, log});
afterAll(distant.close);
afterEach(() => {
  link.mend();
  vi.useRealTimers();
});

const seller = await market.seller();
const product = await seller.list({stock: 1000});
const look = () => market.guest.send(productRoute, {id: product.id});

function expectBusy({status, headers, body}: Reply) {
  expect([status, body.code, headers.get('retry-after')]).toEqual([503, 'busy', '2']);
}

/** Holds a lock until `meanwhile` is done. */
function holding<T>(lock: string, meanwhile: () => Promise<T>) {
  return withConnection(market.databaseUrl, async gate => {
    await gate.query(`BEGIN; ${lock}`);
    return meanwhile();
  });
}

const waitingOnLocks = () =>
  withConnection(market.databaseUrl, async client => {
    const {rowCount} = await client.query(`
      SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);
    return rowCount;
  });

test('a checkout cut off by an outage gets 503, and its repeat makes the one order', async () => {
  const buyer = await market.buyer();
  const own = await seller.list({stock: 5});
  const checkout = await buyer.checkoutOf([lineOf(own)]);
  const phone = new Client(distant.url, buyer.accessToken);
  const order = () => phone.send(placeOrderRoute, checkout, {key: 'once'});
  const line = await listenAs(phone);

  await holding('LOCK TABLE stock_levels IN EXCLUSIVE MODE', async () => {
    const cutOff = order();
    await expect.poll(waitingOnLocks, PATIENCE).toBe(1);
    link.cut();
    expectBusy(await cutOff);
  });
  expectBusy(await order());
  expectBusy(await phone.send(productRoute, {id: own.id}));

  link.mend();
  const {body} = await order();
  expect(await seller.stockOf(own)).toBe(4);
  await line.hears({type: 'ready'});
  await seller.accept(body.orders[0]);
  await line.hears({code: 'accepted'});
});

test('a change whose commit got no answer is followed by a call to refetch', async () => {
  const buyer = await market.buyer();
  const {id} = await buyer.order(product);
  const line = await listenAs(seller);
  const phone = new Client(distant.url, buyer.accessToken);
  link.loseCommit();
  expect(await phone.call(cancelOrderRoute, {id}, {key: 'once'})).toMatchObject({
    status: 'cancelled',
  });
  await line.hears({type: 'ready'});
});

test('a signed-out token hears nothing while its session waits to be checked', async () => {
  const {accessToken, refreshToken, user} = await market.guest.call(testSignInRoute, {
    phone: newPhone(),
  });
  const live = await onAir(seller, []);
  await market.guest.call(signOutRoute, {refreshToken});
  const line = await holding('LOCK TABLE sessions', async () => {
    const unchecked = dial(`${market.url}/ws?token=${accessToken}`);
    await new Promise(opened => (unchecked.socket.onopen = opened));
    unchecked.socket.send(JSON.stringify({type: 'live.join', liveId: live.id}));
    await expect.poll(waitingOnLocks, PATIENCE).toBe(1);
    market.server.context.broadcast.publish(userTopic(user.id), {vi: message, en: message});
    return unchecked;
  });
  expect(await line.closed).toBe(SOCKET_SIGNED_OUT);
  expect(line.messages).toEqual([]);
});

test('a frame that is sent before the greeting is answered after it', async () => {
  const line = await holding('LOCK TABLE sessions', async () => {
    const early = dial(`${market.url}/ws?token=${seller.accessToken}`);
    await new Promise(opened => (early.socket.onopen = opened));
    early.socket.send('{broken');
    await expect.poll(waitingOnLocks, PATIENCE).toBe(1);
    return early;
  });
  await line.hears({type: 'chat.refused'});
  expect(line.messages.map(({type}) => type)).toEqual(['ready', 'chat.refused']);
});

test('a server that is stopping still tells the others of work whose client has left', async () => {
  const line = await listenAs(seller);
  const {context, close} = await startDevServer({databaseUrl: market.databaseUrl, connections: 1});
  const closingPool = vi.spyOn(context.database, 'close');
  const {stopped} = await holding('SELECT pg_advisory_xact_lock(2)', async () => {
    const working = context.database.transaction(async tx => {
      await tx.run(sql`SELECT pg_advisory_xact_lock(2)`);
      push(context, tx, userTopic(seller.id), () => message);
    });
    await expect.poll(waitingOnLocks, PATIENCE).toBe(1);
    const stopping = close();
    await expect.poll(() => closingPool, PATIENCE).toHaveBeenCalled();
    return {stopped: Promise.all([working, stopping])};
  });
  await stopped;
  await line.hears(message);
});

test('a crowd that waits for one product leaves connections for browsing', async () => {
  const buyers = await times(8, market.buyer);
  const checkouts = await times(8, at => buyers[at].checkoutOf([lineOf(product)]));
  const {orders} = await holding('SELECT FROM stock_levels FOR NO KEY UPDATE', async () => {
    const waiting = times(8, at => buyers[at].send(placeOrderRoute, checkouts[at]));
    await expect.poll(waitingOnLocks, PATIENCE).toBe(4);
    expect(tally(await times(10, look))).toEqual({ok: 10});
    return {orders: waiting};
  });
  expect(tally(await orders)).toEqual({ok: 8});
});

test('a pool that stands still refuses those who wait, and serves again once it moves', async () => {
  const {held} = await holding('LOCK TABLE stock_levels', async () => {
    const stuck = times(5, () => market.database.run(sql`SELECT FROM stock_levels`));
    await expect.poll(waitingOnLocks, PATIENCE).toBe(5);
    const buyer = new Client(market.url, seller.accessToken);
    expectBusy(await buyer.send(quoteRoute));
    await expect(market.database.run(sql`SELECT`)).rejects.toThrow('takes no more');
    return {held: stuck};
  });
  await held;
  expect((await look()).status).toBe(200);
});

test('with a crowd of statements waiting, a reader goes ahead, and all are served', async () => {
  let served = 0;
  const read = () => sql`SELECT FROM stock_levels LIMIT 1`;
  const {crowd, reader} = await holding('LOCK TABLE stock_levels', async () => {
    const waiting = times(3000, () => market.database.run(read()).finally(() => served++));
    return {crowd: waiting, reader: look().then(({status}) => ({status, after: served}))};
  });
  const {status, after} = await reader;
  expect(status).toBe(200);
  expect(after).toBeLessThan(1500);
  expect(new Set(await crowd)).toEqual(new Set([1]));
});

test('a change waits at the door, and a full line refuses changes unread and nothing else', async () => {
  // The pool must not take the lock below for a stall.
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  const {http, context} = distant;
  const buyer = await market.buyer();
  const phone = new Client(distant.url, buyer.accessToken);
  const add = () => phone.send(addToCartRoute, lineOf(product));
  const leaving = new AbortController();
  const post = (path: string, body: string, signal?: AbortSignal) =>
    fetch(distant.url + path, {
      method: 'POST',
      headers: {'content-type': 'application/json', authorization: `Bearer ${buyer.accessToken}`},
      body,
      signal,
    });
  const waiting = () => http.door.waiting;

  const {served, webhook} = await holding(`SELECT pg_advisory_xact_lock(1)`, async () => {
    const stuck = () => context.database.run(sql`SELECT pg_advisory_xact_lock(1)`);
    const busying = times(70, stuck);
    const early = add();
    const left = post(addToCartRoute.path, JSON.stringify(lineOf(product)), leaving.signal);
    await expect.poll(waiting, PATIENCE).toMatchObject({change: 2});
    leaving.abort();
    await expect(left).rejects.toThrow('abort');
    await times(2998, async () => http.door.enter('change', {destroyed: false}, () => {}));

    expectBusy(await add());
    expect((await post(addToCartRoute.path, '{broken')).status).toBe(503);
    const unsigned = post(bankWebhookRoute.path, '{}');
    await expect.poll(waiting, PATIENCE).toEqual({read: 0, change: 3000, webhook: 1});
    expect((await fetch(`${distant.url}/openapi.json`)).status).toBe(200);
    return {served: Promise.all([early, busying]), webhook: unsigned};
  });
  expect((await served)[0].status).toBe(200);
  expect(await (await webhook).json()).toMatchObject({code: 'bad_signature'});
  expect((await add()).body.subtotal).toBe(2 * product.price);
});

test('a socket opens while the door refuses readers', async () => {
  const phone = new Client(distant.url, seller.accessToken);
  const refusing = vi.spyOn(distant.http.door, 'refuses').mockReturnValue(true);
  onTestFinished(() => refusing.mockRestore());
  expectBusy(await phone.send(productRoute, {id: product.id}));
  await expect(listenAs(phone)).resolves.toBeDefined();
});

test('of transactions that arrive in one instant, those past 3,000 are refused at once', async () => {
  const outcomes = await times(3010, () =>
    market.database.transaction(async () => 'served').catch(error => error.constructor.name),
  );
  expect(outcomes.slice(0, 3004)).toEqual(Array(3004).fill('served'));
  expect(outcomes.slice(3004)).toEqual(Array(6).fill('Unavailable'));
});

test('a carrier that hangs is sent 128 calls, and browsing goes on', async () => {
  // The calls that wait their turn must not give up on a slow machine.
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  const {carrier} = market.standIns;
  const buyer = await market.buyer();
  const basket = {
    addressId: buyer.address.id,
    items: [lineOf(product)],
    paymentMethod: 'cod' as const,
  };
  const held: (() => void)[] = [];
  carrier.link.timeoutMs = 60 * SECOND;
  const answerAgain = during(carrier, 'quote', () => new Promise<void>(go => held.push(go)));

  const quotes = times(140, () => buyer.send(quoteRoute, basket));
  await expect.poll(() => held.length, PATIENCE).toBe(128);
  expect(tally(await times(10, look))).toEqual({ok: 10});
  expect(held).toHaveLength(128);
  answerAgain();
  held.forEach(go => go());
  expect(tally(await quotes)).toEqual({ok: 140});
});

test('connections to a host that has gone silent are dropped, and new ones serve', async () => {
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  const own = await openDatabaseLink(market.databaseUrl);
  const database = openDatabase({url: own.url, connections: 1}, systemClock, log);
  onTestFinished(database.close);
  const ask = () => database.transaction(tx => tx.run(sql`SELECT`));
  await ask();

  own.silence();
  const unanswered = Promise.allSettled([ask(), database.run(sql`SELECT`)]);
  await vi.advanceTimersByTimeAsync(32 * SECOND);
  for (const outcome of await unanswered) {
    expect(outcome).toMatchObject({reason: expect.any(Unavailable)});
  }
  expect(await ask()).toBe(1);
});

test('a silent connection is dropped even when nobody waits for it, as on a worker', async () => {
  vi.useFakeTimers({
    toFake: ['setInterval', 'clearInterval', 'setTimeout', 'clearTimeout'],
    shouldAdvanceTime: true,
  });
  const own = await openDatabaseLink(await migratedDatabaseUrl());
  const {context, close} = await startDevServer({databaseUrl: own.url, log});
  const ask = () => context.database.run(sql`SELECT`);
  await ask();

  own.silence();
  const failed = vi.fn();
  ask().catch(failed);
  await vi.advanceTimersByTimeAsync(12.1 * SECOND);
  await expect.poll(() => failed, PATIENCE).toHaveBeenCalledWith(expect.any(Unavailable));
  expect(await ask()).toBe(1);
  own.cut();
  await close();
});

test('a process that starts during an outage waits for the database', async () => {
  const own = await openDatabaseLink(market.databaseUrl);
  own.cut();
  const opening = openBroadcast(own.url, log);
  await expect.poll(() => own.state.refused).toBeGreaterThan(0);
  own.mend();
  await (await opening).close();
});

test.each([
  ['younger', 'dies', 1],
  ['older', 'dies', 1],
  ['older', 'says goodbye', 0],
])('when a process that is %s %s, there are %i gaps to tell of', async (age, how, expected) => {
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  const elsewhere = await migratedDatabaseUrl();
  const own = await openDatabaseLink(elsewhere);
  const early = age === 'older' ? await openBroadcast<string>(own.url, log) : undefined;
  await new Promise(sent => setTimeout(sent, 50));
  const survivor = await openBroadcast<string>(elsewhere, log);
  const other = early ?? (await openBroadcast<string>(own.url, log));
  const onGap = vi.fn();
  survivor.onGap(onGap);
  const flush = (from: typeof other, to = survivor) =>
    new Promise(heard => {
      to.listen('marker', heard);
      from.publish('marker', '');
    });
  await flush(survivor, other);
  await flush(other);

  if (how === 'dies') {
    own.cut();
  }
  await other.close();
  const witness = await openBroadcast<string>(elsewhere, log);
  await Promise.all([flush(witness), witness.close()]);
  vi.advanceTimersByTime(12 * SECOND);
  expect(onGap).toHaveBeenCalledTimes(expected);
  await survivor.close();
});
