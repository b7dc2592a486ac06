import {allOf, type Condition, sideBySide} from '../../language/conditions';
import {
  doubtsAbout,
  replacingOne,
  replacingUnknown,
  type Slips,
  spelledAsIn,
  spellingsOf,
  withSameKeys,
} from '../../language/spelling';
import {anywhere, asPhrase, stillTyping} from '../../language/tiers';
import {rewrite, type Word, wordOf, wordsOf} from '../../language/words';
import type {Queries} from '../../platform/database';
import {readKnownWords} from '../../records/searchEntries';
import {readMet} from '../../records/searchHits';

const MOST_WORDS = 12;

interface Correction {
  candidate: Word[];
  title: string;
}

/** The words that each alone keep the query from being a phrase in some title. */
async function findOddWords(db: Queries, typed: Word[]): Promise<Word[]> {
  if (typed.length <= 3) {
    return typed.length === 1 ? [] : typed;
  }
  const odd = await readMet(db, [...typed.keys()], at =>
    allOf(
      ...[typed.slice(0, at), typed.slice(at + 1)].filter(run => run.length > 1).map(sideBySide),
    ),
  );
  return odd.flatMap(({candidate}) => typed[candidate] ?? []);
}

async function findSlips(db: Queries, suspects: Word[]): Promise<Slips> {
  const spellings = suspects.map(spellingsOf);
  const known = suspects.length > 0 ? await readKnownWords(db, spellings.flat()) : new Set();
  return new Map(
    suspects.map((word, at) => [
      word,
      (spellings[at] ?? [])
        .filter(plain => known.has(plain))
        .map(plain => wordOf(plain, word.glued)),
    ]),
  );
}

/** Tries the smallest changes first. */
async function findCorrection(db: Queries, typed: Word[]): Promise<Correction | undefined> {
  const plains = typed.map(({plain}) => plain);
  const doubts = doubtsAbout(typed, await readKnownWords(db, plains));
  const unknown = doubts.filter(({isUnknown}) => isUnknown).map(({word}) => word);
  const sameKeys = withSameKeys(doubts);
  const respelled = replacingUnknown(doubts, await findSlips(db, unknown));
  const withOddReplaced = async (): Promise<Word[][]> =>
    unknown.length > 0
      ? []
      : replacingOne(typed, await findSlips(db, await findOddWords(db, typed)));
  const best = async (guesses: Word[][], conditionOf = asPhrase): Promise<Correction | undefined> =>
    (await readMet(db, guesses, conditionOf))[0];
  const asUnfinishedPhrase = (guess: Word[]): Condition => asPhrase(stillTyping(guess, typed));

  return (
    (await best(sameKeys, asUnfinishedPhrase)) ??
    (await best(respelled)) ??
    (await best(await withOddReplaced())) ??
    (await best(respelled, asUnfinishedPhrase)) ??
    (await best([...sameKeys, ...respelled], anywhere))
  );
}

/** What a query that finds nothing most likely meant, judged by the titles on sale. */
export async function correctSpelling(db: Queries, query: string): Promise<string | undefined> {
  const typed = wordsOf(query);
  const found = typed.length <= MOST_WORDS ? await findCorrection(db, typed) : undefined;
  return found && rewrite(query, spelledAsIn(wordsOf(found.title), found.candidate, typed));
}
