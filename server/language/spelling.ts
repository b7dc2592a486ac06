import {fromTelex} from './telex';
import {hasAccents, type Word, wordOf} from './words';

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

export function spellingsOf(word: Word): string[] {
  return canBeMisspelled(word) ? oneSlipFrom(word) : [];
}

/** A typed word, whether any title has it, and the real words that it is one slip from. */
interface Doubt {
  word: Word;
  isUnknown: boolean;
  others: Word[];
}

export function doubtsAbout(typed: Word[], spellings: string[][], known: Set<string>): Doubt[] {
  return typed.map((word, at) => ({
    word,
    isUnknown: canBeMisspelled(word) && !known.has(word.plain),
    others: (spellings[at] ?? [])
      .filter(plain => plain !== word.plain && known.has(plain))
      .map(plain => wordOf(plain, word.glued)),
  }));
}

function bare(word: Word): Word {
  return hasAccents(word) ? wordOf(word.plain, word.glued) : word;
}

function thatDiffer(guesses: Word[][], doubts: Doubt[]): Word[][] {
  return guesses.filter(guess => guess.some((word, at) => word !== doubts[at]?.word));
}

/** Guesses that the letters were right: they were raw Telex, or only an accent was wrong. */
export function withSameKeys(doubts: Doubt[]): Word[][] {
  const typed = doubts.map(({word}) => word);
  const read = doubts.map(({word, isUnknown}) => (isUnknown ? fromTelex(word) : word));
  const oneBare = read.flatMap((word, at) => (hasAccents(word) ? [read.with(at, bare(word))] : []));
  return thatDiffer([typed.map(fromTelex), read, ...oneBare, read.map(bare)], doubts);
}

/** Guesses that the words which no title has were slips. */
export function replacingUnknown(doubts: Doubt[]): Word[][] {
  let guesses: Word[][] = [[]];
  for (const {word, isUnknown, others} of doubts) {
    const options = isUnknown ? [fromTelex(word), ...others] : [word];
    guesses = guesses
      .flatMap(guess => options.map(option => [...guess, option]))
      .slice(0, MOST_COMBINATIONS);
  }
  return thatDiffer(guesses, doubts);
}

/** Guesses that a slip at one of these places happened to make another real word. */
export function replacingOne(doubts: Doubt[], places: number[]): Word[][] {
  const typed = doubts.map(({word}) => word);
  return doubts.flatMap(({isUnknown, others}, at) =>
    places.includes(at) && !isUnknown ? others.map(other => typed.with(at, other)) : [],
  );
}

/** Gives the changed words the accents that a title has for them, unless the buyer uses none. */
export function spelledAsIn(title: Word[], guess: Word[], typed: Word[]): Word[] {
  const usesAccents =
    typed.some(hasAccents) ||
    typed.map(fromTelex).some(({tone, plain}, at) => tone !== '' && plain === guess[at]?.plain);
  return guess.map((word, at) => {
    if (word === typed[at] || word.tone !== '') {
      return word;
    }
    return title.find(written => usesAccents && written.plain === word.plain) ?? bare(word);
  });
}
