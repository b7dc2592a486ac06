import {accentsFor, type Slip, slipsOf, type Spelling} from './slips';
import {fromTelex} from './telex';
import {hasAccents, isSyllable, type Word, wordOf} from './words';

const MOST_GUESSES = 120;
const MOST_ACCENTINGS = 24;

/** Numbers and the letters of a model's code are meant as typed. */
export function canBeMisspelled({plain, glued}: Word): boolean {
  return /^[a-z]{1,20}$/.test(plain) && !(glued && plain.length < 3);
}

/** What the buyer may have meant. The words that it leaves alone are the typed ones themselves. */
export interface Guess {
  words: Word[];
  likelihood: number;
}

/** Other letters for the typed word at one place, or its own with other accents. */
interface Change extends Slip {
  at: number;
  /** The accents that were typed, or keyed in raw Telex. */
  from: Word;
}

/** A guess whose letters are chosen, and whose accents are not yet. */
export interface Draft extends Guess {
  changes: Change[];
}

/** A word that titles have is no raw Telex among others that are not: `door mat`. */
export function changesOf(word: Word, at: number, isUnknown: boolean): Change[] {
  const read = isUnknown ? fromTelex(word) : word;
  const slips = canBeMisspelled(word) ? slipsOf(word) : [];
  return [
    ...(read === word ? [] : [{plain: read.plain, likelihood: 1, at, from: read}]),
    ...slips.map(slip => ({...slip, at, from: word})),
  ];
}

function likeliest<G extends Guess>(guesses: G[], most: number): G[] {
  return guesses.toSorted((a, b) => b.likelihood - a.likelihood).slice(0, most);
}

function changed(draft: Draft, change: Change): Draft {
  return {
    words: draft.words.with(change.at, wordOf(change.plain, change.from.glued)),
    likelihood: draft.likelihood * change.likelihood,
    changes: [...draft.changes, change],
  };
}

/** Drafts that make one change from each of these lists. */
export function changingEach(typed: Word[], lists: Change[][]): Draft[] {
  return lists.reduce<Draft[]>(
    (drafts, changes) =>
      likeliest(
        drafts.flatMap(draft => changes.map(change => changed(draft, change))),
        MOST_GUESSES,
      ),
    [{words: typed, likelihood: 1, changes: []}],
  );
}

/** It takes a neighbour to show that an accent was wrong, since `đẹp` alone is no slip for `dép`. */
export function accentChangesOf(typed: Word[]): Change[] {
  return typed.flatMap((from, at) =>
    typed.length > 1 && hasAccents(from) ? [{plain: from.plain, likelihood: 1, at, from}] : [],
  );
}

/** The draft with each likely set of accents on its changed words, unless the buyer uses none. */
export function withAccents({words, likelihood, changes}: Draft, typed: Word[]): Guess[] {
  const usesAccents = [...typed, ...changes.map(({from}) => from)].some(hasAccents);
  const spellingsOf = ({at, plain, from, missed}: Change): Spelling[] =>
    accentsFor(wordOf(plain, from.glued), from, missed).filter(
      ({word}) => word.tone !== typed[at]?.tone || word.letters !== typed[at].letters,
    );
  return (usesAccents ? changes : []).reduce<Guess[]>(
    (guesses, change) =>
      likeliest(
        spellingsOf(change).flatMap(spelling =>
          guesses.map(guess => ({
            words: guess.words.with(change.at, spelling.word),
            likelihood: guess.likelihood * spelling.likelihood,
          })),
        ),
        MOST_ACCENTINGS,
      ),
    [{words, likelihood}],
  );
}

/** Whether the last key was likely struck twice. `lungg` also begins "lưng gấu" written as one. */
export function endsInStutter(typed: Word[]): boolean {
  const [, stem = ''] = /^([a-z]*([a-z]))\2$/.exec(typed.at(-1)?.plain ?? '') ?? [];
  return isSyllable(stem) || stem.length > 4;
}
