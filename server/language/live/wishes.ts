import {isIn} from '../assistant/names';
import {phrasesOf, type Word, wordsOf} from '../words';
import {type Clause, clausesOf} from './clauses';
import {bestNamed, type Goods, isInLabels, variantsNamed, wordingOf} from './goods';
import {type Term, termsOf} from './terms';
import {CLOSING, lengthAt} from './vocabulary';

/** One thing that a comment asks to buy. */
export interface Wish<Pin extends Goods> {
  /** Those that it may mean. None if it gives a number that is not pinned. */
  pins: Pin[];
  variants: Pin['variants'][number][];
  qty: number;
  /** There is one variant, and no doubt that it is the one. */
  isClear: boolean;
}

const MOST_WISHES = 10;
const RESOLUTE = [...CLOSING, ...phrasesOf('lấy thêm,mua thêm,đặt thêm,nay lấy,giờ lấy')];

function has(terms: Term[], ...kinds: Term['kind'][]): boolean {
  return terms.some(({kind}) => kinds.includes(kind));
}

function valueIn(terms: Term[], kind: 'code' | 'qty'): number | undefined {
  return terms.flatMap(term => (term.kind === kind ? term.value : []))[0];
}

function wordsIn(terms: Term[], kind?: 'option'): Word[] {
  return terms.flatMap(term =>
    'word' in term && term.kind === (kind ?? term.kind) ? term.word : [],
  );
}

function upTo(terms: Term[], kind: Term['kind']): Term[] {
  const at = terms.findIndex(term => term.kind === kind);
  return at < 0 ? terms : terms.slice(0, at);
}

/** Beside a question or a memory, only a resolute clause buys: "mua 2 cái, có giảm không" does not. */
function buyingClauses(clauses: Clause[]): Clause[] {
  const plain = clauses.filter(({mood}) => mood === 'plain');
  if (clauses.some(({mood}) => mood === 'refusing')) {
    return [];
  }
  const isResolute = plain.some(({words}) => words.some((_, at) => lengthAt(words, at, RESOLUTE)));
  return isResolute || plain.length === clauses.length ? plain : [];
}

/** Chatter before the verb says nothing of the goods, and nor does an address after them. */
function tellingTerms(all: Term[]): Term[] {
  const verb = all.findIndex(term => has([term], 'closing', 'buying', 'askingFor'));
  const isChatter = ({kind}: Term, at: number): boolean =>
    at < verb && (kind === 'unknown' || kind === 'aside');
  return upTo(
    all.filter((term, at) => term.kind !== 'filler' && !isChatter(term, at)),
    'aside',
  );
}

function meansToBuy(terms: Term[]): boolean {
  const isUnderstood = !has(terms, 'unknown');
  if (has(terms, 'closing', 'buying')) {
    return isUnderstood || has(terms, 'qty', 'code', 'option');
  }
  return (
    isUnderstood &&
    (has(terms, 'askingFor')
      ? has(terms, 'qty', 'code')
      : has(terms, 'code') && has(terms, 'qty', 'option'))
  );
}

/** In "chốt 2 cái nồi", an unknown word may well be the goods. In "2 cái cho mẹ" it is not. */
function isDoubtful(terms: Term[]): boolean {
  return (
    !(has(terms, 'closing') && has(terms, 'code')) &&
    terms.some(({kind}, at) => kind === 'unknown' && !has(terms.slice(1, at), 'askingFor'))
  );
}

/** Parts "mã 1 2 cái, mã 3" and "1 đen 1 trắng" into their items. */
function itemsOf(terms: Term[], pins: Goods[]): Term[][] {
  const isOption = isInLabels(pins);
  const items: Term[][] = [];
  terms.forEach((term, at) => {
    const item = items.at(-1) ?? [];
    const isWord = 'word' in term;
    const repeats = 'value' in term && has(item, term.kind);
    const isJoined =
      terms[at - 1]?.kind === 'and' && ('value' in term || (isWord && !isOption(term.word)));
    // In "size M 2 cái size L 1 cái" each quantity comes after its goods.
    const leadsNextQty =
      isWord &&
      has(item, 'qty') &&
      wordsIn(upTo(item, 'qty')).length > 0 &&
      has(upTo(terms.slice(at), 'code'), 'qty');
    if (items.length === 0 || repeats || isJoined || leadsNextQty) {
      items.push([term]);
    } else {
      item.push(term);
    }
  });
  return items;
}

function pinsOf<Pin extends Goods>(item: Term[], pins: Pin[], before: Pin[] = []): Pin[] {
  const code = valueIn(item, 'code');
  if (code !== undefined) {
    return pins.filter(({number}) => number === code);
  }
  const named = bestNamed(pins, wordsIn(item));
  const continued = named.filter(pin => before.includes(pin));
  return continued.length > 0 ? continued : named;
}

function wishOf<Pin extends Goods>(item: Term[], pins: Pin[]): Wish<Pin> {
  const fitting = pins.flatMap(pin => variantsNamed(pin, wordsIn(item)));
  const isOffered = wordsIn(item, 'option').every(isIn(pins.flatMap(wordingOf).join(' ')));
  return {
    pins,
    variants: fitting.length > 0 ? fitting : pins.flatMap(({variants}) => variants),
    qty: valueIn(item, 'qty') ?? 1,
    isClear: pins.length === 1 && fitting.length === 1 && isOffered,
  };
}

/** False for most comments, without a look at the pins. */
export function mayBuy(comment: string): boolean {
  const words = clausesOf(comment, []).flatMap(clause => clause.words);
  return has(termsOf(words, []), 'closing', 'buying', 'askingFor', 'code');
}

/** What a comment asks to buy. Questions, refusals and talk of other times ask for nothing. */
export function readWishes<Pin extends Goods>(comment: string, pins: Pin[]): Wish<Pin>[] {
  const words = buyingClauses(clausesOf(comment, pins)).flatMap(clause => clause.words);
  const terms = tellingTerms(termsOf(words, pins));
  const items = meansToBuy(terms) ? itemsOf(terms, pins) : [];
  // "Chốt 1 2 cái" is one muddled wish, and not two.
  const isMuddled =
    items.length > MOST_WISHES || items.slice(1).some(item => !has(item, 'code', 'name', 'option'));
  const isSure = !isMuddled && !isDoubtful(terms);

  const wishes: Wish<Pin>[] = [];
  for (const item of isMuddled ? [terms] : items) {
    const wish = wishOf(item, pinsOf(item, pins, wishes.at(-1)?.pins));
    wishes.push({...wish, isClear: wish.isClear && isSure});
  }
  return wishes.filter(({qty}) => qty > 0);
}

/** The pins that a question may be about, and the question without their numbers. */
export function subjectOf<Pin extends Goods>(
  question: string,
  pins: Pin[],
): {pins: Pin[]; rest: string} {
  const terms = termsOf(wordsOf(question), pins);
  const codes = terms.filter(({kind}) => kind === 'code');
  const rest = terms.filter(term => !codes.includes(term)).flatMap(({words}) => words);
  return {
    pins: codes.length > 0 ? codes.flatMap(code => pinsOf([code], pins)) : pinsOf(terms, pins),
    rest: rest
      .map(({text, glued}) => (glued ? text : ` ${text}`))
      .join('')
      .trim(),
  };
}
