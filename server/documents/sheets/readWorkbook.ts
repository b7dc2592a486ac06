import {posix} from 'node:path';
import {Refusal} from '../../../models/refusals';
import {DAY} from '../../../models/time';
import {type Cell, isFilled, MOST_COLUMNS, type Sheet, type SheetRow} from './sheet';
import {type Listener, openParts, type Parts} from './workbookParts';

const MOST_ITEMS = 2_000_000;
const BUILT_IN_DATES = /^(1[4-9]|2[0-2]|4[5-7])$/;

interface Book {
  texts: string[];
  /** By a cell's style. */
  isDate: boolean[];
  dayZero: number;
}

function add<Item>(list: Item[], item: Item): void {
  if (list.push(item) > MOST_ITEMS) {
    throw new Refusal('workbook_too_large', {field: 'file'});
  }
}

function unescaped(text: string): string {
  return text
    .replace(/_x([0-9A-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .trim();
}

async function readTexts(parts: Parts, name: string): Promise<string[]> {
  const texts: string[] = [];
  let text = '';
  await parts.read(name, {
    // `rPh` holds a hint on pronunciation.
    text: (piece, tag, parent) => (text += tag === 't' && parent !== 'rPh' ? piece : ''),
    close(tag) {
      if (tag === 'si') {
        add(texts, unescaped(text));
        text = '';
      }
    },
  });
  return texts;
}

async function readDateStyles(parts: Parts, name: string): Promise<boolean[]> {
  const dateFormats = new Set<string>();
  const isDate: boolean[] = [];
  await parts.read(name, {
    open(tag, {numFmtId = '', formatCode = ''}, parent) {
      const withoutLiterals = formatCode.slice(0, 255).replace(/"[^"]*"|\[[^\]]*]|[\\_*]./g, '');
      if (parent === 'numFmts' && /[dmy]/i.test(withoutLiterals)) {
        dateFormats.add(numFmtId);
      } else if (tag === 'xf' && parent === 'cellXfs') {
        add(isDate, BUILT_IN_DATES.test(numFmtId) || dateFormats.has(numFmtId));
      }
    },
  });
  return isDate;
}

function valueOf(book: Book, text: string, type = 'n', style = '0'): Cell | undefined {
  const number = text === '' ? NaN : Number(text);
  if (type === 's') {
    return book.texts[number];
  }
  if (type !== 'n' || !Number.isFinite(number)) {
    return unescaped(text);
  }
  if (book.isDate[Number(style)]) {
    return new Date(book.dayZero + Math.round(number * DAY))
      .toJSON()
      ?.replace('T00:00:00.000Z', '');
  }
  // Excel shows 15 digits, and so hides the error in a result such as 165000.00000000003.
  return Number.isInteger(number) ? number : Number(number.toPrecision(15));
}

/** `C7` is in column 2. */
function columnOf(address: string): number {
  const letters = /^[A-Z]{0,3}/.exec(address)?.[0] ?? '';
  return [...letters].reduce((column, letter) => column * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

async function* rowsOf(parts: Parts, name: string, book: Book): Sheet {
  const ready: SheetRow[] = [];
  let current: SheetRow = {row: 0, cells: []};
  let cell: {column: number; text: string; type?: string; style?: string} = {column: -1, text: ''};
  const listener: Listener = {
    open(tag, {r: address, t: type, s: style}) {
      if (tag === 'row') {
        current = {
          row: /^\d{1,7}$/.test(address ?? '') ? Number(address) : current.row + 1,
          cells: [],
        };
        cell.column = -1;
      } else if (tag === 'c') {
        cell = {column: address ? columnOf(address) : cell.column + 1, text: '', type, style};
      }
    },
    text(piece, tag, parent) {
      cell.text += tag === 'v' || (tag === 't' && parent !== 'rPh') ? piece : '';
    },
    close(tag) {
      if (tag === 'c' && cell.column < MOST_COLUMNS) {
        current.cells[cell.column] = valueOf(book, cell.text, cell.type, cell.style);
      } else if (tag === 'row' && current.cells.some(isFilled)) {
        ready.push(current);
      }
    },
  };
  const pieces = parts.walk(name, listener);
  while (!(await pieces.next()).done) {
    yield* ready.splice(0);
  }
}

/** The sheets of an XLSX file that are not hidden, in the order of their tabs. */
export async function workbookSheets(bytes: Buffer): Promise<Sheet[]> {
  const parts = await openParts(bytes);
  const names = new Map<string | undefined, string>();
  await parts.read('xl/_rels/workbook.xml.rels', {
    open(_, {Id, Type = '', Target = ''}) {
      const name = posix.resolve('/xl', Target).slice(1);
      names.set(Id, name).set(posix.basename(Type), name);
    },
  });

  const sheets = new Set<string>();
  let dayZero = Date.UTC(1899, 11, 30);
  await parts.read('xl/workbook.xml', {
    open(tag, {state = 'visible', date1904, ...rest}) {
      if (tag === 'sheet' && state === 'visible') {
        const id = Object.entries(rest).find(([name]) => name.endsWith(':id'))?.[1];
        sheets.add(names.get(id) ?? '');
      } else if (date1904 === '1' || date1904 === 'true') {
        dayZero = Date.UTC(1904, 0, 1);
      }
    },
  });
  if (sheets.size === 0) {
    throw new Refusal('not_a_sheet', {field: 'file'});
  }
  const book = {
    texts: await readTexts(parts, names.get('sharedStrings') ?? ''),
    isDate: await readDateStyles(parts, names.get('styles') ?? ''),
    dayZero,
  };
  return [...sheets].map(name => rowsOf(parts, name, book));
}
