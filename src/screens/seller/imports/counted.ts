import {groupDigits} from '../../../../models/money';

/** For a text whose plural follows `count`, and which shows it as `total`. */
export function counted(count: number): {count: number; total: string} {
  return {count, total: groupDigits(count)};
}
