import {readFileSync} from 'node:fs';
import {expect, test, vi} from 'vitest';
import {onAirRoute} from '../../dev/contracts/lives';
import {startDevServer} from '../../dev/server/startDevServer';
import {liveCommentsRoute} from '../../models/liveComments';
import * as lives from '../../models/lives';
import {notificationsRoute} from '../../models/notifications';
import {auditLogRoute, suspendStoreRoute} from '../../models/operator';
import {cancelOrderRoute} from '../../models/orders';
import {aboutRoute} from '../../models/system';
import {DAY, HOUR, later, MINUTE, SECOND} from '../../models/time';
import {Client} from '../support/Client';
import {openMarket} from '../support/market';
import {collide, tally} from '../support/races';
import {commented, joined, onAir, planned, publishRequestOf} from '../support/streams';

const market = await openMarket();
const {guest, operator, server, standIns} = market;
const read = ({id}) => guest.call(lives.liveRoute, {id});
const listed = async () => (await guest.everyItem(lives.livesRoute)).map(({id}) => id);
const fromNow = (wait: number) => later(standIns.clock.now(), wait).toISOString();
const input = {title: 'Mở lò', pinnedProductIds: [], aiReply: true};

test('only an approved store goes live, with its own products, within 30 days', async () => {
  const [pending, seller, other] = [
    await market.pendingSeller(),
    await market.seller(),
    await market.seller(),
  ];
  const refusalOf = async (person, terms?) =>
    (await person.refusal(lives.createLiveRoute, {...input, ...terms})).code;
  expect(await refusalOf(pending)).toBe('store_not_approved');
  for (const product of [await other.list(), await seller.list({status: 'draft'})]) {
    expect(await refusalOf(seller, {pinnedProductIds: [product.id]})).toBe('not_found');
  }
  for (const wait of [-MINUTE, 31 * DAY]) {
    expect(await refusalOf(seller, {scheduledAt: fromNow(wait)})).toBe('live_time_out_of_range');
  }
  expect(await seller.everyItem(lives.myLivesRoute)).toEqual([]);
});

test('a store has one stream on air, also when two start together', async () => {
  const seller = await market.seller();
  const both = [await planned(seller, []), await planned(seller, [])];
  expect(await listed()).not.toContain(both[0].id);
  const replies = await collide(
    market,
    'lives',
    both.map(
      ({id}) =>
        () =>
          guest.send(onAirRoute, {id}),
    ),
  );
  expect(tally(replies)).toEqual({ok: 1, already_on_air: 1});
  expect(await seller.refusal(lives.createLiveRoute, input)).toMatchObject({
    code: 'already_on_air',
  });
});

test('a key publishes its own stream until that ends, and opens nothing else', async () => {
  const seller = await market.seller();
  const [live, other] = [await planned(seller, []), await planned(seller, [])];
  const request = publishRequestOf(live);
  const statusOf = async (change?) =>
    (await guest.send(lives.mediaAuthRoute, {...request, ...change})).status;
  expect(await statusOf()).toBe(200);
  for (const change of [
    {query: ''},
    {query: publishRequestOf(other).query},
    {path: `evil/${live.id}`},
    {action: 'api'},
    {action: 'playback'},
  ]) {
    expect(await statusOf(change)).toBe(401);
  }
  expect(await seller.call(lives.endLiveRoute, {id: live.id})).toMatchObject({
    publishing: null,
    endedBy: 'seller',
  });
  expect(await statusOf()).toBe(401);
});

const clip = readFileSync('dev/demo/videos/pottery.mp4');

function publisherOf(live: lives.LiveStudio) {
  return async (take: string, part: number, body: Buffer, key = live.publishing.streamKey) => {
    const address = `${live.publishing.url}/${key}&take=${take}&part=${part}`;
    const headers = {'content-type': 'application/octet-stream'};
    return (await fetch(address, {method: 'POST', headers, body})).status;
  };
}

test('a camera takes over from the looped clip with the next number', async () => {
  const live = await onAir(await market.seller(), []);
  const last = (await standIns.relay.segmentsOf(live.id)).at(-1).number;
  await publisherOf(live)('a', 0, clip.subarray(0, 30_000));
  expect(await standIns.relay.segmentsOf(live.id)).toContainEqual(
    expect.objectContaining({number: last + 1, take: 1}),
  );
});

