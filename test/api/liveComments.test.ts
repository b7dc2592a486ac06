import {randomUUID} from 'node:crypto';
import {describe, expect, test, vi} from 'vitest';
import {startDevServer} from '../../dev/server/startDevServer';
import {editMeRoute} from '../../models/accounts';
import {cartRoute} from '../../models/cart';
import * as comments from '../../models/liveComments';
import {editLiveRoute, endLiveRoute, liveRoute} from '../../models/lives';
import {ordersRoute} from '../../models/orders';
import {MINUTE} from '../../models/time';
import {openRoom} from '../../server/routes/liveRoom';
import {openMarket} from '../support/market';
import {tally, times} from '../support/races';
import {caughtUp, dial, listenAs} from '../support/sockets';
import {commented, commentsFor, joined, onAir, planned} from '../support/streams';

const LIMIT = 20;
const market = await openMarket({
  limits: {requestsPerMinute: 9999, codesPerHour: 99, reportsPerHour: 99, messagesPerMinute: LIMIT},
});

async function openStream() {
  const [seller, buyer, rival] = await Promise.all([
    market.seller(),
    market.buyer(),
    market.buyer(),
  ]);
  const shirt = await seller.list({
    title: 'Áo thun cổ tròn',
    description: 'Chất liệu cotton, giặt máy được.',
    variants: [
      {label: 'M', stock: 7},
      {label: 'L', stock: 3},
    ],
  });
  const vase = await seller.list({
    title: 'Bình gốm',
    price: 420_000,
    memberPrice: 378_000,
    stock: 9,
  });
  return {
    seller,
    buyer,
    rival,
    shirt,
    vase,
    live: await onAir(seller, [shirt, vase], {aiReply: true}),
  };
}

const refusalOf = (person, {id}, text = 'Đẹp quá') =>
  person.refusal(comments.postLiveCommentRoute, {id, text});
const cartOf = async person =>
  (await person.call(cartRoute)).stores.flatMap(({items}) =>
    items.map(({qty, label, title}) => `${qty} ${label || title}`),
  );

test('a phone number reaches only its author and the seller, on any server', async ({
  onTestFinished,
}) => {
  const second = await startDevServer({databaseUrl: market.databaseUrl, connections: 2});
  onTestFinished(second.close);
  const {seller, buyer, rival, live} = await openStream();
  await buyer.call(editMeRoute, {displayName: 'Lan 0912345678'});
  const whole = {text: 'gọi em 0912 345 678', authorName: 'Lan 0912345678', authorId: buyer.id};
  const hidden = {text: 'gọi em •••••', authorName: 'Lan •••••', authorId: null};
  const readers = [
    [seller, whole],
    [buyer, whole],
    [rival, hidden],
  ] as const;
  const lines = await Promise.all(
    readers.map(([{accessToken}]) => joined({url: second.url, accessToken}, live)),
  );

  const {id} = await commented(buyer, live, whole.text);
  for (const [at, [person, seen]] of readers.entries()) {
    await lines[at].hears({type: 'live.comment', id, ...seen});
    expect(await commentsFor(person, live)).toMatchObject([seen]);
  }
  const reply = await rival.call(comments.postLiveCommentRoute, {
    id: live.id,
    text: 'Chào',
    replyToId: id,
  });
  await lines[2].hears({id: reply.id});
  expect(JSON.stringify([reply, lines[2].messages, await commentsFor(rival, live)])).not.toContain(
    '0912345678',
  );
});

test('a socket hears one room, until it leaves', async () => {
  const [one, other] = [await openStream(), await openStream()];
  const [line, witness] = [await joined(one.rival, one.live), await joined(one.buyer, other.live)];
  const say = (type: string, liveId: string) => line.socket.send(JSON.stringify({type, liveId}));
  say('live.join', randomUUID());
  await line.hears({type: 'live.refused', code: 'not_found'});
  say('live.join', other.live.id);
  await line.hears({type: 'live.joined', liveId: other.live.id});
  say('live.leave', other.live.id);
  await caughtUp(line);

  await commented(one.buyer, one.live);
  await witness.hears({id: (await commented(one.buyer, other.live)).id});
  await caughtUp(line);
  expect(line.messages.map(({type}) => type)).not.toContain('live.comment');
});

test('a socket that joins nothing hears comments and pins, unless it declines them', async () => {
  const {seller, buyer, rival, vase, live} = await openStream();
  const [plain, own] = [await listenAs(rival), await listenAs(seller)];
  const quiet = dial(`${rival.url}/ws?token=${rival.accessToken}&lives=joined`);
  await quiet.hears({type: 'ready'});

  await commented(buyer, live, 'gọi 0912345678');
  await plain.hears({type: 'live.comment', liveId: live.id, text: 'gọi •••••', byAi: false});
  await own.hears({type: 'live.comment', text: 'gọi 0912345678'});
  await seller.call(editLiveRoute, {id: live.id, pinnedProductIds: [vase.id]});
  await plain.hears({type: 'live.pin', pinnedProductIds: [vase.id]});
  await market.server.runDueJobs();
  expect(await buyer.call(liveRoute, {id: live.id})).toMatchObject({viewers: 0});
  await caughtUp(quiet);
  expect(quiet.messages.filter(({liveId}) => liveId)).toEqual([]);
});

