import {saveStaffedHoursRoute} from '../../models/operatorBank';
import {formatDate, HOUR, later} from '../../models/time';
import type {Market} from './market';
import {csvOf, type Rows} from './sheets';

export interface Transfer {
  at: Date;
  /** Below zero for money out. */
  amount: number;
  memo: string;
  number?: string;
}

export function staffAllHours({operator}: Pick<Market, 'operator'>) {
  return operator.call(saveStaffedHoursRoute, {week: Array(7).fill({from: '00:00', to: '24:00'})});
}

/** `09:41:05`, in Vietnam. */
export const clockOf = (at: Date) =>
  later(at, 7 * HOUR)
    .toISOString()
    .slice(11, 19);

export function statementRows(transfers: Transfer[]): Rows {
  return [
    ['Ngày giao dịch', 'Số tham chiếu', 'Ghi nợ', 'Ghi có', 'Nội dung'],
    ...transfers.map(({at, amount, memo, number = ''}) => [
      `${formatDate(at)} ${clockOf(at)}`,
      number,
      amount < 0 ? -amount : null,
      amount > 0 ? amount : null,
      memo,
    ]),
  ];
}

export const statementOf = (transfers: Transfer[]) => csvOf(statementRows(transfers));
