import {describe, expect, test} from 'vitest';
import {meRoute, requestCodeRoute} from '../../models/accounts';
import {
  bankAccountRoute,
  requestBankCodeRoute,
  saveBankAccountRoute,
} from '../../models/bankAccounts';
import {paymentMethodsRoute} from '../../models/checkout';
import {channels, optionalTopics} from '../../models/noticeTopics';
import {notificationsRoute} from '../../models/notifications';
import {preferencesRoute, preferPaymentRoute, switchNoticesRoute} from '../../models/preferences';
import {
  deleteAccountRoute,
  devicesRoute,
  signOutDeviceRoute,
  signOutOthersRoute,
} from '../../models/security';
import {HOUR} from '../../models/time';
import {Client, type Person} from '../support/Client';
import {placedDeal} from '../support/deals';
import {signInByCode} from '../support/identity';
import {addEmail} from '../support/lives';
import {openMarket} from '../support/market';
import {bankAccount, newPhone} from '../support/samples';
import {listenAs} from '../support/sockets';

const market = await openMarket();

describe('devices', () => {
  async function signInOn(...names: string[]) {
    const [phone, devices] = [newPhone(), []];
    for (const device of names) {
      devices.push(await signInByCode(market, {phone, device}));
    }
    return devices;
  }

  test('are listed with their first and last use, and each but the first is announced', async () => {
    const [phone] = await signInOn('Pixel', `iPad\u0000${'x'.repeat(100)}`);
    await market.advance(HOUR);
    const [own, tablet] = await phone.everyItem(devicesRoute);
    expect(tablet).toMatchObject({
      name: `iPad ${'x'.repeat(55)}`,
      current: false,
      seenAt: tablet.createdAt,
    });
    expect(own).toMatchObject({name: 'Pixel', current: true});
    expect(Date.parse(own.seenAt) - Date.parse(own.createdAt)).toBeGreaterThanOrEqual(HOUR);
    expect(await phone.everyItem(notificationsRoute)).toMatchObject([
      {kind: 'new_sign_in', body: expect.stringContaining('iPad'), link: 'security/devices'},
    ]);
  });

  test('one, and then all others, lose the API, the socket and their refresh token at once', async () => {
    const [kept, ...others] = await signInOn('kept', 'second', 'third');
    const lines = await Promise.all(others.map(device => listenAs(device)));
    const [, {id}] = await kept.everyItem(devicesRoute);
    await kept.call(signOutDeviceRoute, {id});
    expect(await lines[1].closed).toBe(4401);
    expect(await others[0].everyItem(devicesRoute)).toMatchObject([
      {name: 'second'},
      {name: 'kept'},
    ]);

    await kept.call(signOutOthersRoute);
    expect(await lines[0].closed).toBe(4401);
    for (const device of others) {
      expect((await new Client(market.url, device.accessToken).refusal(meRoute)).status).toBe(401);
      await expect(device.call(meRoute)).rejects.toThrow('POST /auth/refresh got 401');
    }
    expect(await kept.everyItem(devicesRoute)).toMatchObject([{name: 'kept'}]);
  });
});