test('the relay serves a recording that was cut anywhere, and the one that resumes it', async () => {
  const live = await planned(await market.seller(), []);
  const publish = publisherOf(live);
  expect(await publish('a', 0, clip, `${live.id}?key=guess`)).toBe(401);
  expect(await publish('a', 0, clip.subarray(0, 5001))).toBe(200);
  expect(await publish('a', 2, clip.subarray(5001))).toBe(400);
  expect(await publish('a', 1, clip.subarray(5001))).toBe(200);
  expect(await publish('b', 0, clip.subarray(0, 30_000))).toBe(200);

  expect(await read(live)).toMatchObject({status: 'live', signal: true});
  expect(await (await fetch(live.streamUrl)).text()).toContain(
    '11.m4s\n#EXT-X-DISCONTINUITY\n#EXT-X-MAP:URI="init1.mp4"\n#EXTINF:1.000,\n12.m4s',
  );
  expect((await fetch(new URL('12.m4s', live.streamUrl))).status).toBe(200);
});

test('a dropped connection resumes, and a dead one ends the stream', async () => {
  const live = await onAir(await market.seller(), []);
  await market.advance(DAY);
  const {startedAt, ...running} = await read(live);
  expect(running).toMatchObject({status: 'live', signal: true});
  const viewer = await joined(await market.newcomer(), live);

  await standIns.relay.kick(live.id);
  await market.advance(MINUTE);
  await viewer.hears({type: 'live.state', status: 'live', signal: false});
  await guest.call(onAirRoute, {id: live.id});
  expect(await read(live)).toMatchObject({signal: true, startedAt});

  await standIns.relay.kick(live.id);
  await standIns.clock.advance(lives.RESUME_SECONDS * SECOND);
  expect(await guest.refusal(lives.mediaAuthRoute, publishRequestOf(live))).toMatchObject({
    status: 401,
  });
  await server.runDueJobs();
  await viewer.hears({type: 'live.state', status: 'ended', endedBy: 'silence'});
  expect(await listed()).not.toContain(live.id);
});

test('a scheduled stream tells those who asked, once, and one that never starts lapses', async () => {
  const [seller, keen, cooled] = [
    await market.seller(),
    await market.newcomer(),
    await market.newcomer(),
  ];
  const terms = {scheduledAt: fromNow(HOUR)};
  const [{id}, missed] = [await planned(seller, [], terms), await planned(seller, [], terms)];
  expect(await listed()).toEqual(expect.arrayContaining([id, missed.id]));
  expect(await keen.call(lives.setLiveReminderRoute, {id, on: true})).toEqual({liveIds: [id]});
  await cooled.call(lives.setLiveReminderRoute, {id, on: true});
  await cooled.call(lives.setLiveReminderRoute, {id, on: false});
  await cooled.call(lives.setLiveReminderRoute, {id: missed.id, on: true});

  await guest.call(onAirRoute, {id});
  await market.advance(2 * HOUR);
  expect(await keen.everyItem(notificationsRoute)).toMatchObject([
    {kind: 'live_started', link: `lives/${id}`},
  ]);
  expect(await cooled.everyItem(notificationsRoute)).toEqual([]);
  expect(await cooled.call(lives.liveRemindersRoute)).toEqual({liveIds: []});
  expect(await read(missed)).toMatchObject({status: 'ended', endedBy: 'silence'});
});

test('a pin keeps its number, and viewers hear of its stock', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const [first, second, third] = [
    await seller.list({stock: 5}),
    await seller.list(),
    await seller.list(),
  ];
  const live = await onAir(seller, [first, second]);
  const viewer = await joined(buyer, live);
  async function numbersAfterPinning(...products) {
    const pinnedProductIds = products.map(({id}) => id);
    const {pins} = await seller.call(lives.editLiveRoute, {id: live.id, pinnedProductIds});
    await viewer.hears({type: 'live.pin', pinnedProductIds});
    return pins.map(({number}) => number);
  }
  expect(await numbersAfterPinning(second, third)).toEqual([2, 3]);
  expect(await numbersAfterPinning(first)).toEqual([1]);

  await buyer.order(first, 2);
  await server.runDueJobs();
  await viewer.hears({type: 'live.pin', pins: [expect.objectContaining({stock: 3})]});
});

