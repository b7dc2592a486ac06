import PostalMime from 'postal-mime';
import {pino} from 'pino';
import {afterEach, describe, expect, test} from 'vitest';
import {
  confirmEmailRoute,
  editMeRoute,
  meRoute,
  removeEmailRoute,
  requestEmailCodeRoute,
} from '../../models/accounts';
import {
  notificationsRoute,
  readAllNotificationsRoute,
  readNotificationRoute,
  unreadRoute,
} from '../../models/notifications';
import {declineOrderRoute} from '../../models/orders';
import {MINUTE} from '../../models/time';
import {smtpMail} from '../../server/partners/mail';
import {notify} from '../../server/usecases/steps/announce';
import type {Person} from '../support/Client';
import {openMailServer} from '../support/mailServer';
import {openMarket} from '../support/market';
import {listenAs} from '../support/sockets';

const smtp = await openMailServer();
const market = await openMarket({
  log: pino({level: 'silent'}),
  surroundings: {mail: smtpMail(smtp.url, 'Tận Xưởng <hello@market.test>')},
});
const {context} = market.server;
const seller = await market.seller();
const product = await seller.list({title: 'Ấm trà men lam, '.repeat(12) + 'đủ bộ', stock: 100});
const noticeOf = (store: string) => ({kind: 'store_approved' as const, values: {store}, link: ''});

describe('the inbox', () => {
  test("lists news newest first in the reader's language, and a repeated event once", async () => {
    const buyer = await market.buyer();
    const order = await market.delivered(buyer, seller, product);
    await market.reportParcel(order, 'delivered');
    const {items} = await buyer.call(notificationsRoute, {}, {language: 'en'});
    expect(items.map(({kind}) => kind)).toEqual(['delivered', 'picked_up', 'accepted']);
    expect(items[0]).toMatchObject({
      title: 'Delivered',
      body: `Order ${order.code} · ${product.title.slice(0, 48)}…`,
      link: `orders/${order.id}`,
      read: false,
    });
    expect((await seller.call(notificationsRoute)).items[0]).toMatchObject({
      title: 'Giao thành công',
      link: `seller/orders/${order.id}`,
    });
  });

  test('only its owner marks a notification read', async () => {
    const [buyer, stranger] = [await market.buyer(), await market.newcomer()];
    await market.delivered(buyer, seller, product);
    const [{id}] = (await buyer.call(notificationsRoute)).items;
    expect((await stranger.refusal(readNotificationRoute, {id})).status).toBe(404);
    await stranger.call(readAllNotificationsRoute);
    expect(await buyer.call(unreadRoute)).toEqual({unread: 3});
    expect(await buyer.call(readNotificationRoute, {id})).toEqual({unread: 2});
    expect(await buyer.call(readNotificationRoute, {id})).toEqual({unread: 2});
    expect(await buyer.call(readAllNotificationsRoute)).toEqual({unread: 0});
  });

  test('120 of one moment each appear once across the pages, and the count stops at 100', async () => {
    const user = await market.newcomer();
    const names = Array.from({length: 120}, (_, at) => String(at));
    await context.transaction(tx =>
      Promise.all(names.map(name => notify(context, tx, user.id, noticeOf(name)))),
    );
    const items = await user.everyItem(notificationsRoute);
    expect(items.map(({body}) => body.split(' ')[0])).toEqual(names.toReversed());
    expect(await user.call(unreadRoute)).toEqual({unread: 100});
  });

  test('nobody hears of what was rolled back', async () => {
    const user = await market.newcomer();
    const line = await listenAs(user);
    const undone = context.transaction(async tx => {
      await notify(context, tx, user.id, noticeOf('Undone'));
      throw new Error('A later step failed');
    });
    await expect(undone).rejects.toThrow('A later step failed');
    await context.transaction(tx => notify(context, tx, user.id, noticeOf('Kept')));

    const {items} = await user.call(notificationsRoute);
    expect(items).toHaveLength(1);
    await line.hears({notification: items[0]});
    expect(line.messages.filter(({type}) => type === 'notification')).toHaveLength(1);
  });
});

