import {all, type Condition, sideBySide} from '../../language/conditions';
import {
  doubtsAbout,
  replacingOne,
  replacingUnknown,
  spelledAsIn,
  spellingsOf,
  withSameKeys,
} from '../../language/spelling';
import {anywhere, asPhrase, stillTyping} from '../../language/tiers';
import {rewrite, type Word, wordsOf} from '../../language/words';
import type {Queries} from '../../platform/database';
import {readKnownWords} from '../../records/searchEntries';
import {readMet} from '../../records/searchHits';

const MOST_WORDS = 12;

interface Correction {
  candidate: Word[];
  title: string;
}

/** The places where one word alone keeps the query from being a phrase in some title. */
async function findOddPlaces(db: Queries, typed: Word[]): Promise<number[]> {
  const places = [...typed.keys()];
  if (typed.length <= 3) {
    return typed.length === 1 ? [] : places;
  }
  const odd = await readMet(db, places, at =>
    all(...[typed.slice(0, at), typed.slice(at + 1)].filter(run => run.length > 1).map(sideBySide)),
  );
  return odd.map(({candidate}) => candidate);
}

/** Tries the smallest changes first. */
async function findCorrection(db: Queries, typed: Word[]): Promise<Correction | undefined> {
  const spellings = typed.map(spellingsOf);
  const doubts = doubtsAbout(typed, spellings, await readKnownWords(db, spellings.flat()));
  const [sameKeys, respelled] = [withSameKeys(doubts), replacingUnknown(doubts)];
  const best = async (guesses: Word[][], conditionOf = asPhrase): Promise<Correction | undefined> =>
    (await readMet(db, guesses, conditionOf))[0];
  const asUnfinishedPhrase = (guess: Word[]): Condition => asPhrase(stillTyping(guess, typed));

  return (
    (await best(sameKeys, asUnfinishedPhrase)) ??
    (await best(respelled)) ??
    (await best(replacingOne(doubts, await findOddPlaces(db, typed)))) ??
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
