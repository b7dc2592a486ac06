import type {AwaitedTransfer} from '../../../models/operatorBank';
import {DAY, later, notAfter, startOfVietnamDay} from '../../../models/time';
import {markPaymentsStated} from '../../records/payments';
import type {CheckoutStanding} from '../../records/statementViews';
import {type Plan, worded} from '../sheets/kind';
import type {StatementLine} from './readStatement';

const MOST_NAMED = 10;

const willCancel = {
  vi: 'Tệp này không có tiền của {count} đơn đã hết giờ trả, nên khi áp dụng sẽ hủy: {codes}. Hãy chắc rằng đây là sao kê đầy đủ của tài khoản nhận tiền.',
  en: 'Applying cancels the overdue orders that this file does not pay ({count}): {codes}. Make sure that it is the whole statement of the account that buyers pay.',
};

export interface WaitingOrders {
  /** The orders that a transfer with no reference may be for. They go on waiting. */
  holdFor(line: StatementLine): string[];
  /** Gives up those that the file shows to be unpaid. `standings` are as its rows leave them. */
  close(lines: StatementLine[], standings: Map<string, CheckoutStanding>): Omit<Plan, 'findings'>;
}

export function waitingOrders(awaited: AwaitedTransfer[], now: Date): WaitingOrders {
  const held = new Set(awaited.filter(({mayBePaid}) => mayBePaid).map(({id}) => id));
  return {
    holdFor({amount, at}) {
      const alike = awaited.filter(
        ({dueVnd, createdAt}) => dueVnd === amount && new Date(at) > later(createdAt, -DAY),
      );
      alike.forEach(({id}) => held.add(id));
      return alike.map(({orderCodes}) => orderCodes);
    },

    close(lines, standings) {
      const [first, last] = [lines[0], lines.at(-1)];
      // A file with no money in may have been filtered to leave it out.
      if (!first || !last || !lines.some(({amount}) => amount > 0)) {
        return {};
      }
      // Banks export whole days, and only the last row proves how far a file reaches.
      const from = startOfVietnamDay(new Date(first.at));
      const until = new Date(notAfter(last.at, now));
      const unpaid = awaited
        .filter(
          ({createdAt, deadline}) => new Date(createdAt) >= from && new Date(deadline) < until,
        )
        .filter(({id}) => !held.has(id) && standings.get(id)?.total !== 0)
        .flatMap(({orderCodes}) => orderCodes.split(', '));
      const codes =
        unpaid.slice(0, MOST_NAMED).join(', ') + (unpaid.length > MOST_NAMED ? '…' : '');
      return {
        warning: codes ? worded(willCancel, {count: unpaid.length, codes}) : undefined,
        finish: tx => markPaymentsStated(tx, from, until, [...held]),
      };
    },
  };
}
