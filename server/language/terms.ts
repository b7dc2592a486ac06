import {isSyllable, type Word} from './words';

// How each kind of term is spelled in the search index. Titles and queries must agree on it.

/** The longest syllable. What is longer is rare enough to be found by scanning the index. */
export const LONGEST_BEGINNING = 8;

/** How many letters of its second word a title's start can be told by. */
export const HEAD_LETTERS = 4;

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

/** The title's start with its very accents, or lack of them: "Giày da" but not "Giày đá bóng". */
export function spelledHeadTerm(words: Word[]): string {
  return headTerm(words.map(accentedTerm).join(''));
}

/** The title starts with this name but is another thing, as "Bàn phím" is no `bàn`. */
export function otherThingTerm(name: Word[]): string {
  return headTerm(`-${joinedTerm(name)}`);
}

/** The title has this name straight behind a measure or a brand. */
export function laterHeadTerm(name: Word[]): string {
  return headTerm(headTerm(joinedTerm(name)));
}

export function beginningTerm(letters: string): string {
  return `${letters}*`;
}

/** A word and the first letters of the next. */
export function leadingTerm(word: Word, next: Word, letters = 1): string {
  return beginningTerm(`${word.plain}_${[...next.plain].slice(0, letters).join('')}`);
}
