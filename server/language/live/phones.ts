import {fold} from '../fold';

const HIDDEN = '•••••';
const PIECE = /(?:\p{N}\p{M}*)+|\p{L}[\p{L}\p{M}]*/gu;
const DATE = /^\d\d?[/-]\d\d?[/-]20\d\d(?!\d|[/-]\d)/;

/** Digits that Unicode does not take apart, in rows from 0 to 9. */
const ORNAMENTS = [...'⓿❶❷❸❹❺❻❼❽❾🄋➀➁➂➃➄➅➆➇➈🄌➊➋➌➍➎➏➐➑➒'];

/** How each digit from 0 to 9 is written with letters. */
const SPELLINGS = [
  'khong kh ko zero o',
  'mot one l i',
  'hai two',
  'ba three',
  'bon tu four',
  'nam lam five',
  'sau six',
  'bay seven',
  'tam eight',
  'chin nine',
].map(words => words.split(' '));

const SPELLED = new RegExp(
  SPELLINGS.flat()
    .sort((one, other) => other.length - one.length)
    .join('|'),
  'g',
);

interface Piece {
  start: number;
  end: number;
  /** Empty for an ordinary word. */
  digits: string;
}

interface Disguise {
  shape: RegExp;
  /** How many ordinary words may stand between two of its pieces. */
  gap: number;
  /** How its writing must begin. */
  opening?: RegExp;
}

/** The surest first, so that a quantity beside a number is not taken for a part of it. */
const DISGUISES: Disguise[] = [
  {shape: /^(0|(00)?840?)([35789]\d{8}|2\d{9})$/, gap: 0},
  {shape: /^0[35789]\d{8}$/, gap: 2, opening: /^0[35789]\d/},
  // From here on three zeros together mean a price.
  {shape: /^(?!.*000)(0|84)[35789]\d{8,9}$/, gap: 2},
  {shape: /^(?!.*000)[35789]\d{8}$/, gap: 0},
];

function digitsOf(written: string): string {
  const read = fold(written.replace(/^mười$/iu, '1').replace(/^lẻ$/iu, '0'))
    .replaceAll(' ', '')
    .replace(/\P{ASCII}/gu, sign =>
      ORNAMENTS.includes(sign) ? `${ORNAMENTS.indexOf(sign) % 10}` : sign,
    )
    .replace(SPELLED, word => `${SPELLINGS.findIndex(words => words.includes(word))}`);
  return /^\d+$/.test(read) ? read : '';
}

/** Where the number that starts with the first piece ends, if one does. */
function endOfNumber(pieces: Piece[], {shape, gap}: Disguise): number | undefined {
  let number = '';
  let skipped = 0;
  for (const {digits, end} of pieces) {
    number += digits;
    skipped = digits ? 0 : skipped + 1;
    if (!number || skipped > gap) {
      break;
    }
    if (shape.test(number)) {
      return end;
    }
  }
  return undefined;
}

function replaceNumbers(text: string, disguise: Disguise, mark: string): string {
  const pieces = Array.from(text.matchAll(PIECE), ({0: written, index}) => ({
    start: index,
    end: index + written.length,
    digits: digitsOf(written),
  }));
  let kept = '';
  let from = 0;
  pieces.forEach(({start}, at) => {
    const rest = text.slice(start);
    const mayOpen = start >= from && (disguise.opening?.test(rest) ?? !DATE.test(rest));
    const end = mayOpen && endOfNumber(pieces.slice(at), disguise);
    if (end) {
      kept += text.slice(from, start) + mark;
      from = end;
    }
  });
  return kept + text.slice(from);
}

/** Replaces phone numbers, also when spaced out, spelled, or written with look-alikes. */
export function hidePhones(text: string, mark = HIDDEN): string {
  return DISGUISES.reduce((left, disguise) => replaceNumbers(left, disguise, mark), text).replace(
    /\d{9,}/g,
    digits => (digits.endsWith('000') ? digits : mark),
  );
}
