import {Refusal} from '../../../models/refusals';
import {MOST_SHEET_ROWS, tooManyRows} from '../../../models/sheets';
import {fold} from '../../language/fold';
import {csvReadings, isText} from './readCsv';
import {type Cell, isFilled, type Sheet, type SheetRow} from './sheet';

export const ROWS_ABOVE_HEADER = 50;
const LONGEST_HEADING = 100;
// A workbook can repeat one long text in every row at no cost in size.
const MOST_CHARACTERS = 30_000_000;

export interface TableShape<Field extends string> {
  /** The headings that each column goes by. Messages use the first. */
  headings: Record<Field, readonly string[]>;
  required: readonly Field[];
}

export interface TableRow<Field extends string> {
  row: number;
  shownAt: number;
  /** Those that are not blank. */
  cells: Partial<Record<Field, Cell>>;
  /** A separator within a value, as in an unquoted `1,500`, has pushed its cells along. */
  shifted: boolean;
}

export interface Table<Field extends string> {
  /** The columns that were found, as the file spells them. */
  headings: Partial<Record<Field, string>>;
  headerShownAt: number;
  rows: TableRow<Field>[];
}

interface Column<Field> {
  field: Field;
  heading: string;
  index: number;
}

export function keyOf(heading: string): string {
  return fold(heading.slice(0, LONGEST_HEADING)).replaceAll(' ', '');
}

export function headingIn(cell: Cell | undefined): string {
  return String(cell ?? '')
    .slice(0, LONGEST_HEADING)
    .replace(/[\s\p{C}]+/gu, ' ');
}

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

/** A workbook's sheets, or each way to read a text. */
export async function sheetsOf(bytes: Buffer): Promise<Sheet[]> {
  return isWorkbook(bytes)
    ? (await import('./readWorkbook')).workbookSheets(bytes)
    : csvReadings(bytes);
}

/** `refusal`, unless the file is no sheet at all, as when a bank's `.xls` is a web page. */
export function orNotASheet(bytes: Buffer, refusal: Refusal): Refusal {
  const isMarkup = /^\s*<[!?a-z]/i.test(bytes.toString('utf8', 0, 100));
  return isWorkbook(bytes) || (isText(bytes) && !isMarkup)
    ? refusal
    : new Refusal('not_a_sheet', {field: 'file'});
}

function columnsIn<Field>({cells}: SheetRow, fields: Map<string, Field>): Column<Field>[] {
  return cells.flatMap((cell, index) => {
    const heading = headingIn(cell);
    const field = heading.includes('\ufffd') ? undefined : fields.get(keyOf(heading));
    return field ? {field, heading, index} : [];
  });
}

function headingsOf<Field extends string>(columns: Column<Field>[]): Table<Field>['headings'] {
  const headings: Table<Field>['headings'] = {};
  for (const {field, heading: second} of columns) {
    const first = headings[field];
    if (first) {
      throw new Refusal('columns_ambiguous', {values: {first, second}, field: 'file'});
    }
    headings[field] = second;
  }
  return headings;
}

export async function readBody<Field extends string>(
  rest: AsyncIterable<SheetRow>,
  header: SheetRow,
  columns: Column<Field>[],
  width: number,
): Promise<Table<Field>> {
  const table: Table<Field> = {
    headings: headingsOf(columns),
    headerShownAt: header.shownAt ?? header.row,
    rows: [],
  };
  let characters = 0;
  for await (const {row, shownAt = row, cells, broken} of rest) {
    if (broken) {
      throw new Refusal('quote_unclosed', {values: {row}, field: 'file'});
    }
    const filled = columns.filter(({index}) => isFilled(cells[index]));
    const wanted: TableRow<Field>['cells'] = {};
    for (const {field, index} of filled) {
      wanted[field] = cells[index];
      characters += String(cells[index]).length;
    }
    // A sheet laid out for printing has its header on every page.
    const isHeaderAgain = columns.every(({index}) => cells[index] === header.cells[index]);
    if (filled.length > 0 && !isHeaderAgain) {
      table.rows.push({
        row,
        shownAt,
        cells: wanted,
        shifted: cells.findLastIndex(isFilled) >= width,
      });
    }
    if (table.rows.length > MOST_SHEET_ROWS) {
      throw tooManyRows();
    }
    if (characters > MOST_CHARACTERS) {
      throw new Refusal('workbook_too_large', {field: 'file'});
    }
  }
  return table;
}

/**
 * The first table of a CSV or XLSX file that has the required columns, in any order, case or
 * accenting. Nothing of any other column is given.
 */
export async function readTable<Field extends string>(
  bytes: Buffer,
  {headings, required}: TableShape<Field>,
): Promise<Table<Field>> {
  const fields = new Map(
    (Object.keys(headings) as Field[]).flatMap(field =>
      headings[field].map(heading => [keyOf(heading), field] as const),
    ),
  );
  let fewestMissing = required;

  for (const sheet of await sheetsOf(bytes)) {
    let above = 0;
    for await (const header of sheet) {
      const columns = columnsIn(header, fields);
      const missing = required.filter(field => !columns.some(column => column.field === field));
      if (missing.length === 0) {
        const width = isWorkbook(bytes) ? Infinity : header.cells.length;
        return await readBody(sheet, header, columns, width);
      }
      fewestMissing = missing.length < fewestMissing.length ? missing : fewestMissing;
      if (++above > ROWS_ABOVE_HEADER) {
        break;
      }
    }
  }
  const columns = fewestMissing.map(field => `“${headings[field][0]}”`).join(', ');
  throw orNotASheet(bytes, new Refusal('columns_missing', {values: {columns}, field: 'file'}));
}
