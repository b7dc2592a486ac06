import {expect, test} from 'vitest';
import {withConnection} from '../../dev/server/postgres';
import {askRoute, chatModeRoute, chatSeenRoute} from '../../models/chat';
import {notificationsRoute} from '../../models/notifications';
import {auditLogRoute} from '../../models/operator';
import * as inbox from '../../models/operatorChats';
import {queuesRoute} from '../../models/operatorMoney';
import {MINUTE} from '../../models/time';
import {authorsOf, handedOff} from '../support/chats';
import {openMarket} from '../support/market';
import {collide} from '../support/races';
import {listenAs} from '../support/sockets';

const market = await openMarket();
const {operator} = market;
const product = await (await market.seller()).list({stock: 100});
const WHERE = 'Đơn của tôi đến đâu rồi?';

const answer = (id: string, text = 'Chào bạn') =>
  operator.send(inbox.answerHandoffRoute, {id, text});
const waiting = async () => (await operator.call(queuesRoute)).chats;

test('a person answers while the assistant is quiet, then hands back, and both are logged', async () => {
  const buyer = await market.buyer();
  const [phone, desk] = [await listenAs(buyer), await listenAs(operator)];
  const {id} = await handedOff(buyer, WHERE);
  await desk.hears({type: 'chat.inbox'});
  const [thread] = (await operator.call(inbox.handoffsRoute)).items;
  expect(thread).toMatchObject({id, phone: buyer.phone, preview: WHERE});
  expect(await waiting()).toBe(1);

  await answer(id, 'Mình kiểm tra ngay');
  await phone.hears({type: 'chat.message', author: 'operator', text: 'Mình kiểm tra ngay'});
  expect(JSON.stringify(phone.messages)).not.toContain(operator.id);
  expect(await waiting()).toBe(0);
  const thanks = await buyer.call(askRoute, {text: 'Cảm ơn'});
  expect(thanks).toMatchObject({text: '', reply: null});
  expect(await waiting()).toBe(1);

  await operator.call(inbox.handBackRoute, {id, position: thanks.question.position});
  await buyer.call(askRoute, {text: WHERE});
  expect((await authorsOf(buyer)).join()).toBe('system,user,operator,user,system,user,assistant');
  expect(await waiting()).toBe(0);
  expect((await operator.call(auditLogRoute, {limit: 2})).items).toMatchObject([
    {action: 'chat_handed_back', subject: thread.code, operatorPhone: operator.phone},
    {action: 'chat_joined', subject: thread.code},
  ]);
});

test('the longest wait comes first, and writing again does not lose a place', async () => {
  const [early, late] = [await market.newcomer(), await market.newcomer()];
  const ids = [(await handedOff(early)).id, (await handedOff(late)).id];
  await handedOff(early, 'Có ai không?');
  expect((await operator.call(inbox.handoffsRoute)).items.map(({id}) => id)).toEqual(ids);
});

test.for([[['human']], [['human', 'bot']]])(
  'an answer being worked out is dropped if the mode meanwhile goes %j',
  async ([modes]) => {
    const buyer = await market.buyer();
    const {reply} = await withConnection(market.databaseUrl, async gate => {
      await gate.query('BEGIN; LOCK TABLE orders');
      const asking = buyer.call(askRoute, {text: WHERE});
      await expect.poll(() => authorsOf(buyer)).toEqual(['user']);
      for (const mode of modes) {
        await buyer.call(chatModeRoute, {mode});
      }
      await gate.query('COMMIT');
      return asking;
    });
    expect(reply).toBeNull();
    expect(await authorsOf(buyer)).not.toContain('assistant');
  },
);

test('a thread is not handed back over a message that the operator has not seen', async () => {
  const user = await market.newcomer();
  const seen = await handedOff(user);
  const [, handing] = await collide(market, 'chat_messages', [
    () => user.send(askRoute, {text: 'À, còn một việc nữa'}),
    () => operator.send(inbox.handBackRoute, seen),
  ]);
  expect(handing.body.code).toBe('chat_moved_on');
});

test('an operator cannot answer a user who has just gone back to the assistant', async () => {
  const user = await market.newcomer();
  const {id} = await handedOff(user);
  const [, late] = await collide(market, 'chat_messages', [
    () => user.send(chatModeRoute, {mode: 'bot'}),
    () => answer(id),
  ]);
  expect(late.body.code).toBe('handoff_ended');
});

test('operators read a thread only once asked, and only up to the handoff’s end', async () => {
  const user = await market.newcomer();
  const {threadId: id} = await user.call(askRoute, {text: WHERE});
  for (const route of [inbox.handoffHistoryRoute, inbox.handoffOrdersRoute]) {
    expect(await operator.refusal(route, {id})).toMatchObject({status: 404});
  }
  expect((await answer(id)).status).toBe(404);

  await operator.call(inbox.handBackRoute, await handedOff(user, 'Giúp mình với'));
  await user.call(askRoute, {text: 'Chuyện riêng'});
  const {items, thread} = await operator.call(inbox.handoffHistoryRoute, {id});
  expect(items.map(({position}) => position)).toEqual([5, 4, 3, 2, 1]);
  expect(thread.preview).toBe('Giúp mình với');
});

test('a thread opens its own user’s orders and nobody else’s', async () => {
  const buyer = await market.buyer();
  const [own, other] = [await buyer.order(product), await (await market.buyer()).order(product)];
  const {id} = await handedOff(buyer);
  expect((await operator.call(inbox.handoffOrdersRoute, {id})).items).toMatchObject([{id: own.id}]);
  expect((await operator.send(inbox.handoffOrderRoute, {id, orderId: other.id})).status).toBe(404);
});

test('only replies that stay unseen are notified, once for a run of them', async () => {
  const user = await market.newcomer();
  const {id, position} = await handedOff(user);
  async function notices() {
    await market.advance(MINUTE);
    return (await user.call(notificationsRoute)).items.map(({kind, link}) => [kind, link]);
  }
  await answer(id);
  await user.call(chatSeenRoute, {position: position + 1});
  expect(await notices()).toEqual([]);

  await answer(id);
  await user.call(chatSeenRoute, {position: position + 1});
  expect(await notices()).toEqual([['chat_answered', 'support']]);
  await answer(id);
  expect(await notices()).toHaveLength(1);
});
