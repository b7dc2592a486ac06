import {formatVnd, sumOf} from '../../../models/money';
import type {Transfer} from '../../../models/transfers';

export function totalsOf(transfers: Transfer[]): {count: number; total: string} {
  return {count: transfers.length, total: formatVnd(sumOf(transfers, ({amountVnd}) => amountVnd))};
}
