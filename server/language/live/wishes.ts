import {isIn} from '../assistant/names';
import {wordsOf} from '../words';
import {clausesOf} from './clauses';
import {bestNamed, type Goods, isInLabels, variantsNamed, wordingOf} from './goods';
import {buyingClauses, isDoubtful, meansToBuy, tellingTerms} from './intent';
import {has, type Term, termsOf, upTo, valueIn, wordsIn} from './terms';
import {SOLD_IN_PAIRS} from './vocabulary';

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

function qtyOf(item: Term[], pins: Goods[]): number {
  const isDoubled =
    item.some(term => term.kind === 'qty' && term.inPairs) &&
    !SOLD_IN_PAIRS.some(isIn(pins.flatMap(wordingOf).join(' ')));
  return (valueIn(item, 'qty') ?? 1) * (isDoubled ? 2 : 1);
}

function shownOf<Pin extends Goods>(pins: Pin[]): Pin[] {
  return pins.filter(({isShown}) => isShown);
}

function wishOf<Pin extends Goods>(item: Term[], pins: Pin[]): Wish<Pin> {
  const fitting = pins.flatMap(pin => variantsNamed(pin, wordsIn(item)));
  const isOffered = wordsIn(item, 'option').every(isIn(pins.flatMap(wordingOf).join(' ')));
  return {
    pins,
    variants: fitting.length > 0 ? fitting : pins.flatMap(({variants}) => variants),
    qty: qtyOf(item, pins),
    isClear: pins.length === 1 && fitting.length === 1 && isOffered,
  };
}

/** What a comment asks to buy. Questions, refusals and talk of other times ask for nothing. */
export function readWishes<Pin extends Goods>(comment: string, pins: Pin[]): Wish<Pin>[] {
  const clauses = buyingClauses(clausesOf(comment, pins));
  const words = clauses.flatMap(clause => clause.words);
  const terms = tellingTerms(termsOf(words, pins), clauses);
  const items = meansToBuy(terms, words, pins) ? itemsOf(terms, pins) : [];
  // "Chốt 1 2 cái" is one muddled wish, and not two.
  const isMuddled =
    items.length > MOST_WISHES || items.slice(1).some(item => !has(item, 'code', 'name', 'option'));
  const isSure = !isMuddled && !isDoubtful(terms);

  const wishes: Wish<Pin>[] = [];
  for (const item of isMuddled ? [terms] : items) {
    const implied = wishes.at(-1)?.pins ?? (has(item, 'unknown') ? [] : shownOf(pins));
    const wish = wishOf(item, pinsOf(item, pins, implied));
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
    pins:
      codes.length > 0
        ? codes.flatMap(code => pinsOf([code], pins))
        : pinsOf(terms, pins, shownOf(pins)),
    rest: rest
      .map(({text, glued}) => (glued ? text : ` ${text}`))
      .join('')
      .trim(),
  };
}