test("the summary has viewers' orders of the stream's goods, and only the seller hears it", async () => {
  const [seller, buyer, stranger] = [
    await market.seller(),
    await market.buyer(),
    await market.buyer(),
  ];
  const [pinned, other] = [await seller.list({price: 100_000, stock: 50}), await seller.list()];
  await buyer.order(pinned);
  const {id} = await onAir(seller, [pinned]);
  const [studio, viewer] = [
    await joined(seller, {id}),
    await joined(buyer, {id}),
    await joined(buyer, {id}),
  ];
  await commented(buyer, {id});
  const order = await buyer.order(pinned, 2);
  await Promise.all([buyer.order(other), stranger.order(pinned)]);
  await buyer.call(cancelOrderRoute, {id: (await buyer.order(pinned)).id});

  await server.runDueJobs();
  const latestOrders = [expect.objectContaining({code: order.code})];
  await studio.hears({type: 'live.summary', summary: expect.objectContaining({latestOrders})});
  await viewer.hears({type: 'live.state', viewers: 1});
  expect(viewer.messages.map(({type}) => type)).not.toContain('live.summary');

  await server.runDueJobs();
  await seller.call(lives.endLiveRoute, {id});
  await buyer.order(pinned);
  await market.advance(30 * MINUTE);
  await buyer.order(pinned);
  expect((await seller.call(lives.myLiveRoute, {id})).summary).toMatchObject({
    viewers: 1,
    peakViewers: 1,
    comments: 1,
    orders: 2,
    revenueVnd: 300_000,
  });
});

test('the operator stops a stream, and its video is cut off even if the first try fails', async () => {
  const seller = await market.seller();
  const {id} = await onAir(seller, []);
  vi.spyOn(standIns.relay, 'kick').mockRejectedValueOnce(new Error('No answer'));
  expect(await operator.call(lives.stopLiveRoute, {id, reason: 'Hàng giả'})).toMatchObject({
    endedBy: 'operator',
  });
  expect(await standIns.relay.onAir()).toContain(id);
  await server.runDueJobs();
  expect(await standIns.relay.onAir()).not.toContain(id);
  expect((await operator.call(auditLogRoute)).items[0]).toMatchObject({
    action: 'live_stopped',
    note: 'Hàng giả',
  });
  expect((await seller.call(notificationsRoute)).items[0].body).toContain('Hàng giả');
});

test("a suspension ends and hides a store's streams at once", async () => {
  const [seller, buyer] = [await market.seller(), await market.newcomer()];
  const both = [await onAir(seller, []), await planned(seller, [], {scheduledAt: fromNow(DAY)})];
  const viewer = await joined(buyer, both[0]);
  await operator.call(suspendStoreRoute, {id: seller.store.id, reason: 'Hàng giả'});
  await viewer.hears({type: 'live.state', status: 'ended'});
  for (const live of both) {
    expect(await listed()).not.toContain(live.id);
    expect(await guest.refusal(lives.liveRoute, {id: live.id})).toMatchObject({status: 404});
    expect(await buyer.refusal(liveCommentsRoute, {id: live.id})).toMatchObject({status: 404});
    expect(await guest.refusal(lives.mediaAuthRoute, publishRequestOf(live))).toMatchObject({
      status: 401,
    });
  }
});

test('without a media server there are no streams', async ({onTestFinished}) => {
  const {databaseUrl} = market;
  const bare = await startDevServer({
    databaseUrl,
    connections: 2,
    surroundings: {media: undefined},
  });
  onTestFinished(bare.close);
  const owner = await market.seller();
  const seller = new Client(bare.url, owner.accessToken);
  expect(await seller.call(aboutRoute)).toMatchObject({live: false});
  expect(await seller.everyItem(lives.livesRoute)).toEqual([]);
  expect(await seller.refusal(lives.createLiveRoute, input)).toMatchObject({
    code: 'live_unavailable',
  });
  expect(await owner.everyItem(lives.myLivesRoute)).toEqual([]);
});
