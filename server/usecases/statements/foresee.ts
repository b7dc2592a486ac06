import {formatVnd} from '../../../models/money';
import {isOverdue} from '../../../models/orderFlow';
import type {CheckoutStanding} from '../../records/statementViews';
import {type Finding, worded} from '../sheets/kind';

// prettier-ignore
const notes = {
  short: {vi: 'Còn thiếu {amount}', en: '{amount} is still missing'},
  excess: {vi: 'Đơn được thanh toán, và {amount} sẽ được hoàn lại', en: 'The order is paid, and {amount} is refunded'},
  twice: {vi: 'Đơn đã được thanh toán trước đó', en: 'The order was already paid'},
  late: {vi: 'Tiền tới sau khi đơn hết hạn hoặc đã hủy', en: 'It came after the order ran out of time or was cancelled'},
};

type Foreseen = Pick<Finding<'paid' | 'short' | 'excess' | 'refunded'>, 'outcome' | 'note'>;

/** What `settleCheckout` will make of this money. `standing` is moved on, for the rows that follow. */
export function foresee(standing: CheckoutStanding, amount: number, paidAt: string): Foreseen {
  if (standing.total === 0 || isOverdue(standing, new Date(paidAt))) {
    standing.total = 0;
    return {outcome: 'refunded', note: standing.wasPaid ? notes.twice : notes.late};
  }
  standing.received += amount;
  const missing = standing.total - standing.received;
  const values = {amount: formatVnd(Math.abs(missing))};
  if (missing > 0) {
    return {outcome: 'short', note: worded(notes.short, values)};
  }
  standing.total = 0;
  standing.wasPaid = true;
  return missing === 0
    ? {outcome: 'paid'}
    : {outcome: 'excess', note: worded(notes.excess, values)};
}
