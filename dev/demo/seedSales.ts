import type {Order} from '../../models/orders';
import {DAY, HOUR} from '../../models/time';
import type {Context} from '../../server/usecases/context';
import {confirmReceipt} from '../../server/usecases/orders/confirmReceipt';
import {passDeadlines} from '../../server/usecases/orders/passDeadlines';
import {demoPhones} from '../contracts/demoPhones';
import {type Ago, ownerOf, userWith} from './stage';
import {addBankAccount, decline, order, payOutTo, report, shipped, transfer} from './trade';

const byBank = {paymentMethod: 'bank'} as const;

function remit(context: Context, parcel: Order, short = 0): Promise<void> {
  return report(context, parcel, {code: 'cod_remitted', amountVnd: parcel.total - short});
}

/** The pottery's last month, with its money at every stage. */
export async function seedSales(ago: Ago): Promise<void> {
  const buyer = await userWith(ago(0), demoPhones.buyer);
  const member = await userWith(ago(0), demoPhones.member);

  const paidOut = await shipped(ago, 29 * DAY, buyer, {'Bát canh': 6, 'Đĩa sứ': 2}, byBank);
  const pottery = await ownerOf(ago(0), paidOut.storeId);
  // No bank issues these numbers.
  for (const [at, user] of [pottery, buyer].entries()) {
    const account = {
      bankBin: '970436',
      number: `000000000${at + 1}`,
      holder: user.displayName || paidOut.storeName,
    };
    await addBankAccount(ago(26 * DAY), user, account);
  }
  await confirmReceipt(ago(25 * DAY), buyer, paidOut.id);

  const payable = await shipped(ago, 18 * DAY, buyer, {'Bộ nậm': 2});
  await passDeadlines(ago(15 * DAY));
  await payOutTo(ago(14 * DAY), pottery.id);
  await remit(ago(13 * DAY), payable);

  const remittedShort = await shipped(ago, 10 * DAY, member, {'Chậu đất nung': 8});
  await remit(ago(6 * DAY), remittedShort, 20_000);

  await passDeadlines(ago(4 * DAY));
  await shipped(ago, 4 * DAY + 22 * HOUR, buyer, {'Ấm trà': 2, 'Chén trà': 1}, byBank);

  const refundDue = await order(ago(2 * DAY), buyer, {'Bình gốm': 1}, byBank);
  await decline(ago(47 * HOUR), refundDue, 'Mẻ bình này bị rạn men, xưởng đang nung lại');
  await shipped(ago, 46 * HOUR, buyer, {'Chậu đất nung': 3, 'Đĩa sứ': 1});
  await transfer(ago(9 * HOUR), 275_000, 'chuyen tien mua am tra');
}
