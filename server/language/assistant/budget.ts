import {parseAmount} from '../../../models/money';
import {PRICE} from '../../../models/sellerProducts';
import {fold} from '../fold';

export interface Budget {
  minPrice?: number;
  maxPrice?: number;
}

const NUMBER = String.raw`(?<![\p{L}\d.,])\d{1,10}(?:[.,]\d{1,3}){0,3}`;
const MILLIONS = 'triệu|trieu|tr|củ|million|mil';
const THOUSANDS = 'k|nghìn|nghin|ngàn|ngan|thousand';
const HUNDREDS = String.raw`(?:trăm|tram)(?: (?:${THOUSANDS}))?`;
const DONG = 'đồng|dong|vnđ|vnd|đ|d|₫';
const HALF = ' (?:rưỡi|ruoi)';
const END = String.raw`(?![\p{L}\d])`;
const WITH_UNIT = String.raw`${NUMBER} ?(?:${HUNDREDS}|(?:${MILLIONS})(?:\d{1,3}| \d(?=\s*$))?|${THOUSANDS})(?:${HALF})?`;
const IN_FULL = String.raw`(?<![\p{L}\d.,]|tx[ -])[1-9](?:\d{1,6}|\d{0,2}(?:[.,]\d{3})+[.,]|\d{1,2}[.,])000(?! ?mah)(?: ?(?:${DONG}))?`;
const AMOUNT = `(?:${WITH_UNIT}|${IN_FULL})${END}`;

export const MONEY = new RegExp(AMOUNT, 'giu');
const RANGE = new RegExp(
  `(${AMOUNT}|${NUMBER}) ?(?:-|–|~|đến|den|tới|toi|to|and) ?(${AMOUNT})|(${AMOUNT}) (${AMOUNT})`,
  'iu',
);

const AT_MOST =
  /\b(duoi|khong qua|ko qua|toi da|(re|it|thap|nho) hon|under|below|(less|cheaper) than|up to|max)$/;
const AT_LEAST = /\b(tren|hon|tu|it nhat|toi thieu|over|above|more than|from|at least)$/;
const ABOUT = /\b(tam|khoang|co|chung|quanh|around|about)( gia)?$/;
const BEFORE_AMOUNT = /\b(tam|tu|co)( gia)? ,/gi;
const LEEWAY = 0.2;

const SPOKEN_DIGITS = 'một hai ba bốn năm sáu bảy tám chín mười'.split(' ');
const BARE_DIGITS = SPOKEN_DIGITS.map(fold);
const SPOKEN = new RegExp(
  String.raw`(?:${SPOKEN_DIGITS.join('|')})(?= (?:trăm|triệu))|\b(?:${BARE_DIGITS.join('|')})(?= (?:tram|trieu)\b)`,
  'giu',
);

function withDigits(text: string): string {
  return text
    .replace(SPOKEN, word => `${BARE_DIGITS.indexOf(fold(word)) + 1}`)
    .replace(/n[ửu]a (?:tri[ệe]u|củ(?!\p{L}))|half a million/giu, '500k')
    .replace(/(?<!\d ?)(?=(?:tr[ăa]m|tri[ệe]u) (?:rưỡi|ruoi))/giu, '1 ');
}

function amountOf(typed: string): number | undefined {
  const text = typed.toLowerCase();
  const hundreds = /^(\d) ?tr[ăa]m/.exec(text);
  const half = new RegExp(HALF).test(text) ? '5' : '';
  const amount = parseAmount(
    hundreds
      ? `${hundreds[1]}${half || 0}0k`
      : text
          .replace(new RegExp(HALF), half)
          .replace(/củ|million|mil/, 'tr')
          .replace('thousand', 'k'),
  );
  return amount && Math.min(amount, PRICE.most);
}

/** In "200 đến 300k" and "800 đến 1tr2" the first number has no unit of its own. */
function rangeOf(from: string, to: string): Budget {
  const high = amountOf(to) ?? 0;
  const readings = /^\d{1,3}([.,]\d)?$/.test(from) ? [`${from}tr`, `${from}k`] : [from];
  const amounts = readings.map(reading => amountOf(reading) ?? 0);
  const low = amounts.find(amount => amount <= high) ?? amounts.at(-1) ?? 0;
  return {minPrice: Math.min(low, high), maxPrice: Math.max(low, high)};
}

function boundOf(amount: number, before: string, after: string): Budget {
  if (AT_MOST.test(before) || /^(tro|do) (xuong|lai)|^or less/.test(after)) {
    return {maxPrice: amount};
  }
  if (AT_LEAST.test(before) || /^(tro|do) len|^or more/.test(after)) {
    return {minPrice: amount};
  }
  return ABOUT.test(before)
    ? {minPrice: Math.round(amount * (1 - LEEWAY)), maxPrice: Math.round(amount * (1 + LEEWAY))}
    : {maxPrice: amount};
}

/** The budget that a message names, and the message without its amounts. */
export function readBudget(message: string): {budget?: Budget; rest: string} {
  const text = withDigits(message);
  const [range, ...ends] = RANGE.exec(text) ?? [];
  if (range) {
    const [from = '', to = ''] = ends.filter(Boolean);
    return {budget: rangeOf(from, to), rest: text.replace(range, ',').replace(BEFORE_AMOUNT, ',')};
  }
  const bounds = Array.from(text.matchAll(MONEY)).flatMap(({0: typed, index}) => {
    const amount = amountOf(typed);
    const before = text
      .slice(0, index)
      .replace(/<=?\s*$/, ' under')
      .replace(/>=?\s*$/, ' over');
    return amount ? boundOf(amount, fold(before), fold(text.slice(index + typed.length))) : [];
  });
  return {
    budget: bounds.length > 0 ? Object.assign({}, ...bounds) : undefined,
    rest: text.replace(MONEY, ',').replace(BEFORE_AMOUNT, ','),
  };
}
