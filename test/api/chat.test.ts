import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {askRoute, chatHistoryRoute, chatModeRoute} from '../../models/chat';
import {cancelOrderRoute} from '../../models/orders';
import {MINUTE} from '../../models/time';
import {authorsOf, messagesOf} from '../support/chats';
import {openMarket} from '../support/market';
import {takeDown} from '../support/outages';
import {collide, tally, times} from '../support/races';
import {listenAs} from '../support/sockets';

const LIMIT = 8;
const market = await openMarket({
  limits: {requestsPerMinute: 9999, codesPerHour: 99, reportsPerHour: 99, messagesPerMinute: LIMIT},
});
const product = await (await market.seller()).list({stock: 100});
const WHERE = 'Đơn của tôi đến đâu rồi?';

const endings = line =>
  line.messages.filter(({type}) => type === 'chat.done' || type === 'chat.refused');
const frame = (fields: object) => JSON.stringify({type: 'chat.send', ...fields});

const paths = {
  HTTP: (person, fields) => person.send(askRoute, fields),
  async 'the socket'(person, fields) {
    const line = await listenAs(person);
    line.socket.send(frame(fields));
    await expect.poll(() => endings(line), {interval: 10}).toHaveLength(1);
    const [{status = 200, answer, ...refusal}] = endings(line);
    return {status, body: answer ?? refusal};
  },
};

describe.for(Object.entries(paths))('over %s', ([, say]) => {
  test('a question and its answer are kept, and reach the user’s other devices', async () => {
    const buyer = await market.buyer();
    const order = await buyer.order(product);
    const tablet = await listenAs(buyer);
    const {body} = await say(buyer, {text: WHERE});
    expect(body).toMatchObject({
      text: expect.stringContaining(order.code),
      products: [],
      offerHandoff: false,
    });
    await tablet.hears({type: 'chat.message', threadId: body.threadId, text: body.text});
    expect(await buyer.call(chatHistoryRoute)).toMatchObject({
      thread: {
        id: body.threadId,
        userId: buyer.id,
        mode: 'bot',
        lastMessageAt: body.reply.createdAt,
      },
      items: [body.reply, body.question],
    });
  });

  test('empty and overlong messages are refused, and 2,000 characters are not', async () => {
    const user = await market.newcomer();
    for (const [text, problem] of [
      [undefined, 'Vui lòng điền mục này'],
      [' \n\u200b', 'Vui lòng điền mục này'],
      ['ệ'.repeat(2001), 'Tối đa 2.000 ký tự'],
      ['a\u0000b', 'Có ký tự không đọc được'],
    ]) {
      expect(await say(user, {text})).toMatchObject({status: 400, body: {fields: {text: problem}}});
    }
    expect(await user.call(chatHistoryRoute)).toEqual({items: [], nextCursor: null, thread: null});
    expect((await say(user, {text: 'ệ'.repeat(2000)})).status).toBe(200);
  });

  test('someone else’s thread or order, or an unknown product, is not found', async () => {
    const [owner, stranger] = [await market.buyer(), await market.newcomer()];
    const {threadId} = await owner.call(askRoute, {text: WHERE});
    const {id: orderId} = await owner.order(product);
    for (const named of [{threadId}, {orderId}, {productId: randomUUID()}]) {
      expect((await say(stranger, {text: WHERE, ...named})).status).toBe(404);
    }
    expect([await authorsOf(owner), await authorsOf(stranger)]).toEqual([
      ['user', 'assistant'],
      [],
    ]);
  });

  test.for([randomUUID(), undefined])(
    'a failing assistant is a 503, and retries keep the question once (%#)',
    async clientId => {
      const user = await market.newcomer();
      const ask = () => say(user, {clientId, text: WHERE});
      const restore = takeDown(market, 'ai');
      expect(tally([await ask(), await ask()])).toEqual({assistant_unavailable: 2});
      expect((await ask()).status).toBe(503);
      expect(await authorsOf(user)).toEqual(['user']);
      restore();
      expect((await ask()).status).toBe(200);
      expect(await authorsOf(user)).toEqual(['user', 'assistant']);
    },
  );

  test('a flood is refused for the rest of its minute, and a person can still be asked for', async () => {
    const user = await market.newcomer();
    const replies = await times(LIMIT + 3, at => say(user, {text: `Xin chào ${at}`}));
    expect(tally(replies)).toEqual({ok: LIMIT, too_many_messages: 3});
    expect(replies.find(({status}) => status === 429).body.message).toMatch(/sau \d+ giây/);
    await user.call(chatModeRoute, {mode: 'human'});
    await market.advance(MINUTE);
    expect((await say(user, {text: 'Có ai không?'})).status).toBe(200);
    const positions = (await messagesOf(user)).map(({position}) => position);
    expect(positions).toEqual(Array.from({length: 2 * LIMIT + 2}, (_, at) => at + 1));
  });
});

