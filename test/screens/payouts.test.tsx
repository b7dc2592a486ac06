import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {v4} from 'uuid';
import {
  bankAccountRoute,
  banksRoute,
  type MyBankAccount,
  requestBankCodeRoute,
  saveBankAccountRoute,
} from '../../models/bankAccounts';
import {balanceRoute, type Earning, earningsRoute, payoutsRoute} from '../../models/earnings';
import type {Store} from '../../models/stores';
import type {Transfer} from '../../models/transfers';
import {createServer, fillIn, press, renderApp} from './support';
import {addSeller} from './support/handlers/stores';
import {page} from './support/tables';

const moment = '2027-01-16T03:42:00.000Z';
const bank = {bin: '970436', shortName: 'Vietcombank', name: 'Ngân hàng Ngoại thương'};
const account = {
  bankBin: bank.bin,
  bankName: bank.shortName,
  number: '0071001234567',
  holder: 'LO LAM',
};
const earning: Earning = {
  id: v4(),
  code: 'TX-48213',
  total: 468_000,
  shippingFee: 30_000,
  refundedVnd: 219_000,
  feeVnd: 0,
  amountVnd: 219_000,
  status: 'held',
  heldFor: 'return_window',
  heldUntil: moment,
  paidAt: null,
  createdAt: '2027-01-03T02:00:00.000Z',
};
const payout: Transfer = {
  id: v4(),
  reason: 'earnings',
  amountVnd: 320_000,
  status: 'due',
  waitingFor: 'suspension',
  createdAt: moment,
  paidAt: null,
};

async function open(link: string, saved: MyBankAccount['account'], store?: Partial<Store>) {
  const server = createServer();
  const mine: MyBankAccount = {account: saved, heldUntil: null};
  server.on(banksRoute, ({query}) => page([bank], query));
  server.on(bankAccountRoute, () => mine);
  server.on(requestBankCodeRoute, () => ({expiresInSeconds: 300, resendInSeconds: 30}));
  server.on(saveBankAccountRoute, ({body}) =>
    Object.assign(mine, {account: {...account, number: body.number}, heldUntil: saved && moment}),
  );
  server.on(balanceRoute, () => ({
    heldVnd: 219_000,
    payableVnd: 320_000,
    paidVnd: 0,
    feeVnd: 0 as const,
  }));
  server.on(earningsRoute, ({query}) => page([earning], query));
  server.on(payoutsRoute, ({query}) => page([payout], query));
  await renderApp(server, {user: addSeller(server, store).user, link});
  return server;
}

test('an order shows how its amount comes about, and until when it is held', async () => {
  await open('payouts', account);
  expect(await screen.findByRole('button', {name: /TX-48213/})).toHaveTextContent(
    /hết hạn đổi trả: 10:42 · 16\/01\/2027.*468\.000.*-30\.000.*-219\.000.*Phí sàn0\s₫Xưởng nhận219\.000/,
  );
  expect(screen.root).toHaveTextContent(/Đang giữ219\.000\s₫.*Sắp nhận320\.000\s₫.*Đã nhận0\s₫/);
});

test('a suspended store is told why its transfer waits', async () => {
  await open('payouts', account, {status: 'suspended', verifiedAt: moment});
  await press('Các lần chuyển', 'radio');
  expect(await screen.findByText('Chờ gian hàng được mở lại')).toBeOnTheScreen();
  expect(screen.getByText('Tiền đang bị tạm giữ')).toBeOnTheScreen();
});

test('a missing account is asked for, and a wrong number never reaches the server', async () => {
  const server = await open('payouts', null);
  await press(/Thêm tài khoản ngân hàng/);
  await press('Ngân hàng: Chọn…');
  await press('Vietcombank', 'radio');
  await fillIn('Số tài khoản', '12');
  await fillIn('Chủ tài khoản', 'LO LAM');
  await press('Lưu tài khoản');
  expect(screen.getByRole('alert')).toHaveTextContent(/Số tài khoản/);
  expect(server.callsTo(saveBankAccountRoute)).toEqual([]);
  await fillIn('Số tài khoản', '0071 0012 34567');
  await press('Lưu tài khoản');
  await fillIn('Mã xác nhận', '123456');
  expect(await screen.findByText('Vietcombank •••• 4567')).toBeOnTheScreen();
});

test('changing the account takes a code, and shows when the hold ends', async () => {
  const server = await open('profile', account);
  await press(/Tài khoản ngân hàng/);
  await press('Đổi tài khoản');
  expect(screen.getByText(/giữ lại 24 giờ/)).toBeOnTheScreen();
  await fillIn('Số tài khoản', '0071009999999');
  await press('Lưu tài khoản');
  await press('Đóng');
  expect(screen.getByLabelText('Số tài khoản')).toHaveDisplayValue('0071009999999');
  await press('Lưu tài khoản');
  expect(server.callsTo(requestBankCodeRoute)).toHaveLength(1);
  expect(server.callsTo(saveBankAccountRoute)).toEqual([]);
  await fillIn('Mã xác nhận', '123456');
  await press(/Tài khoản ngân hàng/);
  expect(await screen.findByText('Tiền tạm giữ đến 10:42 · 16/01/2027')).toBeOnTheScreen();
});
