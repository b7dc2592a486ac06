import {
  accentedTerm,
  ACCESSORY,
  bareTerm,
  beginningTerm,
  compoundTerm,
  headTerm,
  joinedTerm,
  leadingTerm,
  LONGEST_BEGINNING,
  notHeadTerm,
  partedTerm,
} from './terms';
import {firstSyllableNamesIt, headsOf, isAccessory} from './titleHeads';
import {hasAccents, isSyllable, type Word, wordsOf} from './words';

/** Raise it with any change that gives a title other terms. The servers then read every title again. */
export const TERMS_EDITION = 1;

function beginningsOf({plain}: Word): string[] {
  const terms: string[] = [];
  let letters = '';
  for (const letter of plain) {
    if (letters !== '' && letters.length <= LONGEST_BEGINNING) {
      terms.push(beginningTerm(letters));
    }
    letters += letter;
  }
  return terms;
}

/** A syllable can get its tone before its last two letters: `lạ` and `lạn` for `lạnh`. */
function tonedBeginningsOf(word: Word): string[] {
  const term = accentedTerm(word);
  return [-1, -2]
    .filter(end => word.tone && term.endsWith(word.plain.slice(end)))
    .filter(end => isSyllable(word.plain.slice(0, end)))
    .map(end => beginningTerm(term.slice(0, end)));
}

function bareTermsOf({plain}: Word): string[] {
  return isSyllable(plain) ? Array.from(plain, (_, at) => bareTerm(plain.slice(0, at + 1))) : [];
}

function leadingAt(words: Word[], at: number): string[] {
  const [word, next] = words.slice(at, at + 2);
  return word && next ? [leadingTerm(word, next)] : [];
}

function termsOfHead(head: Word[]): string[] {
  const lengths = firstSyllableNamesIt(head) ? [1, 2, 3] : [2, 3];
  const names = lengths.map(length => joinedTerm(head.slice(0, length)));
  const beginnings = [...head.slice(0, 1).flatMap(beginningsOf), ...leadingAt(head, 0)];
  const terms = [...names, ...beginnings].map(headTerm);
  return isAccessory(head) ? [...terms, ACCESSORY] : terms;
}

function isMistakenForHead(word: Word, heads: Word[][]): boolean {
  const alike = heads.flatMap(([first]) => (first?.plain === word.plain ? first : []));
  return alike.length > 0 && alike.every(first => accentedTerm(first) !== accentedTerm(word));
}

/** Everything that a title can be found by. It is a set, so repeating a word gains nothing. */
export function readTitle(title: string): {terms: string[]; words: Word[]; kind: string} {
  const words = wordsOf(title);
  const heads = headsOf(title, words);
  const terms = new Set(heads.flatMap(termsOfHead));
  words.forEach((word, at) => {
    terms.add(word.plain).add(joinedTerm(words.slice(at, at + 2)));
    [...beginningsOf(word), ...leadingAt(words, at)].forEach(term => terms.add(term));
    if (!isSyllable(word.plain)) {
      terms.add(compoundTerm(word.plain));
    } else if (hasAccents(word)) {
      [accentedTerm(word), ...tonedBeginningsOf(word)].forEach(term => terms.add(term));
      if (isMistakenForHead(word, heads)) {
        terms.add(notHeadTerm(word));
      }
    }
  });
  if (!words.some(hasAccents)) {
    words.flatMap(bareTermsOf).forEach(term => terms.add(term));
  }
  return {terms: [...terms], words, kind: partedTerm(heads.at(-1)?.slice(0, 2) ?? [])};
}
