import {isSyllable, type Word} from './words';

// How each kind of term is spelled in the search index. Titles and queries must agree on it.

/** The longest syllable. What is longer is rare enough to be found by scanning the index. */
export const LONGEST_BEGINNING = 8;

export const ACCESSORY = '#accessory';

/** `ba lô` gives the same term as `balo`, but `tô ăn` is not `toàn`, nor `1 5` fifteen. */
export function joinedTerm(words: Word[]): string {
  const joined = words.reduce((letters, word) => letters + word.plain, '');
  return isSyllable(joined) || /^\d+$/.test(joined) ? partedTerm(words) : joined;
}

export function partedTerm(words: Word[]): string {
  return words.map(word => word.plain).join('_');
}

/** The tone comes first, so that `lạ` is a beginning of `lạnh`. */
export function accentedTerm({tone, letters}: Word): string {
  return `=${tone}${letters}`;
}

/** Several syllables that the title itself wrote as one word, whose accents are unknown. */
export function compoundTerm(plain: string): string {
  return `+${plain}`;
}

/** A syllable, or its beginning, in a title that has no accents at all. */
export function bareTerm(plain: string): string {
  return `~${plain}`;
}

export function headTerm(term: string): string {
  return `^${term}`;
}

/** The title has this word, but starts with another of the same letters: `đẹp` in "Dép đẹp". */
export function notHeadTerm(word: Word): string {
  return headTerm(`-${accentedTerm(word)}`);
}

export function beginningTerm(letters: string): string {
  return `${letters}*`;
}

/** A word and the first letter of the next. */
export function leadingTerm(word: Word, next: Word): string {
  const [initial] = next.plain;
  return beginningTerm(`${word.plain}_${initial}`);
}
