import {groupDigits} from './money';
import {Refusal} from './refusals';

export const LARGEST_SHEET_MB = 20;
export const MOST_SHEET_ROWS = 50_000;

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export function tooManyRows(): Refusal {
  const values = {limit: groupDigits(MOST_SHEET_ROWS)};
  return new Refusal('too_many_rows', {values, field: 'file'});
}
