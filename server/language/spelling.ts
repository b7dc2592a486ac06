import {fromTelex} from './telex';
import {hasAccents, type Word, wordOf} from './words';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MOST_COMBINATIONS = 120;

/** Numbers and the letters of a model's code are meant as typed. */
export function canBeMisspelled({plain, glued}: Word): boolean {
  return /^[a-z]{1,20}$/.test(plain) && !(glued && plain.length < 3);
}

function swapsOf(plain: string): string[] {
  return Array.from(
    plain.slice(1),
    (next, at) => plain.slice(0, at) + next + plain.charAt(at) + plain.slice(at + 2),
  );
}

/** The word's letters with two swapped, which is likeliest, or one dropped, added or replaced. */
function oneSlipFrom({plain}: Word): string[] {
  const spellings = swapsOf(plain);
  for (let at = 0; at <= plain.length; at++) {
    const [before, rest] = [plain.slice(0, at), plain.slice(at)];
    const after = rest.slice(1);
    spellings.push(before + after);
    ALPHABET.forEach(letter => spellings.push(before + letter + rest, before + letter + after));
  }
  return [...new Set(spellings)].filter(spelling => spelling !== plain);
}

export function spellingsOf(word: Word): string[] {
  return canBeMisspelled(word) ? oneSlipFrom(word) : [];
}

/** A typed word, and whether no title has it. */
interface Doubt {
  word: Word;
  isUnknown: boolean;
}

/** For some of the typed words, the real words that each is one slip from. */
export type Slips = Map<Word, Word[]>;

export function doubtsAbout(typed: Word[], known: Set<string>): Doubt[] {
  return typed.map(word => ({word, isUnknown: canBeMisspelled(word) && !known.has(word.plain)}));
}

function bare(word: Word): Word {
  return hasAccents(word) ? wordOf(word.plain, word.glued) : word;
}

/** Guesses that one word had the wrong accent. */
export function withOneBare(words: Word[]): Word[][] {
  return words.flatMap((word, at) => (hasAccents(word) ? [words.with(at, bare(word))] : []));
}

function thatDiffer(guesses: Word[][], doubts: Doubt[]): Word[][] {
  return guesses.filter(guess => guess.some((word, at) => word !== doubts[at]?.word));
}

/**
 * Guesses that the letters were right: they were raw Telex, or only an accent was wrong. It takes a
 * neighbour to show that, since `đẹp` alone is no slip for `dép`.
 */
export function withSameKeys(doubts: Doubt[]): Word[][] {
  const typed = doubts.map(({word}) => word);
  if (typed.length === 1 && typed.some(hasAccents)) {
    return thatDiffer([typed.map(fromTelex)], doubts);
  }
  const read = doubts.map(({word, isUnknown}) => (isUnknown ? fromTelex(word) : word));
  return thatDiffer([typed.map(fromTelex), read, ...withOneBare(read), read.map(bare)], doubts);
}

export function hasSameLetters(guess: Word[], typed: Word[]): boolean {
  const sorted = (words: Word[]): string =>
    words.map(({plain}) => [...plain].sort().join('')).join();
  return sorted(guess) === sorted(typed);
}

/** Guesses that the words which no title has were slips. */
export function replacingUnknown(doubts: Doubt[], slips: Slips): Word[][] {
  let guesses: Word[][] = [[]];
  for (const {word, isUnknown} of doubts) {
    const options = isUnknown ? [fromTelex(word), ...(slips.get(word) ?? [])] : [word];
    guesses = guesses
      .flatMap(guess => options.map(option => [...guess, option]))
      .slice(0, MOST_COMBINATIONS);
  }
  return thatDiffer(guesses, doubts);
}

/** Guesses that one slip happened to make another real word. */
export function replacingOne(typed: Word[], slips: Slips): Word[][] {
  return typed.flatMap((word, at) => slips.get(word)?.map(other => typed.with(at, other)) ?? []);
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
