import {pino} from 'pino';
import {afterAll, expect, test} from 'vitest';
import {testSignInRoute} from '../../dev/contracts/logins';
import {startDevServer} from '../../dev/server/startDevServer';
import {signOutRoute} from '../../models/accounts';
import {SOCKET_SIGNED_OUT} from '../../models/socket';
import {MINUTE} from '../../models/time';
import {sql} from '../../server/platform/database';
import {userTopic} from '../../server/usecases/steps/announce';
import {openMarket} from '../support/market';
import {dial, listenAs} from '../support/sockets';

const logged: string[] = [];
const log = pino({level: 'trace'}, {write: line => logged.push(line)});
const market = await openMarket({log});
const second = await startDevServer({databaseUrl: market.databaseUrl, connections: 2, log});
afterAll(() => second.close());

const {url, guest} = market;
const seller = await market.seller();
const product = await seller.list({stock: 100});
const signIn = async ({phone}) => ({url, ...(await guest.call(testSignInRoute, {phone}))});

/** The first server's is the oldest, until it has reconnected. */
const killBroadcasts = (count: number) =>
  market.database.rows(sql`
    SELECT pg_terminate_backend(pid, 5000) FROM (
      SELECT pid FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'broadcast'
      ORDER BY backend_start LIMIT ${count}) own`);

test('both sides hear of an order and its return, each in their language, and a stranger does not', async () => {
  const [buyer, stranger] = [await market.buyer(), await market.buyer()];
  const [buyers, sellers] = [await listenAs(buyer, 'en'), await listenAs(seller)];
  const strangers = await listenAs(stranger);
  const order = await market.delivered(buyer, seller, product);
  const {id: returnId} = await buyer.requestReturn(order);

  const event = {type: 'order.event', orderId: order.id, code: 'delivered', status: 'delivered'};
  await buyers.hears({...event, description: 'Delivered'});
  await sellers.hears({...event, description: 'Giao thành công'});
  await buyers.hears({type: 'return.event', returnId, code: 'requested'});
  await sellers.hears({type: 'return.event', returnId, code: 'requested'});
  await buyers.hears({
    notification: expect.objectContaining({title: 'Delivered', link: `orders/${order.id}`}),
  });
  expect(buyers.messages.filter(({type}) => type === 'order.event').map(({code}) => code)).toEqual(
    expect.arrayContaining(['accepted', 'picked_up', 'delivered']),
  );

  const own = await seller.accept(await stranger.order(product));
  await strangers.hears({orderId: own.id, code: 'accepted'});
  expect(JSON.stringify(strangers.messages)).not.toContain(order.id);
});

test.each(['', '?token=', '?token=nonsense', '?token=a&token=b'])(
  'a socket at "/ws%s" is closed as signed out',
  async query => {
    const line = dial(`${url}/ws${query}`);
    expect(await line.closed).toBe(SOCKET_SIGNED_OUT);
    expect(line.messages).toEqual([]);
  },
);

test("signing out closes that phone's sockets on every server, and no other phone's", async () => {
  const buyer = await market.buyer();
  const phone = await signIn(buyer);
  const lines = [await listenAs(phone), await listenAs({...phone, url: second.url})];
  const otherPhone = await listenAs(buyer);

  await guest.call(signOutRoute, {refreshToken: phone.refreshToken});
  for (const line of [...lines, dial(`${url}/ws?token=${phone.accessToken}`)]) {
    expect(await line.closed).toBe(SOCKET_SIGNED_OUT);
  }
  await seller.accept(await buyer.order(product));
  await otherPhone.hears({code: 'accepted'});
});

test('another server passes messages on whole, once and in order, however long they are', async () => {
  const buyer = await market.buyer();
  const line = await listenAs({...buyer, url: second.url});
  const sent = Array.from({length: 50}, (_, at) => ({
    type: 'return.event' as const,
    returnId: String(at),
    orderId: '',
    code: 'Ấm\n📦'.repeat(at * 10),
  }));
  for (const message of sent) {
    market.server.context.broadcast.publish(userTopic(buyer.id), {vi: message, en: message});
  }
  await seller.accept(await buyer.order(product));
  await line.hears({code: 'accepted'});
  expect(line.messages.filter(({type}) => type === 'return.event')).toEqual(sent);
});

test('after one server loses its broadcast connection, sockets on both are told to refetch', async () => {
  const buyer = await market.buyer();
  const lines = [await listenAs(buyer), await listenAs({...buyer, url: second.url})];
  expect(await killBroadcasts(1)).toHaveLength(1);
  const order = await seller.accept(await buyer.order(product));
  for (const line of lines) {
    await line.hears({type: 'ready'});
  }
  await market.reportParcel(order, 'picked_up');
  await lines[1].hears({code: 'picked_up'});
});

test('a sign-out that a server did not hear of still closes its socket', async () => {
  const phone = await signIn(await market.newcomer());
  const line = await listenAs({...phone, url: second.url});
  await killBroadcasts(2);
  await guest.call(signOutRoute, {refreshToken: phone.refreshToken});
  expect(await line.closed).toBe(SOCKET_SIGNED_OUT);
});

test('a frame of 16 KB is let pass, and a longer one closes the socket', async () => {
  const buyer = await market.buyer();
  const line = await listenAs(buyer);
  line.socket.send('x'.repeat(16 * 1024));
  await seller.accept(await buyer.order(product));
  await line.hears({code: 'accepted'});
  line.socket.send('x'.repeat(16 * 1024 + 1));
  expect(await line.closed).toBe(1009);
});

test("a user's twenty-first socket is refused until another closes", async () => {
  const user = await market.newcomer();
  const [first] = await Promise.all(Array.from({length: 20}, () => listenAs(user)));
  const another = () => dial(`${url}/ws?token=${user.accessToken}`);
  expect(await another().closed).toBe(1013);
  first.socket.close();
  await expect.poll(() => market.server.http.websocketServer.clients.size).toBe(19);
  await another().hears({type: 'ready'});
});

test('no log line at any level holds a token', async () => {
  const {accessToken} = await market.newcomer();
  for (const path of ['/health', '/me', '/ws/', '/nowhere']) {
    await dial(`${url}${path}?token=${accessToken}`).closed;
  }
  await (await fetch(`${url}/ws?token=${accessToken}`)).text();
  const line = await listenAs({url, accessToken});
  line.socket.send('x'.repeat(20_000));
  await line.closed;

  expect(logged.join('')).toContain('A socket failed');
  expect(logged.filter(text => text.includes('token=') || text.includes('eyJ'))).toEqual([]);
});

test('a socket lasts as long as its token', async () => {
  const buyer = await market.buyer();
  const line = await listenAs(buyer);
  await market.advance(10 * MINUTE);
  await seller.accept(await buyer.order(product));
  await line.hears({code: 'accepted'});
  await market.advance(6 * MINUTE);
  expect(await line.closed).toBe(SOCKET_SIGNED_OUT);
});
