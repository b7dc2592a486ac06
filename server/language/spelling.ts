import {fromTelex} from './telex';
import {hasAccents, saysAt, type Word, wordOf} from './words';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MOST_COMBINATIONS = 120;

/** Numbers and the letters of a model's code are meant as typed. */
export function canBeMisspelled({plain, glued}: Word): boolean {
  return /^[a-z]{1,20}$/.test(plain) && !(glued && plain.length < 3);
}

/** The word's letters with two swapped, or one dropped, added or replaced. */
function oneSlipFrom({plain}: Word): string[] {
  const spellings = [plain];
  for (let at = 0; at <= plain.length; at++) {
    const [before, rest] = [plain.slice(0, at), plain.slice(at)];
    const after = rest.slice(1);
    spellings.push(before + rest.charAt(1) + rest.charAt(0) + rest.slice(2), before + after);
    ALPHABET.forEach(letter => spellings.push(before + letter + rest, before + letter + after));
  }
  return [...new Set(spellings)];
}

/** For each word, the spellings that are worth looking up. */
export function spellingsOf(typed: Word[]): string[][] {
  return typed.map(word => (canBeMisspelled(word) ? oneSlipFrom(word) : []));
}

export interface Guesses {
  /** The keys were right: they were raw Telex, or only an accent was wrong. */
  sameKeys: Word[][];
  /** Words that no title has, replaced. */
  ofUnknownWords: Word[][];
  /** One real word replaced by another. */
  ofKnownWords: Word[][];
}

/** What may have been meant. `known` holds, for each word, those of its spellings that titles use. */
export function guessesFor(typed: Word[], known: string[][]): Guesses {
  const choices = typed.map((word, at) => ({
    word,
    isUnknown: canBeMisspelled(word) && !known[at]?.includes(word.plain),
    others: (known[at] ?? [])
      .filter(plain => plain !== word.plain)
      .map(plain => wordOf(plain, word.glued)),
  }));
  const bare = (word: Word): Word => (hasAccents(word) ? wordOf(word.plain, word.glued) : word);
  const differs = (guess: Word[]): boolean => guess.some((word, at) => word !== typed[at]);

  return {
    sameKeys: [
      typed.map(fromTelex),
      choices.map(({word, isUnknown}) => (isUnknown ? fromTelex(word) : word)),
      ...typed.map((word, at) => typed.with(at, bare(word))),
      typed.map(bare),
    ].filter(differs),
    ofUnknownWords: choices
      .map(({word, isUnknown, others}) => (isUnknown ? [fromTelex(word), ...others] : [word]))
      .reduce<Word[][]>(
        (guesses, options) =>
          guesses
            .flatMap(guess => options.map(option => [...guess, option]))
            .slice(0, MOST_COMBINATIONS),
        [[]],
      )
      .filter(differs),
    ofKnownWords: choices.flatMap(({isUnknown, others}, at) =>
      isUnknown || typed.length === 1 ? [] : others.map(other => typed.with(at, other)),
    ),
  };
}

/** Gives the changed words the accents that a title has for them, unless the buyer uses none. */
export function spelledAsIn(title: Word[], guess: Word[], typed: Word[]): Word[] {
  const usesAccents = [...typed, ...guess].some(hasAccents);
  return guess.map((word, at) =>
    usesAccents && word !== typed[at]
      ? (title.find(written => saysAt(guess, at, [written])) ?? wordOf(word.plain))
      : word,
  );
}
