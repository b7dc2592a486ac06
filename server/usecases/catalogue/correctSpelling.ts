import {allOf, anyOf, type Condition, sideBySide, startsWith} from '../../language/conditions';
import {wordingsOf} from '../../language/dialects';
import {LONGEST_NAME} from '../../language/names';
import {
  doubtsAbout,
  hasSameLetters,
  replacingOne,
  replacingUnknown,
  type Slips,
  spelledAsIn,
  spellingsOf,
  withOneBare,
  withSameKeys,
} from '../../language/spelling';
import {
  anywhere,
  asPhrase,
  matchesAtAll,
  relevanceTiers,
  stillTyping,
  STRONG_TIERS,
} from '../../language/tiers';
import {rewrite, type Word, wordOf, wordsOf} from '../../language/words';
import type {Queries} from '../../platform/database';
import {readKnownWords} from '../../records/searchEntries';
import {isMet, type Met, readCounts, readMet} from '../../records/searchHits';

const MOST_WORDS = 12;
/** A name is common when this many titles start with it. */
const COMMON = 5;
/** Short syllables are nearly all one letter apart, so a changed letter needs more proof than a swap. */
const SAME_LETTERS_ODDS = 5;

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
    (await readMet(db, guesses, conditionOf))
      .map(met => ({
        ...met,
        weight: met.count * (hasSameLetters(met.candidate, typed) ? SAME_LETTERS_ODDS : 1),
      }))
      .toSorted((a, b) => b.weight - a.weight)[0];
  const asUnfinishedPhrase = (guess: Word[]): Condition => asPhrase(stillTyping(guess, typed));
  const asMeant = (guess: Word[]): Condition =>
    sameKeys.includes(guess) ? asUnfinishedPhrase(guess) : asPhrase(guess);

  return (
    (await best([...sameKeys, ...respelled], asMeant)) ??
    (await best(await withOddReplaced())) ??
    (await best(respelled, asUnfinishedPhrase)) ??
    (await best([...sameKeys, ...respelled], anywhere))
  );
}

/** The guesses that many titles start with. Nearly all fail on their rarest term, so that goes first. */
async function findCommonNames(db: Queries, guesses: Word[][]): Promise<Met<Word[]>[]> {
  const common = async (among: Word[][], conditionOf: typeof asPhrase): Promise<Met<Word[]>[]> =>
    (await readMet(db, among, conditionOf)).filter(({count}) => count >= COMMON);
  const likely = await common(guesses, guess =>
    allOf(startsWith(guess, 3), guess.length > 3 ? sideBySide(guess.slice(-2)) : ''),
  );
  return common(
    likely.map(({candidate}) => candidate),
    guess => allOf(startsWith(guess, 3), asPhrase(guess)),
  );
}

/** Where the words are only scattered, a common name that is one slip from them. */
async function findNameMeant(db: Queries, typed: Word[]): Promise<Correction | undefined> {
  if (await isMet(db, anyOf(...wordingsOf(typed).map(asPhrase)))) {
    return undefined;
  }
  const slips = replacingOne(typed, await findSlips(db, typed));
  const names = await findCommonNames(db, [...withOneBare(typed), ...slips]);
  if (names.length === 0) {
    return undefined;
  }
  const [scattered = 0, ofThatKind = 0] = await readCounts(db, [
    matchesAtAll(typed),
    allOf(startsWith(typed, 1), matchesAtAll(typed)),
  ]);
  const name =
    names.find(({candidate, count}) => hasSameLetters(candidate, typed) && count >= scattered) ??
    names.find(({count}) => ofThatKind === 0 && count >= SAME_LETTERS_ODDS * scattered);
  const isStrong = anyOf(...relevanceTiers(typed).slice(0, STRONG_TIERS));
  return name && !(await isMet(db, isStrong)) ? name : undefined;
}

function written(query: string, found?: Correction): string | undefined {
  return (
    found && rewrite(query, spelledAsIn(wordsOf(found.title), found.candidate, wordsOf(query)))
  );
}

/** What a query that finds nothing most likely meant, judged by the titles on sale. */
export async function correctSpelling(db: Queries, query: string): Promise<string | undefined> {
  const typed = wordsOf(query);
  return typed.length <= MOST_WORDS ? written(query, await findCorrection(db, typed)) : undefined;
}

/** What a query most likely meant, if it finds products only by accident. */
export async function correctWeakQuery(db: Queries, query: string): Promise<string | undefined> {
  const typed = wordsOf(query);
  const mayBeName = typed.length > 1 && typed.length <= LONGEST_NAME;
  return mayBeName ? written(query, await findNameMeant(db, typed)) : undefined;
}
