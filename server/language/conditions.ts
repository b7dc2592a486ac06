import {
  accentedTerm,
  beginningTerm,
  compoundTerm,
  headTerm,
  joinedTerm,
  leadingTerm,
  TITLE_WITHOUT_ACCENTS,
} from './terms';
import {completionsOf, hasAccents, isSyllable, type Word} from './words';

/** What a title's terms must meet, as the text of a PostgreSQL `tsquery`. Empty asks nothing. */
export type Condition = string;

/** A word of a query. The last one may be `unfinished`. */
export type Asked = Word & {unfinished?: boolean};

const SHORTEST_SCAN = 4;

function group(operator: string, conditions: Condition[]): Condition {
  return conditions.reduce(
    (left, right) => (left && right ? `(${left}${operator}${right})` : left || right),
    '',
  );
}

export function all(...conditions: Condition[]): Condition {
  return group('&', conditions);
}

export function any(...conditions: Condition[]): Condition {
  return group('|', conditions);
}

/** Terms are made of letters, digits and our own signs, so none holds a quote. */
export function has(term: string): Condition {
  return `'${term}'`;
}

function hasStartingWith(term: string): Condition {
  return `${has(term)}:*`;
}

function formsOf(word: Asked): Word[] {
  return word.unfinished ? completionsOf(word) : [word];
}

function hasRun(run: Asked[], kind = (term: string): string => term): Condition {
  const last = run.at(-1);
  if (!last?.unfinished) {
    return has(kind(joinedTerm(run)));
  }
  const before = run.at(-2);
  if (before) {
    const begun = all(has(kind(leadingTerm(before, last))), hasRun([last]));
    return any(has(kind(joinedTerm(run))), begun);
  }
  const letters = last.plain;
  // A scan also finds `điện thoại` for `dientho`, but it is slow for a common syllable.
  return letters.length < SHORTEST_SCAN || isSyllable(letters)
    ? any(has(kind(letters)), has(kind(beginningTerm(letters))))
    : hasStartingWith(kind(letters));
}

function pairsOf(words: Asked[]): Asked[][] {
  return words.slice(1).map((_, at) => words.slice(at, at + 2));
}

function pairsAround(words: Word[], at: number): string[] {
  return pairsOf(words.slice(Math.max(at - 1, 0), at + 2)).map(joinedTerm);
}

/** The title names the thing with the query's first `length` words. */
export function startsWith(words: Asked[], length: number): Condition {
  return hasRun(words.slice(0, length), headTerm);
}

export function sideBySide(words: Asked[]): Condition {
  return words.length === 1 ? hasRun(words) : all(...pairsOf(words).map(pair => hasRun(pair)));
}

/** Each word is somewhere in the title, alone or written together with its neighbour. */
export function everyWord(words: Asked[]): Condition {
  return all(
    ...words.map((word, at) =>
      word.glued
        ? all(hasRun([word]), hasRun(words.slice(at - 1, at + 1)))
        : any(hasRun([word]), ...pairsAround(words, at).map(has)),
    ),
  );
}

function accentsOf(words: Asked[], conditionOf: (word: Asked) => Condition): Condition {
  return all(
    ...words.map((word, at) => {
      const own = isSyllable(word.plain) ? conditionOf(word) : '';
      return own && any(own, ...pairsAround(words, at).map(pair => has(compoundTerm(pair))));
    }),
  );
}

export function sameAccents(words: Word[]): Condition {
  return accentsOf(words, word => (hasAccents(word) ? has(accentedTerm(word)) : ''));
}

/** Forgives a word typed with no tone yet, and a title written with no accents at all. */
export function sameTones(words: Asked[]): Condition {
  const toned = accentsOf(
    words,
    word => word.tone && any(...formsOf(word).map(form => has(accentedTerm(form)))),
  );
  return toned && any(toned, has(TITLE_WITHOUT_ACCENTS));
}
