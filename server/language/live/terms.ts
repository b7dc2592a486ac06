import {isIn} from '../assistant/names';
import type {Word} from '../words';
import {type Goods, isInLabels, type IsPair, isPairIn, labelsOf, wordingOf} from './goods';
import * as known from './vocabulary';

/** A bare number above this is more likely a size, a weight or a price. */
const LARGEST_BARE_QTY = 20;
const SMALLEST_PRICE = 1000;

export type Term =
  | {kind: 'closing' | 'buying' | 'askingFor' | 'and' | 'filler' | 'aside' | 'unknown'}
  | {kind: 'code' | 'qty'; value: number; inPairs?: boolean}
  /** An `option` is said to be one, as in "size L". A `name` is any other word of the goods. */
  | {kind: 'option' | 'name'; word: Word};

/** A term, and the words that it is made of. */
export type Spoken = Term & {words: Word[]};
type Reading = [term: Term, length: number];

interface Catalogue {
  pins: Goods[];
  isNamed(word: Word): boolean;
  isOption(word: Word): boolean;
  /** The 6 of "bộ 6" is no quantity. */
  startsLabel: IsPair;
}

export function has(terms: Term[], ...kinds: Term['kind'][]): boolean {
  return terms.some(({kind}) => kinds.includes(kind));
}

export function valueIn(terms: Term[], kind: 'code' | 'qty'): number | undefined {
  return terms.flatMap(term => (term.kind === kind ? term.value : []))[0];
}

export function wordsIn(terms: Term[], kind?: 'option'): Word[] {
  return terms.flatMap(term =>
    'word' in term && term.kind === (kind ?? term.kind) ? term.word : [],
  );
}

export function upTo(terms: Term[], kind: Term['kind']): Term[] {
  const at = terms.findIndex(term => term.kind === kind);
  return at < 0 ? terms : terms.slice(0, at);
}

function isOfGoods(term: Term): boolean {
  return 'value' in term || 'word' in term;
}

function readNumber(
  words: Word[],
  at: number,
  catalogue: Catalogue,
  before: Term[],
): Reading | undefined {
  const number = known.numberAt(words, at);
  const word = words[at];
  if (!number || !word) {
    return undefined;
  }
  const {value, length} = number;
  const next = words[at + length];
  const isBefore = (phrases: Word[][]): boolean => known.lengthAt(words, at + length, phrases) > 0;
  const qty: Reading = [{kind: 'qty', value, inPairs: isBefore(known.PAIR)}, length];
  const option: Reading = [{kind: 'option', word}, 1];

  if (!/^\d/.test(word.text)) {
    // "Ba", "nam" and "sau" are other words too, so they count only where a quantity belongs.
    const followsVerb = ['closing', 'buying', 'code'].includes(before.at(-1)?.kind ?? '');
    const isInName = catalogue.isOption(word) || (next && [word, next].every(catalogue.isNamed));
    const standsAlone = followsVerb && !isInName && !['nam', 'sau'].includes(word.text);
    return isBefore(known.UNITS) || standsAlone ? qty : undefined;
  }
  if (
    isBefore(known.MEASURES) ||
    (next?.glued && /^x+l$/.test(next.text)) ||
    catalogue.startsLabel(words, at - 1)
  ) {
    return option;
  }
  if (isBefore(known.UNITS)) {
    return qty;
  }
  if (isBefore(known.MONEY) || value >= SMALLEST_PRICE) {
    return [{kind: 'filler'}, isBefore(known.MONEY) ? 2 : 1];
  }
  if (before.at(-1)?.kind === 'and' && before.at(-2)?.kind === 'code') {
    return [{kind: 'code', value}, 1];
  }
  return value > LARGEST_BARE_QTY ? option : qty;
}

/** "Mã 2", "x3" and "size L": a word that says what the next one is. */
function readPair(words: Word[], at: number, {pins, isOption}: Catalogue): Reading | undefined {
  const counting = known.lengthAt(words, at, known.COUNTING);
  const isShortCode = words[at]?.text === 'm' && !words[at]?.glued && words[at + 1]?.glued;
  const lead = counting || (isShortCode ? 1 : known.lengthAt(words, at, known.NUMBERING));
  const number = lead ? known.numberAt(words, at + lead) : undefined;
  const word = words[at + (lead || 1)];
  if (number && word) {
    const {value, length} = number;
    const isSize =
      !counting &&
      isOption(word) &&
      value > LARGEST_BARE_QTY &&
      !pins.some(pin => pin.number === value);
    return [
      isSize ? {kind: 'option', word} : {kind: counting ? 'qty' : 'code', value},
      lead + length,
    ];
  }
  const isChosen =
    word &&
    known.lengthAt(words, at, known.CHOOSING) &&
    (isOption(word) || word.text === 'm' || !known.lengthAt(words, at + 1, known.FILLERS));
  return isChosen ? [{kind: 'option', word}, 2] : undefined;
}

function readPhrase(words: Word[], at: number, before: Term[]): Reading | undefined {
  const hasGoods = before.some(isOfGoods);
  const phrases = [
    ['closing', known.CLOSING],
    ['buying', known.BUYING],
    ['and', hasGoods ? known.JOINING : []],
    ['askingFor', known.ASKING_FOR],
    ['aside', hasGoods ? known.ASIDES : []],
    ['filler', [...known.FILLERS, ...known.JOINING, ...known.NUMBERING, ...known.CHOOSING]],
  ] satisfies [Term['kind'], Word[][]][];
  return phrases
    .map(([kind, list]): Reading => [{kind}, known.lengthAt(words, at, list)])
    .find(([, length]) => length > 0);
}

/** "M" and "do" are fillers, except straight after goods that come in size M or in red. */
function readBareOption(word: Word, {isOption}: Catalogue, last?: Term): Reading | undefined {
  const isMeant =
    last &&
    (isOfGoods(last) || last.kind === 'and') &&
    isOption(word) &&
    !known.lengthAt([word], 0, known.PLAIN_UNITS);
  return isMeant ? [{kind: 'name', word}, 1] : undefined;
}

/** "5 ký" as "5 kg", if a label has it so. */
function measuredAsLabelled(words: Word[], {startsLabel}: Catalogue): Word[] {
  return words.map((word, at) => {
    const same = known.SAME_MEASURES.find(spellings => known.lengthAt(words, at, spellings));
    return same?.flat().find(other => startsLabel(words.with(at, other), at - 1)) ?? word;
  });
}

/** What each word of a clause is, given the pinned goods. */
export function termsOf(written: Word[], pins: Goods[]): Spoken[] {
  const catalogue = {
    pins,
    isNamed: isIn(pins.flatMap(wordingOf).join(' ')),
    isOption: isInLabels(pins),
    startsLabel: isPairIn(labelsOf(pins)),
  };
  const words = measuredAsLabelled(written, catalogue);
  const readWord = (word: Word, at: number): Term =>
    catalogue.isNamed(word)
      ? {kind: 'name', word}
      : {kind: known.lengthAt(words, at, known.UNITS) ? 'filler' : 'unknown'};

  const terms: Spoken[] = [];
  let next = 0;
  words.forEach((word, at) => {
    if (at === next) {
      const [term, length] = readPair(words, at, catalogue) ??
        readNumber(words, at, catalogue, terms) ??
        readBareOption(word, catalogue, terms.at(-1)) ??
        readPhrase(words, at, terms) ?? [readWord(word, at), 1];
      next += length;
      terms.push({...term, words: words.slice(at, next)});
    }
  });
  return terms;
}
