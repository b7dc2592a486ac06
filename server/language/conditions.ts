import {
  accentedTerm,
  bareTerm,
  beginningTerm,
  compoundTerm,
  HEAD_LETTERS,
  headTerm,
  joinedTerm,
  leadingTerm,
} from './terms';
import {hasAccents, isSyllable, type Word} from './words';

/** What a title's terms must meet, as the text of a PostgreSQL `tsquery`. Empty asks nothing. */
export type Condition = string;

/** A word of a query. The last one may be `unfinished`. */
export type Asked = Word & {unfinished?: boolean};

const SHORTEST_SCAN = 5;

function group(operator: string, conditions: Condition[]): Condition {
  let [joined, count] = ['', 0];
  for (const condition of conditions) {
    if (condition) {
      joined = count++ === 0 ? condition : joined + operator + condition;
    }
  }
  return count > 1 ? `(${joined})` : joined;
}

export function allOf(...conditions: Condition[]): Condition {
  return group('&', conditions);
}

export function anyOf(...conditions: Condition[]): Condition {
  return group('|', conditions);
}

/** Terms are made of letters, digits and our own signs, so none holds a quote. */
export function has(term: string): Condition {
  return `'${term}'`;
}

export function lacks(term: string): Condition {
  return `!${has(term)}`;
}

function hasStartingWith(term: string): Condition {
  return `${has(term)}:*`;
}

function hasRun(run: Asked[], kind = (term: string): string => term): Condition {
  const last = run.at(-1);
  if (!last?.unfinished) {
    return has(kind(joinedTerm(run)));
  }
  const before = run.at(-2);
  if (before) {
    const rest = last.plain.length > 1 ? hasRun([last]) : '';
    const begun = allOf(has(kind(leadingTerm(before, last))), rest);
    return anyOf(has(kind(joinedTerm(run))), begun);
  }
  const letters = last.plain;
  // A scan also finds `điện thoại` for `dientho`, but it is slow for a common syllable.
  return letters.length < SHORTEST_SCAN || isSyllable(letters)
    ? anyOf(has(kind(letters)), has(kind(beginningTerm(letters))))
    : hasStartingWith(kind(letters));
}

function pairsOf(words: Asked[]): Asked[][] {
  return words.slice(1).map((_, at) => words.slice(at, at + 2));
}

function pairsAround(words: Word[], at: number): string[] {
  return pairsOf(words.slice(Math.max(at - 1, 0), at + 2)).map(joinedTerm);
}

/** The title names the thing with the query's first `length` words. */
export function startsWith(words: Asked[], length: 1 | 2 | 3): Condition {
  const [first, second] = words.slice(0, length);
  if (!first || !second?.unfinished) {
    return hasRun(words.slice(0, length), headTerm);
  }
  const begun = [joinedTerm([first, second]), leadingTerm(first, second, HEAD_LETTERS)];
  return anyOf(...begun.map(headTerm).map(has));
}

export function sideBySide(words: Asked[]): Condition {
  return words.length === 1 ? hasRun(words) : allOf(...pairsOf(words).map(pair => hasRun(pair)));
}

/** Each word is somewhere in the title, alone or written together with its neighbour. */
export function everyWord(words: Asked[]): Condition {
  return allOf(
    ...words.map((word, at) =>
      word.glued
        ? allOf(hasRun([word]), hasRun(words.slice(at - 1, at + 1)))
        : anyOf(hasRun([word]), ...pairsAround(words, at).map(has)),
    ),
  );
}

function accentsOf(words: Asked[], conditionOf: (word: Asked) => Condition): Condition {
  return allOf(
    ...words.map((word, at) => {
      const own = isSyllable(word.plain) ? conditionOf(word) : '';
      return own && anyOf(own, ...pairsAround(words, at).map(pair => has(compoundTerm(pair))));
    }),
  );
}

/** If `isStrict`, a word that has none must have none in the title either. */
export function sameAccents(words: Word[], isStrict = false): Condition {
  return accentsOf(words, word => (isStrict || hasAccents(word) ? has(accentedTerm(word)) : ''));
}

/** The title has the word itself, and not two that join into it, as "đẹp S28" does into `deps`. */
export function hasAsWritten(word: Word): Condition {
  return has(isSyllable(word.plain) ? accentedTerm(word) : compoundTerm(word.plain));
}

/** Forgives a word typed with no tone yet, and a title written with no accents at all. */
export function sameTones(words: Asked[]): Condition {
  return accentsOf(words, word => {
    const term = accentedTerm(word);
    const begun = word.unfinished ? has(beginningTerm(term)) : '';
    return word.tone && anyOf(has(term), begun, has(bareTerm(word.plain)));
  });
}
