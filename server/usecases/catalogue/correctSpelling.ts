import {allOf, type Condition, sideBySide, startsWith} from '../../language/conditions';
import {conditionsFor, inSample, type Trial, winnerOf} from '../../language/evidence';
import {LONGEST_NAME} from '../../language/names';
import {
  accentChangesOf,
  canBeMisspelled,
  changesOf,
  changingEach,
  type Draft,
  type Guess,
  withAccents,
} from '../../language/spelling';
import {isWellFormed} from '../../language/syllables';
import {anywhere, asPhrase, stillTyping} from '../../language/tiers';
import {matchesToTrust, trustedCompletion, trustedMatch, VERY_MANY} from '../../language/trust';
import {rewrite, type Word, wordsOf} from '../../language/words';
import type {Queries} from '../../platform/database';
import {readKnownWords} from '../../records/searchEntries';
import {readCounts, readMet} from '../../records/searchHits';

const MOST_WORDS = 12;
const MOST_WEIGHED = 5;
/** Words that find something give way only to a name that starts this many titles. */
const COMMON = 3;

/** The places of the words that each alone keep the query from being a phrase in some title. */
async function findOddPlaces(db: Queries, typed: Word[]): Promise<number[]> {
  if (typed.length <= LONGEST_NAME) {
    return [...typed.keys()];
  }
  const odd = await readMet(db, [...typed.keys()], at =>
    allOf(
      ...[typed.slice(0, at), typed.slice(at + 1)].filter(run => run.length > 1).map(sideBySide),
    ),
  );
  return odd.map(({candidate}) => candidate);
}

/** Changes every word that no title has, or else any one word. */
async function findDrafts(
  db: Queries,
  typed: Word[],
): Promise<{drafts: Draft[]; hasUnknown: boolean}> {
  const known = await readKnownWords(
    db,
    typed.map(({plain}) => plain),
  );
  const unknown = typed.flatMap((word, at) =>
    canBeMisspelled(word) && !known.has(word.plain) ? [at] : [],
  );
  const hasUnknown = unknown.length > 0;
  const places = hasUnknown ? unknown : await findOddPlaces(db, typed);
  const changes = typed.flatMap((word, at) =>
    places.includes(at) ? changesOf(word, at, hasUnknown) : [],
  );
  const real = await readKnownWords(
    db,
    changes.map(({plain}) => plain),
  );
  const possible = changes.filter(({plain}) => real.has(plain));
  const lists = hasUnknown
    ? unknown.map(place => possible.filter(({at}) => at === place))
    : [[...accentChangesOf(typed), ...possible]];
  return {drafts: changingEach(typed, lists), hasUnknown};
}

/** A lone word may be a foreign name, which follows its class: "Giày sneaker". */
function asName(words: Word[]): Condition {
  return allOf(
    words.length > 1 ? startsWith(words, 3) : '',
    words.length === 2 ? '' : asPhrase(words),
  );
}

/** The few guesses that are worth weighing, judged by one cheap count of their letters. */
async function shortlist(
  db: Queries,
  typed: Word[],
  drafts: Draft[],
  conditionOf: (words: Word[]) => Condition,
  fewest = 1,
): Promise<Guess[]> {
  return (await readMet(db, drafts, ({words}) => conditionOf(words)))
    .filter(({count}) => count >= fewest)
    .toSorted((a, b) => b.count * b.candidate.likelihood - a.count * a.candidate.likelihood)
    .map(({candidate}) => withAccents(candidate, typed))
    .filter(guesses => guesses.length > 0)
    .slice(0, MOST_WEIGHED)
    .flat();
}

/** The guess with the most evidence for its likelihood, if that outweighs the words as typed. */
async function weigh(db: Queries, trial: Trial): Promise<Word[] | undefined> {
  if (trial.guesses.length === 0) {
    return undefined;
  }
  const conditions = conditionsFor(trial);
  const counts = await readCounts(db, conditions);
  return winnerOf(trial, condition => counts[conditions.indexOf(condition)] ?? 0);
}

async function findMeant(
  db: Queries,
  typed: Word[],
  isFound: boolean,
): Promise<Word[] | undefined> {
  const {drafts, hasUnknown} = await findDrafts(db, typed);
  const guesses = await (isFound
    ? shortlist(db, typed, drafts, asName, COMMON)
    : shortlist(db, typed, drafts, asPhrase));
  const meant = await weigh(db, {typed, isFound, guesses, isLoose: false});
  if (meant || isFound || !hasUnknown) {
    return meant;
  }
  // A word that no title has is wrong even where the others are scattered or unfinished.
  const loose = await shortlist(db, typed, drafts, words => anywhere(stillTyping(words, typed)));
  return weigh(db, {typed, isFound, guesses: loose, isLoose: true});
}

/** Whether words that some titles match are meant as typed, whatever else is near them. */
async function standsAsFound(db: Queries, typed: Word[]): Promise<boolean> {
  // Any lone syllable is one slip from a commoner one, and so are a word's first two letters.
  const isSyllableOrStart = (word: Word): boolean => isWellFormed(word) || word.plain.length <= 2;
  if (typed.length > LONGEST_NAME || (typed.length === 1 && typed.every(isSyllableOrStart))) {
    return true;
  }
  // A count first gathers every match, so a common phrase is told from the sample.
  const needed = matchesToTrust(typed);
  const [sampled = 0] = await readCounts(db, [inSample(asPhrase(typed))]);
  if (sampled >= needed) {
    return true;
  }
  const [matches = 0, completions = 0] = await readCounts(db, [
    trustedMatch(typed),
    ...trustedCompletion(typed),
  ]);
  return matches >= needed || completions >= VERY_MANY;
}

/** What a query most likely meant, judged by the titles on sale. `isFound` if some match it as typed. */
export async function correctSpelling(
  db: Queries,
  query: string,
  isFound = false,
): Promise<string | undefined> {
  const typed = wordsOf(query);
  const stands = isFound ? await standsAsFound(db, typed) : typed.length > MOST_WORDS;
  const meant = stands ? undefined : await findMeant(db, typed, isFound);
  return meant && rewrite(query, meant);
}
