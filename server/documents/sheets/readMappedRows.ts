import {found} from '../../../models/refusals';
import {fold} from '../../language/fold';
import type {Header} from './findHeader';
import {looksLikeDate} from './moments';
import {isWorkbook, readBody, sheetsOf, type TableRow} from './readTable';
import {isFilled, type Sheet, type SheetRow} from './sheet';

const SUM =
  /^(tong|cong (phat sinh|trang|doanh so)|cong$|so du|doanh so|(grand |sub ?)?total|\w+ balance)\b/;

/** Totals, balances, column numbers, signatures and small print. A row with a date is never one. */
function isRemark({cells}: SheetRow): boolean {
  const filled = cells.filter(isFilled);
  if (filled.some(looksLikeDate)) {
    return false;
  }
  const texts = filled.map(cell => fold(String(cell).slice(0, 100)));
  const isSentence = texts.length === 1 && /\p{L}{2} \p{L}|\p{L}{2} \d.* /u.test(texts.join());
  const numbersColumns = texts.length > 2 && texts.every((text, at) => text === `${at + 1}`);
  return (
    isSentence || numbersColumns || texts.some(text => SUM.test(text)) || !/\d/.test(texts.join())
  );
}

async function* withoutRemarks(rows: Sheet): Sheet {
  for await (const row of rows) {
    if (row.broken || !isRemark(row)) {
      yield row;
    }
  }
}

/** The rows under a header that `findHeader` found. `keys` gives each field's column. */
export async function readMappedRows(
  bytes: Buffer,
  {place, columns}: Pick<Header, 'place' | 'columns'>,
  keys: Record<string, string>,
): Promise<TableRow<string>[]> {
  const sheet = found((await sheetsOf(bytes))[place.sheet]);
  const mapped = Object.entries(keys).map(([field, key]) => ({
    ...found(columns.find(column => column.key === key)),
    field,
  }));
  for await (const header of sheet) {
    if (header.row === place.rows.at(-1)) {
      const width = isWorkbook(bytes) ? Infinity : header.cells.length;
      return (await readBody(withoutRemarks(sheet), header, mapped, width)).rows;
    }
  }
  return [];
}
