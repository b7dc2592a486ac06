import {expect, jest, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {buyMembershipRoute, checkPlanChoiceRoute, plansRoute} from '../../models/memberships';
import {addDays, vietnamDay} from '../../models/time';
import type {Purchase} from '../../src/device/billing';
import {addUser, createServer, fillIn, press, renderApp, wait} from './support';
import {yearly} from './support/handlers/memberships';
import {saveSignIn} from './support/saveSignIn';

const JOIN = /^Mua thẻ · 360\.000/;
const PAY = /^Thanh toán 360\.000/;
const inAYear = () => addDays(vietnamDay(new Date()), 365);

/** `answer` is what the app hears once the user has been billed. */
function billingThat(answer = async (purchase: Purchase) => purchase) {
  const queue = new Set<Purchase>();
  return {
    queue,
    buy: jest.fn((plan: string, userId: string) => {
      const purchase = {plan, userId, receipt: `${userId} ${Math.random()}`};
      queue.add(purchase);
      return answer(purchase);
    }),
    unfinished: async () => [...queue],
    async finish(purchase: Purchase) {
      queue.delete(purchase);
    },
  };
}

async function openSheet(billing?: ReturnType<typeof billingThat>) {
  const server = createServer();
  const user = addUser(server);
  const friend = addUser(server, {referralCode: 'BAN234'});
  const app = await renderApp(server, {user, link: 'home'});
  app.phone.billing = billing;
  await app.reopen('membership?code=ban234');
  await press(JOIN);
  return {server, user, friend, app};
}

test('a purchase interrupted after billing is completed at the next start, for its own user', async () => {
  const billing = billingThat(() => new Promise(() => {}));
  const {server, user, friend, app} = await openSheet(billing);
  await press(PAY);
  expect([billing.queue.size, user.memberUntil]).toEqual([1, null]);

  await saveSignIn(app.phone, server.issueTokens(friend));
  await app.reopen('home');
  expect(server.callsTo(buyMembershipRoute)).toEqual([]);

  await saveSignIn(app.phone, server.issueTokens(user));
  await app.reopen('home');
  await screen.findByText('Thẻ thành viên của bạn đã sẵn sàng');
  expect(server.callsTo(buyMembershipRoute)).toMatchObject([{body: {referralCode: 'BAN234'}}]);
  expect([billing.queue.size, user.memberUntil]).toEqual([0, inAYear()]);
});

test('after billing, no retry bills again, even once the card has come by itself', async () => {
  const billing = billingThat();
  const {server, user, app} = await openSheet(billing);
  server.fail(buyMembershipRoute);
  await press(PAY);
  await screen.findByText(/sẽ không bị trừ thêm/);

  server.heal(buyMembershipRoute);
  await app.setOnline(false);
  await app.setOnline(true);
  expect(user.memberUntil).toBe(inAYear());
  await press('Kích hoạt thẻ');
  await screen.findByRole('button', {name: /^Gia hạn/});
  expect([billing.buy.mock.calls.length, user.memberUntil]).toEqual([1, inAYear()]);
});

test('a code that goes bad after billing does not cost the membership', async () => {
  const {user, friend} = await openSheet(
    billingThat(async purchase => {
      friend.referralCode = 'KHAC22';
      return purchase;
    }),
  );
  await press(PAY);
  await wait();
  expect(user.memberUntil).toBe(inAYear());
});

test('nobody is billed with a wrong code or at a price that they did not see', async () => {
  const billing = billingThat();
  const {server} = await openSheet(billing);
  await fillIn('Mã giới thiệu (nếu có)', 'k7m 2qd');
  await press(PAY);
  await screen.findByText('Không thể dùng mã của chính bạn');

  await fillIn('Mã giới thiệu (nếu có)', '');
  server.on(checkPlanChoiceRoute, () => ({...yearly, priceVnd: 400_000}));
  await press(PAY);
  await screen.findByText(/^Giá vừa thay đổi/);
  expect(billing.buy).not.toHaveBeenCalled();
});

test('backing out of billing says so and keeps the code', async () => {
  const billing = billingThat();
  billing.buy.mockResolvedValue(null);
  await openSheet(billing);
  await press(PAY);
  await screen.findByText('Bạn đã hủy thanh toán và chưa bị trừ tiền.');
  expect(screen.getByDisplayValue('BAN234')).toBeTruthy();
});

test('a build with no billing says what to transfer, or that nothing is sold', async () => {
  const {server, app} = await openSheet();
  await press('Xem cách chuyển khoản');
  await screen.findByText('0011223344');
  await press(/TV 0912000001 GT BAN234/);
  expect(app.phone.clipboard.copy).toHaveBeenCalledWith('TV 0912000001 GT BAN234');

  server.on(plansRoute, () => ({
    items: [yearly],
    nextCursor: null,
    referralsOn: true,
    channels: ['billing'],
    dealCount: 0,
  }));
  await app.reopen('membership');
  await screen.findByText('Thẻ thành viên đang tạm ngừng bán.');
  expect(screen.queryByRole('button', {name: JOIN})).toBeNull();
});
