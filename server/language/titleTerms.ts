import {
  accentedTerm,
  ACCESSORY,
  beginningTerm,
  compoundTerm,
  headTerm,
  joinedTerm,
  LONGEST_BEGINNING,
  TITLE_WITHOUT_ACCENTS,
} from './terms';
import {firstSyllableNamesIt, headsOf, isAccessory} from './titleHeads';
import {hasAccents, isSyllable, type Word, wordsOf} from './words';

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

function termsOfHead(head: Word[]): string[] {
  const lengths = firstSyllableNamesIt(head) ? [1, 2, 3] : [2, 3];
  const names = lengths.map(length => joinedTerm(head.slice(0, length)));
  const terms = [...names, ...head.slice(0, 1).flatMap(beginningsOf)].map(headTerm);
  return isAccessory(head) ? [...terms, ACCESSORY] : terms;
}

/** Everything that a title can be found by. It is a set, so repeating a word gains nothing. */
export function readTitle(title: string): {terms: string[]; words: Word[]} {
  const words = wordsOf(title);
  const terms = new Set(headsOf(title, words).flatMap(termsOfHead));
  words.forEach((word, at) => {
    terms.add(word.plain).add(joinedTerm(words.slice(at, at + 2)));
    beginningsOf(word).forEach(term => terms.add(term));
    if (!isSyllable(word.plain)) {
      terms.add(compoundTerm(word.plain));
    } else if (hasAccents(word)) {
      terms.add(accentedTerm(word));
    }
  });
  if (!words.some(hasAccents)) {
    terms.add(TITLE_WITHOUT_ACCENTS);
  }
  return {terms: [...terms], words};
}
