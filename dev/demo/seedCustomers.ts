import type {User} from '../../models/accounts';
import {found} from '../../models/refusals';
import {DAY, HOUR} from '../../models/time';
import {sql} from '../../server/platform/database';
import {provinces} from '../../server/records/places';
import type {Context} from '../../server/usecases/context';
import {passDeadlines} from '../../server/usecases/orders/passDeadlines';
import {pottery} from './factories/pottery';
import {addBuyer} from './seedBuyers';
import {type Ago, userWith} from './stage';
import {accept, order, report} from './trade';

const customers = [
  ['Quán trà Hiên Gió', '01'],
  ['Nhà hàng Bếp Củi', '79'],
  ['Tiệm cây Ban Công', '48'],
  ['Homestay Bến Nước', '46'],
  ['Cà phê Gác Nhỏ', '01'],
  ['Quán cơm Niêu Đất', '92'],
  ['Tiệm quà Phố Cũ', '01'],
  ['Quán chè Đầu Ngõ', '31'],
  ['Tiệm hoa Sớm Mai', '48'],
  ['Bếp chay Lá Sen', '46'],
] as const;

const goods = ['Bát canh', 'Chậu đất nung', 'Đĩa sứ', 'Bát canh', 'Chén trà'] as const;
const ORDERS = 44;
const DELIVERY = 60 * HOUR;

function phoneOf(number: number): string {
  return `+8490000007${number}`;
}

export function demoCustomer(context: Context, number: number): Promise<User> {
  return userWith(context, phoneOf(number));
}

/** Paid by bank, so that no carrier is left owing cash on it. */
export async function sellTo(
  ago: Ago,
  age: number,
  buyer: User,
  wanted: Record<string, number>,
): Promise<void> {
  const placed = await order(ago(age), buyer, wanted, {paymentMethod: 'bank'});
  const accepted = await accept(ago(age - HOUR), placed);
  if (age > DELIVERY) {
    await report(ago(age - DELIVERY), accepted, {code: 'delivered'});
  } else if (age > DAY) {
    await report(ago(age - DAY), accepted, {code: 'picked_up'});
  }
}

/** Two months of the pottery's trade with small shops, growing towards today. */
export async function seedCustomers(ago: Ago): Promise<void> {
  for (const [number, [name, provinceCode]] of customers.entries()) {
    const [wardCode] = found(provinces.get(provinceCode)).wards.keys();
    const home = {provinceCode, wardCode: found(wardCode), line: `Số ${number + 1}`};
    await addBuyer(ago(60 * DAY), phoneOf(number), name, home);
  }
  for (let left = ORDERS - 1; left >= 0; left--) {
    const age = Math.round(2 + 21 * left + left ** 2 / 4) * HOUR;
    const buyer = await demoCustomer(ago(age), left < customers.length ? left : left % 6);
    const title = found(goods[left % goods.length]);
    await sellTo(ago, age, buyer, {[title]: 2 + ((left * 7) % 4)});
  }
  await passDeadlines(ago(15 * DAY));
  // An owner who was trading all along would have read these.
  await ago(0).database.run(sql`
    UPDATE notifications SET read = true
    WHERE user_id = (SELECT id FROM users WHERE phone = ${pottery.phone})`);
}