test('viewers share one frame, and one who has fallen behind is dropped', async ({
  onTestFinished,
}) => {
  const {buyer, live} = await openStream();
  const room = openRoom(market.server.context, live.id, new Set());
  onTestFinished(room.close);
  const [quick, alsoQuick, slow] = [0, 0, 300_000].map(bufferedAmount => {
    const socket = {bufferedAmount, send: vi.fn(), terminate: vi.fn()};
    room.members.add({socket, userId: randomUUID(), isSeller: false});
    return socket;
  });
  room.hear({type: 'live.comment', ...(await commented(buyer, live))});
  await expect.poll(() => slow.terminate).toHaveBeenCalled();
  expect(slow.send).not.toHaveBeenCalled();
  expect(quick.send.mock.calls[0][0]).toBe(alsoQuick.send.mock.calls[0][0]);
});

test('a comment that is too long, too frequent or off air is refused', async () => {
  const {seller, buyer, live} = await openStream();
  expect((await refusalOf(buyer, live, 'a'.repeat(201))).fields.text).toContain('200');
  const replies = await times(LIMIT + 3, () =>
    buyer.send(comments.postLiveCommentRoute, {id: live.id, text: 'Đẹp'}),
  );
  expect(tally(replies)).toEqual({ok: LIMIT, too_many_comments: 3});
  await market.advance(MINUTE);
  await commented(buyer, live);

  await seller.call(endLiveRoute, {id: live.id});
  expect(await refusalOf(buyer, live)).toMatchObject({code: 'live_ended'});
  expect(await refusalOf(buyer, await planned(seller, []))).toMatchObject({
    code: 'live_not_started',
  });
});

test('the seller hides a comment, and bans its author', async () => {
  const {seller, buyer, rival, live} = await openStream();
  const viewer = await joined(buyer, live);
  const [kept, first, second] = [
    await commented(buyer, live),
    await commented(rival, live),
    await commented(rival, live),
  ];
  await seller.call(comments.hideLiveCommentRoute, {id: first.id});
  await viewer.hears({type: 'live.hide', commentIds: [first.id]});
  await seller.call(comments.banLiveViewerRoute, {id: first.id});
  await viewer.hears({type: 'live.hide', commentIds: [second.id]});
  expect(await commentsFor(buyer, live)).toMatchObject([{id: kept.id}]);
  expect(await refusalOf(rival, live, 'chốt mã 2')).toMatchObject({code: 'banned_from_live'});
});

describe('comment to cart', () => {
  test("it adds to the author's cart once, orders nothing, and is undone once", async () => {
    const {seller, buyer, rival, vase, live} = await openStream();
    await commented(buyer, live, 'chốt mã 2');
    const sent = {id: live.id, text: 'chốt 2 cái mã 2 và mã 1 size L'};
    const key = randomUUID();
    const [{id, cart}] = await times(2, () =>
      buyer.call(comments.postLiveCommentRoute, sent, {key}),
    );
    expect(cart).toMatchObject([
      {kind: 'added', qty: 2},
      {kind: 'added', label: 'L'},
    ]);
    expect(await cartOf(buyer)).toEqual(['1 L', '3 Bình gốm']);
    expect((await commented(seller, live, 'chốt mã 2')).cart).toEqual([]);
    expect([
      await cartOf(rival),
      await buyer.everyItem(ordersRoute),
      await seller.stockOf(vase),
    ]).toEqual([[], [], 9]);

    await times(2, () => buyer.call(comments.undoLiveCommentRoute, {id}));
    expect(await cartOf(buyer)).toEqual(['1 Bình gốm']);
  });

  test('one that names no product means the one being shown, while that is pinned', async () => {
    const {seller, buyer, shirt, vase, live} = await openStream();
    const show = {id: live.id, shownProductId: vase.id};
    expect((await seller.call(editLiveRoute, show)).pins).toMatchObject([
      {number: 2, isShown: true},
      {number: 1, isShown: false},
    ]);
    await commented(buyer, live, 'chốt 2 cái');
    await commented(buyer, live, 'cái này bao nhiêu tiền');
    expect(await cartOf(buyer)).toEqual(['2 Bình gốm']);
    expect((await commentsFor(buyer, live)).at(-1).text).toMatch(/^Bình gốm có giá/);

    await seller.call(editLiveRoute, {id: live.id, pinnedProductIds: [shirt.id]});
    expect(await seller.refusal(editLiveRoute, show)).toMatchObject({status: 404});
    await seller.call(editLiveRoute, {id: live.id, pinnedProductIds: [shirt.id, vase.id]});
    expect((await commented(buyer, live, 'chốt 2 cái')).cart).toMatchObject([{kind: 'choose'}]);
  });

  test('it asks when unclear and says why it cannot, and the comment stands', async () => {
    const {buyer, shirt, vase, live} = await openStream();
    const outcomes = {
      'lấy 2 cái mã 1': {kind: 'choose', qty: 2, variantIds: shirt.variants.map(({id}) => id)},
      'chốt 2 cái': {kind: 'choose', productIds: [shirt.id, vase.id]},
      'chốt 4 cái mã 1 size L': {kind: 'refused', message: expect.stringContaining('3')},
      'chốt mã 7': {kind: 'refused', message: 'Buổi phát không ghim sản phẩm này'},
    };
    for (const [text, outcome] of Object.entries(outcomes)) {
      expect((await commented(buyer, live, text)).cart, text).toMatchObject([outcome]);
    }
    expect(await cartOf(buyer)).toEqual([]);
    expect((await commentsFor(buyer, live)).map(({text}) => text)).toEqual(Object.keys(outcomes));
  });
});

