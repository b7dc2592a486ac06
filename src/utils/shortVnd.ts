import {formatVnd} from '../../models/money';

/** `219K` where that is exact, and otherwise the amount in full. A price is never rounded. */
export function shortVnd(amount: number): string {
  const thousands = amount / 1000;
  return Number.isInteger(thousands) && thousands > 0 && thousands < 1000
    ? `${thousands}K`
    : formatVnd(amount);
}