describe('changing the bank account', () => {
  const next = {...bankAccount, number: '0099887766'};

  test('takes a code that was sent for that very account, once', async () => {
    const owner = await market.buyer();
    await owner.saveBankAccount();
    await market.guest.call(requestCodeRoute, {phone: owner.phone});
    const signInCode = await market.codeSentTo(owner.phone);
    const refusalOf = async (terms: object) =>
      (await owner.refusal(saveBankAccountRoute, {...next, ...terms})).code;
    expect(await refusalOf({})).toBe('code_needed');
    expect(await refusalOf({code: signInCode})).toBe('code_expired');

    await owner.call(requestBankCodeRoute, next);
    const code = await market.codeSentTo(owner.phone);
    expect(await refusalOf({code, number: '1199887766'})).toBe('wrong_code');
    expect(await refusalOf({code, bankBin: '970415'})).toBe('wrong_code');
    expect((await owner.refusal(deleteAccountRoute, {code})).code).toBe('wrong_code');
    expect((await owner.call(bankAccountRoute)).account.number).toBe(bankAccount.number);

    const saved = await owner.call(saveBankAccountRoute, {...next, code});
    expect(saved).toMatchObject({account: {number: next.number}, heldUntil: expect.any(String)});
    expect(await owner.call(saveBankAccountRoute, {...next, code})).toEqual(saved);
    expect(await refusalOf({...bankAccount, code})).toBe('code_expired');
  });

  test('takes a code for the first account too, which is then not held', async () => {
    const owner = await market.buyer();
    expect((await owner.refusal(saveBankAccountRoute, next)).code).toBe('code_needed');
    expect((await owner.call(bankAccountRoute)).account).toBeNull();
    expect(await owner.saveBankAccount(next)).toMatchObject({
      account: {number: next.number},
      heldUntil: null,
    });
  });
});

describe('preferences', () => {
  async function lettersTo({id}: Person) {
    await market.advance(0);
    return market.standIns.mail.letters.filter(({to}) => to.startsWith(id)).slice(0, -1);
  }

  test('the preferred payment method is listed first, for that user alone', async () => {
    const [person, other] = [await market.newcomer(), await market.newcomer()];
    await person.call(preferPaymentRoute, {paymentMethod: 'cod'});
    expect((await person.call(paymentMethodsRoute)).methods).toEqual(['cod', 'bank', 'ewallet']);
    expect((await other.call(paymentMethodsRoute)).methods).toEqual(['bank', 'ewallet', 'cod']);
  });

  test.for(channels)(
    'a topic that is off by %s still comes by the other channel',
    async channel => {
      const {buyer, seller, order} = await placedDeal(market);
      await addEmail(market, buyer, `${buyer.id}@mail.example`);
      await buyer.call(switchNoticesRoute, {topic: 'orders', channel, on: false});
      const line = await listenAs(buyer);
      const accepted = await seller.accept(order);
      expect(await lettersTo(buyer)).toHaveLength(channel === 'email' ? 0 : 1);

      await buyer.call(switchNoticesRoute, {topic: 'orders', channel, on: true});
      await buyer.call(switchNoticesRoute, {topic: 'sales', channel, on: false});
      await market.reportParcel(accepted, 'picked_up');
      await line.hears({notification: expect.objectContaining({kind: 'picked_up'})});
      expect(line.messages.flatMap(({notification}) => notification?.kind ?? [])).toEqual(
        channel === 'app' ? ['picked_up'] : ['accepted', 'picked_up'],
      );
      expect(await buyer.everyItem(notificationsRoute)).toMatchObject([
        {read: false},
        {read: channel === 'app'},
      ]);
      expect((await buyer.call(preferencesRoute)).muted).toEqual([{topic: 'sales', channel}]);
    },
  );

  test('security notices cannot be turned off', async () => {
    const person = await market.buyer();
    await addEmail(market, person, `${person.id}@mail.example`);
    for (const channel of channels) {
      const off = {channel, on: false};
      await Promise.all(
        optionalTopics.map(topic => person.call(switchNoticesRoute, {topic, ...off})),
      );
      expect((await person.refusal(switchNoticesRoute, {topic: 'security', ...off})).status).toBe(
        400,
      );
    }
    await signInByCode(market, {phone: person.phone});
    await person.saveBankAccount();
    await person.saveBankAccount({number: '0099887766'});
    expect(await person.everyItem(notificationsRoute)).toMatchObject(
      ['bank_account_changed', 'bank_account_added', 'new_sign_in'].map(kind => ({
        kind,
        read: false,
      })),
    );
    expect(await lettersTo(person)).toHaveLength(3);
  });
});