describe('e-mail', () => {
  afterEach(() => {
    smtp.state.down = false;
  });

  async function takeLetters() {
    await market.server.runDueJobs();
    return Promise.all(
      smtp.letters
        .splice(0)
        .map(async ({to, source}) => ({...(await PostalMime.parse(source)), to})),
    );
  }

  async function askForCode(user: Person, email: string) {
    await user.call(requestEmailCodeRoute, {email});
    return (await takeLetters())[0].text.match(/\d{6}/)[0];
  }

  async function subscriber(email: string) {
    const buyer = await market.buyer();
    await buyer.call(confirmEmailRoute, {email, code: await askForCode(buyer, email)});
    return buyer;
  }

  test('only a confirmed address gets news, until it is removed', async () => {
    const buyer = await market.buyer();
    const email = 'one@market.test';
    const code = await askForCode(buyer, ' One@Market.test ');
    const order = await seller.accept(await buyer.order(product));
    expect(await takeLetters()).toEqual([]);

    await buyer.call(confirmEmailRoute, {email, code});
    await askForCode(buyer, 'unconfirmed@market.test');
    await market.reportParcel(order, 'picked_up');
    expect(await takeLetters()).toMatchObject([
      {
        to: [email],
        subject: 'Đã lấy hàng tại xưởng',
        text: expect.stringContaining(`tanxuong://orders/${order.id}`),
      },
    ]);

    await market.reportParcel(order, 'out_for_delivery');
    await buyer.call(removeEmailRoute);
    await market.reportParcel(order, 'delivered');
    expect(await takeLetters()).toEqual([]);
  });

  test('a code confirms only its own address, for its own user, for five minutes', async () => {
    const [user, other] = [await market.newcomer(), await market.newcomer()];
    const email = 'two@market.test';
    const code = await askForCode(user, email);
    const elsewhere = await user.refusal(confirmEmailRoute, {email: 'else@market.test', code});
    expect(elsewhere.code).toBe('wrong_code');
    expect((await other.refusal(confirmEmailRoute, {email, code})).code).toBe('code_expired');
    await market.advance(6 * MINUTE);
    expect((await user.refusal(confirmEmailRoute, {email, code})).code).toBe('code_expired');
    expect((await user.call(meRoute)).email).toBeNull();
  });

  test("a letter is in its reader's language, not that of whoever caused it", async () => {
    const buyer = await subscriber('three@market.test');
    await buyer.call(editMeRoute, {language: 'en'});
    const {code} = await seller.accept(await buyer.order(product));
    expect(await takeLetters()).toMatchObject([
      {subject: 'Accepted by the factory', text: expect.stringContaining(`Order ${code}`)},
    ]);
  });

  test("a seller's words stay text", async () => {
    const buyer = await subscriber('four@market.test');
    const {id} = await buyer.order(product);
    const words = '<b>Hết</b> {link} $&';
    await seller.call(declineOrderRoute, {id, reason: `${words}\r\n.\r\nBcc: else@market.test`});
    const [letter, ...others] = await takeLetters();
    expect(others).toEqual([]);
    expect(letter.to).toEqual(['four@market.test']);
    expect([letter.bcc, letter.html]).toEqual([undefined, undefined]);
    expect(letter.text).toContain(words);
    expect(letter.text).toContain('Bcc: else@market.test');
  });

  test.each([
    'a@market.test\r\nBcc: b@market.test',
    'a@market.test, b@market.test',
    'Name <a@market.test>',
    `${'a'.repeat(250)}@market.test`,
  ])('%j is not an address', async email => {
    const {fields} = await seller.refusal(requestEmailCodeRoute, {email});
    expect(fields).toHaveProperty('email');
    expect(await takeLetters()).toEqual([]);
  });

  test('while the mail server is down trade goes on, and afterwards each letter comes once', async () => {
    const buyer = await subscriber('five@market.test');
    smtp.state.down = true;
    await market.delivered(buyer, seller, product);
    expect([...(await takeLetters()), ...(await takeLetters())]).toEqual([]);

    smtp.state.down = false;
    const {items} = await buyer.call(notificationsRoute);
    const subjects = (await takeLetters()).map(({subject}) => subject);
    expect(subjects).toHaveLength(3);
    expect(subjects.sort()).toEqual(items.map(({title}) => title).sort());
    expect(await takeLetters()).toEqual([]);
  });

  test('a code that could not be sent says so, and can be asked for again at once', async () => {
    const user = await market.newcomer();
    smtp.state.down = true;
    const {status, body} = await user.send(requestEmailCodeRoute, {email: 'six@market.test'});
    expect([status, body.code]).toEqual([503, 'code_not_sent']);
    smtp.state.down = false;
    expect(await askForCode(user, 'six@market.test')).toHaveLength(6);
  });
});
