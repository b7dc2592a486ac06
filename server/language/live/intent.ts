import {phrasesOf, type Word} from '../words';
import {type Clause, clausesOf} from './clauses';
import {type Goods, isInLabels} from './goods';
import {has, type Spoken, type Term, termsOf, upTo, wordsIn} from './terms';
import {CLOSING, lengthAt, UNITS} from './vocabulary';

const RESOLUTE = [...CLOSING, ...phrasesOf('lấy thêm,mua thêm,đặt thêm,nay lấy,giờ lấy')];
const EXCLAIMING = phrasesOf('quá,thế,ghê,lắm,vậy,ơi');
const VERBS = ['closing', 'buying', 'askingFor'] as const;

/** Beside a question or a memory, only a resolute clause buys: "mua 2 cái, có giảm không" does not. */
export function buyingClauses(clauses: Clause[]): Clause[] {
  const plain = clauses.filter(({mood}) => mood === 'plain');
  if (clauses.some(({mood}) => mood === 'refusing')) {
    return [];
  }
  const isResolute = plain.some(({words}) => words.some((_, at) => lengthAt(words, at, RESOLUTE)));
  return isResolute || plain.length === clauses.length ? plain : [];
}

function verbIn(terms: Term[]): number {
  return terms.findIndex(term => has([term], ...VERBS));
}

/** Praise and greetings around an order say nothing of the goods, and nor does an address. */
export function tellingTerms(all: Spoken[], clauses: Clause[]): Term[] {
  const verb = verbIn(all);
  const clauseOf = (term?: Spoken): Clause | undefined =>
    clauses.find(({words}) => words.some(word => term?.words.includes(word)));
  const exclamation = all.findLastIndex(
    ({words}, at) => at < verb && lengthAt(words, 0, EXCLAIMING),
  );
  const isChatter = (term: Spoken, at: number): boolean => {
    const isApart = clauseOf(term) !== clauseOf(all[verb]) && (at < verb || has(all, 'closing'));
    return term.kind === 'unknown'
      ? isApart || at <= exclamation
      : term.kind === 'aside' && at < verb;
  };
  return upTo(
    all.filter((term, at) => term.kind !== 'filler' && !isChatter(term, at)),
    'aside',
  );
}

export function meansToBuy(terms: Term[], words: Word[], pins: Goods[]): boolean {
  const isUnderstood = !has(terms, 'unknown');
  if (has(terms, 'closing', 'buying')) {
    const closesByName = has(terms, 'closing') && has(terms, 'name');
    return isUnderstood || closesByName || has(terms, 'qty', 'code', 'option');
  }
  const says = has(terms, 'code')
    ? has(terms, 'askingFor', 'qty', 'option') || wordsIn(terms).some(isInLabels(pins))
    : has(terms, 'qty') &&
      (has(terms, 'askingFor', 'name') || words.some((_, at) => lengthAt(words, at, UNITS)));
  return isUnderstood && says;
}

export function isDoubtful(terms: Term[]): boolean {
  // Before the verb an unknown word may tell who buys, or when: "hàng xóm mua 2 cái".
  const hasPreamble = has(terms.slice(0, verbIn(terms) + 1), 'unknown');
  // After it, it may be the goods, as in "chốt 2 cái nồi" but not in "2 cái cho mẹ".
  const mayNameOthers =
    !(has(terms, 'closing') && has(terms, 'code')) &&
    terms.some(({kind}, at) => kind === 'unknown' && !has(terms.slice(1, at), 'askingFor'));
  return hasPreamble || mayNameOthers || !has(terms, ...VERBS, 'code');
}

/** False for most comments, without a look at the pins. */
export function mayBuy(comment: string): boolean {
  const words = clausesOf(comment, []).flatMap(clause => clause.words);
  return has(termsOf(words, []), ...VERBS, 'code', 'qty');
}