test('one message sent both ways at once is kept and answered once', async () => {
  const user = await market.newcomer();
  const message = {clientId: randomUUID(), text: WHERE};
  const calls = Object.values(paths).map(say => () => say(user, message));
  const [first, second] = await collide(market, 'chat_messages', calls);
  expect(first.body).toEqual(second.body);
  expect(await authorsOf(user)).toEqual(['user', 'assistant']);
});

test('a message whose socket dropped before the answer is not doubled by sending it again', async () => {
  const user = await market.newcomer();
  const message = {clientId: randomUUID(), text: WHERE};
  const line = await listenAs(user);
  line.socket.send(frame(message));
  line.socket.close();
  await expect.poll(() => authorsOf(user)).toEqual(['user', 'assistant']);
  const {body} = await paths['the socket'](user, message);
  expect(await messagesOf(user)).toEqual([body.question, body.reply]);
});

test('an idempotency key names a message too', async () => {
  const user = await market.newcomer();
  const ask = () => user.send(askRoute, {text: WHERE}, {key: 'one'});
  const restore = takeDown(market, 'ai');
  await ask();
  restore();
  await user.call(askRoute, {text: 'Xin chào'});
  expect((await ask()).body.question.position).toBe(1);
});

test('frames are answered in order, and a malformed one spoils nothing', async () => {
  const user = await market.newcomer();
  const line = await listenAs(user, 'en');
  const malformed = [
    '{',
    'null',
    '[]',
    '{"type":"chat.sent","text":"a"}',
    frame({text: 5}),
    new Uint8Array([255]),
  ];
  [frame({text: 'one'}), ...malformed, frame({text: 'two'}), frame({text: 'three'})].forEach(data =>
    line.socket.send(data),
  );
  await expect.poll(() => endings(line)).toHaveLength(malformed.length + 3);
  expect(endings(line).filter(({status}) => status === 400)).toHaveLength(malformed.length);
  await line.hears({message: 'This request could not be read'});
  expect(
    (await messagesOf(user)).map(({author, text}) => (author === 'user' ? text : author)),
  ).toEqual(['one', 'two', 'three'].flatMap(text => [text, 'assistant']));
});

test('history pages back without gaps while the thread grows', async () => {
  const user = await market.newcomer();
  await times(2, at => user.call(askRoute, {text: `Xin chào ${at}`}));
  const first = await user.call(chatHistoryRoute, {limit: 3});
  await user.call(askRoute, {text: WHERE});
  const second = await user.call(chatHistoryRoute, {limit: 3, cursor: first.nextCursor});
  expect([...first.items, ...second.items].map(({position}) => position)).toEqual([4, 3, 2, 1]);
  expect(second.nextCursor).toBeNull();
});

test('a subject carries over to a follow-up in the thread, and not to a fresh start', async () => {
  const user = await market.newcomer();
  const {threadId} = await user.call(askRoute, {productId: product.id, text: 'Còn hàng không?'});
  const text = 'Giá bao nhiêu?';
  expect((await user.call(askRoute, {threadId, text})).products).toMatchObject([{id: product.id}]);
  expect((await user.call(askRoute, {text})).products).toEqual([]);
});

test('an old card shows its order as it is now', async () => {
  const buyer = await market.buyer();
  const {id} = await buyer.order(product);
  const {reply} = await buyer.call(askRoute, {orderId: id, text: 'Tôi muốn hủy đơn này'});
  expect(reply).toMatchObject({confirmCancel: {orderId: id}, orders: [{id, actions: ['cancel']}]});
  await buyer.call(cancelOrderRoute, {id});
  expect((await messagesOf(buyer))[1].orders).toMatchObject([{status: 'cancelled', actions: []}]);
});
