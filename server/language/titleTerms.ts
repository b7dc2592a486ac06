import {namesOtherThing} from './otherThings';
import {
  accentedTerm,
  ACCESSORY,
  bareTerm,
  beginningTerm,
  compoundTerm,
  HEAD_LETTERS,
  headTerm,
  joinedTerm,
  laterHeadTerm,
  leadingTerm,
  LONGEST_BEGINNING,
  otherThingTerm,
  partedTerm,
  spelledHeadTerm,
} from './terms';
import {headsOf, isAccessory, laterHeadsOf} from './titleHeads';
import {hasAccents, isSyllable, type Word, wordsOf} from './words';

/** Raise it with any change that gives a title other terms. The servers then read every title again. */
export const TERMS_EDITION = 2;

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

/** A thing's name is told by its first word, and by its first two. */
function namesIn(head: Word[]): Word[][] {
  return [head.slice(0, 1), head.slice(0, 2)];
}

function beginningsOfHead([first, second]: Word[]): string[] {
  const lengths = Array.from({length: HEAD_LETTERS}, (_, at) => at + 1);
  return [
    ...(first ? beginningsOf(first) : []),
    ...(first && second ? lengths.map(letters => leadingTerm(first, second, letters)) : []),
  ];
}

function termsOfHead(head: Word[]): string[] {
  const starts = [1, 2, 3].map(length => joinedTerm(head.slice(0, length)));
  const names = namesIn(head);
  const laterNames = laterHeadsOf(head).flatMap(later =>
    namesIn(later).filter(name => !namesOtherThing(later, name.length)),
  );
  return [
    ...[...starts, ...beginningsOfHead(head)].map(headTerm),
    ...names.filter(name => name.every(({plain}) => isSyllable(plain))).map(spelledHeadTerm),
    ...names.filter(name => namesOtherThing(head, name.length)).map(otherThingTerm),
    ...laterNames.map(laterHeadTerm),
    ...(isAccessory(head) ? [ACCESSORY] : []),
  ];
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
    } else {
      [accentedTerm(word), ...tonedBeginningsOf(word)].forEach(term => terms.add(term));
    }
  });
  if (!words.some(hasAccents)) {
    words.flatMap(bareTermsOf).forEach(term => terms.add(term));
  }
  return {terms: [...terms], words, kind: partedTerm(heads.at(-1)?.slice(0, 2) ?? [])};
}