describe('auto-reply', async () => {
  const shared = await openStream();
  async function ask(text: string, person?, {live, seller} = shared) {
    const {id} = await commented(person ?? (await market.newcomer()), live, text);
    const all = await commentsFor(seller, live);
    return {...all.find(one => one.id === id), answer: all.find(({replyTo}) => replyTo?.id === id)};
  }

  test.for([
    ['Mã 2 giá bao nhiêu vậy xưởng?', /Bình gốm có giá 420\.000/],
    ['ma 1 con size L ko', /L còn 3/],
    ['bình gốm còn hàng không shop', /còn 9/],
    ['mã 1 có màu gì', /M còn 7/],
    ['xin giá', /Mã 1: .*Mã 2: 420\.000/],
    ['áo chất liệu gì vậy', /cotton/],
    ['mã 2 ship về Đà Nẵng bao nhiêu', /Đà Nẵng khoảng/],
    ['có được đổi trả không', /7 đến 14 ngày/],
    ['thanh toán khi nhận hàng được không', /tiền mặt/],
    ['đặt hàng như thế nào', /chốt mã 1/],
    ['how much is item 2?', /costs 420\.000/],
  ] as const)('“%s” gets a badged answer', async ([question, text]) => {
    expect(await ask(question)).toMatchObject({
      needsSeller: false,
      answer: {byAi: true, bySeller: true, text: expect.stringMatching(text)},
    });
  });

  test.for([
    'đơn của mình tới đâu rồi?',
    'Xưởng có nhận khắc tên lên bình không?',
    'nồi cơm điện giá bao nhiêu',
    'mã 9 giá bao nhiêu',
    'có trả góp không',
    'bình cao bao nhiêu cm',
    'bình đựng được bao nhiêu lít',
  ])('“%s” is left to the seller', async question => {
    expect(await ask(question)).toMatchObject({needsSeller: true, answer: undefined});
  });

  test('the seller hears of a question left to them, and a reply clears the mark', async () => {
    const studio = await joined(shared.seller, shared.live);
    const {id} = await ask('mai xưởng có mở cửa không?');
    await studio.hears({type: 'live.comment', id, needsSeller: true});
    studio.messages.length = 0;
    await shared.seller.call(comments.postLiveCommentRoute, {
      id: shared.live.id,
      text: 'Có ạ',
      replyToId: id,
    });
    await studio.hears({type: 'live.comment', id, needsSeller: false});
  });

  test("it tells nothing of the asker's membership or address", async () => {
    const [stream, member] = [await openStream(), await market.member()];
    expect((await ask('mã 2 giá bao nhiêu', member, stream)).answer.text).toContain(
      'Thành viên chỉ trả',
    );
    expect((await ask('mã 2 phí ship bao nhiêu', member, stream)).answer.text).toContain(
      'tùy nơi nhận',
    );
  });

  test('whoever asks what the room has just been told is answered alone', async () => {
    const {buyer, rival, live} = await openStream();
    const [first, second] = [await joined(buyer, live), await joined(rival, live)];
    await commented(buyer, live, 'mã 2 giá bao nhiêu');
    await commented(rival, live, 'bình này bn v shop');
    await second.hears({type: 'live.answer', byAi: true, text: expect.stringContaining('420.000')});
    await first.hears({text: 'bình này bn v shop'});
    expect(first.messages.filter(({byAi}) => byAi)).toHaveLength(1);
  });

  test('a repeated question is answered once, and chatter or a switch that is off never', async () => {
    const {seller, buyer, rival, vase, live} = await openStream();
    await Promise.all([
      commented(buyer, live, 'mã 2 còn hàng không?'),
      commented(rival, live, 'ma 2 con hang ko shop'),
    ]);
    await buyer.order(vase);
    await commented(rival, live, 'mã 2 còn hàng không?');
    await commented(rival, live, 'Chào xưởng');
    await seller.call(editLiveRoute, {id: live.id, aiReply: false});
    await commented(rival, live, 'mã 2 giá bao nhiêu?');
    expect(
      (await commentsFor(seller, live)).filter(one => one.byAi || one.needsSeller),
    ).toMatchObject([{byAi: true}]);
  });
});
