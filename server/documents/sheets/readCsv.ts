import {isUtf8} from 'node:buffer';
import {setImmediate as breathe} from 'node:timers/promises';
import Papa from 'papaparse';
import {tooManyRows} from '../../../models/sheets';
import {isFilled, MOST_COLUMNS, type Sheet} from './sheet';

const SEPARATORS = [',', ';', '\t', '|'];
// Also the longest that a row may be.
const PIECE = 64 * 1024;
// Excel's last row. It saves formatted rows even when they are blank.
const MOST_LINES = 2 ** 20 + 1;

function recordsIn(piece: string, delimiter: string): Papa.ParseStepResult<string[]>[] {
  const records: Papa.ParseStepResult<string[]>[] = [];
  Papa.parse<string[]>(piece, {delimiter, newline: '\n', step: record => records.push(record)});
  return records;
}

async function* rowsOf(text: string, separator: string): Sheet {
  let shownAt = text.startsWith('sep=') ? 0 : 1;
  for (let at = 0, row = 1; at < text.length;) {
    const piece = text.slice(at, at + PIECE);
    const isLast = at + PIECE >= text.length;
    const whole = recordsIn(piece, separator).slice(0, isLast ? undefined : -1);
    if (whole.length === 0) {
      return yield {row, cells: [], broken: true};
    }
    let start = 0;
    for (const {data, errors, meta} of whole) {
      const cells = data.slice(0, MOST_COLUMNS).map(cell => cell.trim());
      if (cells.some(isFilled)) {
        yield {row, shownAt, cells, broken: errors.length > 0};
      }
      row += piece.slice(start, meta.cursor).split('\n').length - 1;
      shownAt++;
      start = meta.cursor;
    }
    if (row > MOST_LINES) {
      throw tooManyRows();
    }
    at = isLast ? text.length : at + start;
    await breathe();
  }
}

/** Excel's "Unicode Text" is UTF-16, which its byte-order mark tells. */
function encodingOf(bytes: Buffer): string {
  return {fffe: 'utf-16le', feff: 'utf-16be'}[bytes.toString('hex', 0, 2)] ?? 'utf-8';
}

export function isText(bytes: Buffer): boolean {
  return encodingOf(bytes) !== 'utf-8' || (isUtf8(bytes) && !bytes.includes(0));
}

/** The text as each separator would split it. Bytes that are no letter become U+FFFD. */
export function csvReadings(bytes: Buffer): Sheet[] {
  const text = new TextDecoder(encodingOf(bytes))
    .decode(bytes)
    .replaceAll('\ufeff', '')
    .replace(/\r\r?\n|\r/g, '\n');
  return SEPARATORS.map(separator => rowsOf(text, separator));
}
