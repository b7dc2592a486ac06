import {createHash} from 'node:crypto';
import {reportedText} from '../../../models/fields';
import type {SheetColumn} from '../../../models/operatorSheets';
import {Refusal} from '../../../models/refusals';
import {looksLikeDate} from './moments';
import {headingIn, keyOf, orNotASheet, ROWS_ABOVE_HEADER, sheetsOf} from './readTable';
import {type Cell, isFilled, type Sheet, type SheetRow} from './sheet';

const SAMPLES = 3;
const sampleSchema = reportedText(80);

export interface HeaderPlace {
  sheet: number;
  /** A header may take two rows, as where "Debit" and "Credit" stand under "Amount". */
  rows: number[];
}

export interface Header {
  place: HeaderPlace;
  columns: (SheetColumn & {index: number})[];
  /** The key of the column that each field seems to be. */
  guess: Record<string, string>;
}

/** The headings that each field goes by, the surest first. */
type Headings = Record<string, readonly string[]>;
type Known = Map<string, {field: string; rank: number}>;

/** The same for the same headings, in any order, case or accenting. */
export function signatureOf(columns: SheetColumn[]): string {
  const keys = columns.filter(({heading}) => heading !== '').map(({key}) => key);
  return createHash('sha256').update(keys.sort().join()).digest('hex');
}

function letterOf(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : letterOf(Math.floor(index / 26) - 1) + last;
}

function isWords({cells}: SheetRow): boolean {
  const filled = cells.filter(isFilled);
  return (
    filled.length > 1 && filled.every(cell => /\p{L}|^#$/u.test(`${cell}`) && !looksLikeDate(cell))
  );
}

/** Without its marks, `Nợ` would be the `No.` that numbers the rows. */
function nameOf(heading: string): string {
  const key = keyOf(heading);
  return key.length > 2 ? key : heading.normalize('NFC').toLowerCase().replace(/\P{L}/gu, '');
}

/** The halves of `Ngày giao dịch Transaction date`, where both name one field. */
function halvesOf(known: Known, part: string): string[] {
  const words = part.trim().split(/\s+/);
  return words.flatMap((_, at) => {
    const halves = [words.slice(0, at).join(' '), words.slice(at).join(' ')];
    const [one, other] = halves.map(half => known.get(nameOf(half)));
    return one && one.field === other?.field ? halves : [];
  });
}

/**
 * `Số tiền ghi có/Credit (VND)` is known by any of its parts, of which the last says most. A column
 * of dates is the date, though its heading may also name the voucher's number beside each.
 */
function meaningOf(
  known: Known,
  heading: Cell | undefined,
  holdsDates = false,
): ReturnType<Known['get']> {
  const whole = String(heading ?? '').slice(0, 200);
  const parts = whole.split(/[\n()/]/).reverse();
  const meanings = [whole, ...whole.split(/[\n()]/).reverse(), ...parts]
    .concat(parts.flatMap(part => halvesOf(known, part)))
    .flatMap(part => known.get(nameOf(part)) ?? []);
  const named = meanings.find(({field}) => holdsDates && field === 'date') ?? meanings[0];
  return meanings.filter(({field}) => field === named?.field).sort((a, b) => a.rank - b.rank)[0];
}

function headerOf(known: Known, sheet: number, rows: SheetRow[], body: SheetRow[]): Header {
  const width = Math.max(...rows.map(({cells}) => cells.length));
  const header: Header = {place: {sheet, rows: rows.map(({row}) => row)}, columns: [], guess: {}};
  const ranks = new Map<string, number>();
  const taken = new Set<string>();
  for (let index = 0; index < width; index++) {
    const written = rows.map(({cells}) => cells[index] ?? '').join('\n');
    const heading = sampleSchema.parse(headingIn(written));
    const key = keyOf(heading) + (keyOf(heading) && !taken.has(keyOf(heading)) ? '' : `#${index}`);
    const samples = body.map(({cells}) => cells[index]).filter(isFilled);
    taken.add(key);
    if (heading !== '' || samples.length > 0) {
      const shown = samples.slice(0, SAMPLES).map(cell => sampleSchema.parse(headingIn(cell)));
      header.columns.push({key, letter: letterOf(index), heading, samples: shown, index});
    }
    const meaning = meaningOf(known, written, samples.slice(0, SAMPLES).some(looksLikeDate));
    if (meaning && meaning.rank < (ranks.get(meaning.field) ?? Infinity)) {
      ranks.set(meaning.field, meaning.rank);
      header.guess[meaning.field] = key;
    }
  }
  return header;
}

async function topOf(sheet: Sheet): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  for await (const row of sheet) {
    if (rows.push(row) > ROWS_ABOVE_HEADER + SAMPLES) {
      break;
    }
  }
  return rows;
}

/**
 * The header of a table whose headings may be anyone's, under any letterhead: of the rows that hold
 * only words, the one with most headings that we know and then the widest.
 */
export async function findHeader(bytes: Buffer, headings: Headings): Promise<Header> {
  const known: Known = new Map(
    Object.entries(headings).flatMap(([field, names]) =>
      names.map((name, rank) => [nameOf(name), {field, rank}] as const),
    ),
  );
  const scoreOf = ({guess, columns}: Header): number =>
    Object.keys(guess).length * 1000 + columns.filter(({heading}) => heading !== '').length;
  let best: Header | undefined;

  for (const [sheet, reading] of (await sheetsOf(bytes)).entries()) {
    const top = await topOf(reading);
    for (const [at, row] of top.entries()) {
      if (!isWords(row)) {
        continue;
      }
      const next = top[at + 1];
      const knows = ({cells}: SheetRow): boolean => cells.some(cell => meaningOf(known, cell));
      const isTall =
        next?.row === row.row + 1 &&
        isWords(next) &&
        knows(next) &&
        knows(row) &&
        isUnder(next, row);
      const rows = isTall ? [row, next] : [row];
      const header = headerOf(known, sheet, rows, top.slice(at + rows.length));
      best = !best || scoreOf(header) > scoreOf(best) ? header : best;
    }
  }
  if (!best || best.columns.some(({heading}) => heading.includes('\ufffd'))) {
    throw best
      ? new Refusal('not_a_sheet', {field: 'file'})
      : orNotASheet(bytes, new Refusal('header_missing', {field: 'file'}));
  }
  return best;
}

/** A line of letterhead has fewer cells than the header below it, and a header's top row does not. */
function isUnder(lower: SheetRow, upper: SheetRow): boolean {
  return lower.cells.filter(isFilled).length <= upper.cells.filter(isFilled).length;
}
