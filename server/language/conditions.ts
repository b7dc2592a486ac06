import {
  accentedTerm,
  beginningTerm,
  compoundTerm,
  headTerm,
  joinedTerm,
  LONGEST_BEGINNING,
  partedTerm,
  TITLE_WITHOUT_ACCENTS,
} from './terms';
import {hasAccents, isSyllable, type Word} from './words';

/** What a title's terms must meet, as the text of a PostgreSQL `tsquery`. Empty asks nothing. */
export type Condition = string;

/** A word of a query. The last one may be `unfinished`. */
export type Asked = Word & {unfinished?: boolean};

function group(operator: string, conditions: Condition[]): Condition {
  const distinct = [...new Set(conditions)].filter(condition => condition !== '');
  return distinct.length > 1 ? `(${distinct.join(operator)})` : (distinct[0] ?? '');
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

function hasRun(run: Asked[], kind = (term: string): string => term): Condition {
  if (!run.at(-1)?.unfinished) {
    return has(kind(joinedTerm(run)));
  }
  const letters = run.map(word => word.plain).join('');
  return run.length === 1 && letters.length <= LONGEST_BEGINNING
    ? any(has(kind(letters)), has(kind(beginningTerm(letters))))
    : any(hasStartingWith(kind(letters)), hasStartingWith(kind(partedTerm(run))));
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

function accentsOf(words: Asked[], counts: (word: Word) => boolean): Condition {
  return all(
    ...words.map((word, at) =>
      counts(word) && isSyllable(word.plain)
        ? any(
            (word.unfinished ? hasStartingWith : has)(accentedTerm(word)),
            ...pairsAround(words, at).map(pair => has(compoundTerm(pair))),
          )
        : '',
    ),
  );
}

export function sameAccents(words: Asked[]): Condition {
  return accentsOf(words, hasAccents);
}

/** Forgives a word typed with no tone yet, and a title written with no accents at all. */
export function noOtherAccents(words: Asked[]): Condition {
  const toned = accentsOf(words, word => word.tone !== '');
  return toned && any(toned, has(TITLE_WITHOUT_ACCENTS));
}
