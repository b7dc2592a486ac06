import type {z} from 'zod';
import {lineOfText, reportedText} from '../../../models/fields';
import type {FaultCode} from '../../../models/importFaults';
import {LONGEST_SKU} from '../../../models/imports';
import type {WordingValues} from '../../../models/language';
import {groupDigits, parseAmount} from '../../../models/money';
import {labelSchema, MOST_PICTURES, WEIGHT} from '../../../models/sellerProducts';
import type {Cell} from '../../documents/sheets/sheet';

const LONGEST_LINK = 2000;
// Bytes that were not UTF-8, or the mark that Excel's plain CSV leaves for a Vietnamese letter.
const DAMAGED = /\ufffd|\p{L}\?+\p{Ll}/u;
const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|DIV\/0)!)$/;
const excerptSchema = reportedText(60);

/** Why a cell gives no value. */
export class Unreadable {
  constructor(
    readonly code: FaultCode,
    readonly values: WordingValues = {},
  ) {}
}

export type Reader<Value> = (cell: Cell) => Value | Unreadable;

export function excerptOf(cell: Cell): string {
  return excerptSchema.parse(String(cell));
}

export function textIn(schema: z.ZodString, damaged: RegExp = DAMAGED): Reader<string> {
  return cell => {
    const typed = String(cell);
    const {data, error} = schema.safeParse(typed);
    const issue = error?.issues[0]?.code;
    if (issue === 'too_big') {
      return new Unreadable('tooLong', {limit: groupDigits(schema.maxLength ?? 0)});
    }
    if (data === undefined || damaged.test(data)) {
      return new Unreadable(issue === 'too_small' ? 'blank' : 'encoding');
    }
    return FORMULA_ERROR.test(data) ? new Unreadable('formula') : data;
  };
}

const codeText = textIn(lineOfText(1, LONGEST_SKU));

export const codeIn: Reader<string> = cell =>
  /^\d([.,]\d+)?e\+\d+$/i.test(String(cell)) ? new Unreadable('rounded') : codeText(cell);

export const labelIn = textIn(labelSchema);

/** `MÀU:Đỏ|SIZE:XS` is `Đỏ, XS`. */
export const attributesIn: Reader<string> = cell => {
  const values = String(cell)
    .split('|')
    .map(pair => pair.slice(pair.indexOf(':') + 1).trim());
  return labelIn(values.filter(Boolean).join(', '));
};

/**
 * Without what programs add: full-width digits, the apostrophe that marks text, and the padding of
 * `12.0000`. Three zeros stay, since `12.000` is twelve thousand.
 */
function figureIn(cell: Cell): string {
  return String(cell)
    .slice(0, 100)
    .replace(/[\uff01-\uff5e]/g, wide => wide.normalize('NFKC'))
    .replace(/^'/, '')
    .replace(/(?<=^\d+)[.,]0{4,}$|(?<=^0)[.,]000$/, '');
}

function within({least, most}: typeof WEIGHT, value: number): number | Unreadable {
  return value >= least && value <= most
    ? value
    : new Unreadable('range', {least: groupDigits(least), most: groupDigits(most)});
}

/** A workbook's own number is never read as text, where 150.125 would be 150,125. */
export function wholeIn(range: typeof WEIGHT, unclear: FaultCode): Reader<number> {
  return cell => {
    const value = typeof cell === 'number' ? cell : parseAmount(figureIn(cell));
    return value !== undefined && Number.isInteger(value)
      ? within(range, value)
      : new Unreadable(unclear);
  };
}

const wholeGrams = wholeIn(WEIGHT, 'weight');

export function weightIn(columnUnit: 'g' | 'kg'): Reader<number | undefined> {
  return cell => {
    const [, figure = '', unit = columnUnit] =
      /^([\d.,]+)(?:(kg|g)(?:am|ram|r)?)?$/.exec(figureIn(cell).toLowerCase().replace(/\s/g, '')) ??
      [];
    // KiotViet writes 0 for a weight that was never entered.
    if (/^0([.,]0+)?$/.test(figure)) {
      return undefined;
    }
    if (unit === 'g') {
      return wholeGrams(typeof cell === 'number' ? cell : figure);
    }
    // `1.500 kg` is a kilo and a half to some and a tonne and a half to others.
    return typeof cell === 'number' || /^(\d+([.,](\d\d?|\d{4,}))?|0[.,]\d{3})$/.test(figure)
      ? within(WEIGHT, Math.round(Number(figure.replace(',', '.')) * 1000))
      : new Unreadable('weight');
  };
}

/** A comma ends a link only where another begins, since some addresses hold commas. */
export const linksIn: Reader<string[]> = cell => {
  const links = String(cell)
    .split(/[,;|]?\s|[,;|](?=https?:|$)/i)
    .filter(Boolean)
    .slice(0, MOST_PICTURES);
  const wrong = links.find(
    link =>
      link.length > LONGEST_LINK || !/^https?:\/\/\P{C}+$/iu.test(link) || !URL.canParse(link),
  );
  return wrong ? new Unreadable('link', {value: excerptOf(wrong)}) : links;
};
