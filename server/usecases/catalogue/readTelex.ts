import {
  allOf,
  anyOf,
  type Condition,
  has,
  hasAsWritten,
  sameAccents,
  sideBySide,
  startsWith,
} from '../../language/conditions';
import {wordingsOf} from '../../language/dialects';
import {isMalformed} from '../../language/syllables';
import {fromTelex, telexReadings, withOneStroke} from '../../language/telex';
import {beginningTerm, headTerm} from '../../language/terms';
import {asPhrase, matchesAtAll, stillTyping} from '../../language/tiers';
import {hasAccents, rewrite, type Word, wordsOf} from '../../language/words';
import type {Queries} from '../../platform/database';
import {readKnownWords} from '../../records/searchEntries';
import {readCounts, readMet} from '../../records/searchHits';

/** A reading must name this many products for each that has the keys themselves as a word. */
const OUTWEIGHS = 30;
/** One that adds a stroke must have this many for each of the literal one's. */
const OUTWEIGHS_WITH_STROKE = 10;

function saysExactly(reading: Word[]): Condition {
  return anyOf(...wordingsOf(reading).map(words => allOf(sideBySide(words), sameAccents(words))));
}

/** The keys may also be a foreign word, `max`, or the beginning of one, `sams`. */
async function readLoneWord(db: Queries, keys: Word): Promise<Word[] | undefined> {
  const reading = [fromTelex(keys)];
  const beginning = beginningTerm(keys.plain);
  const [whole = 0, begun = 0, namesBegun = 0, said = 0, named = 0] = await readCounts(db, [
    hasAsWritten(keys),
    has(beginning),
    has(headTerm(beginning)),
    saysExactly(reading),
    anyOf(...wordingsOf(reading).map(words => allOf(startsWith(words, 2), sameAccents(words)))),
  ]);
  const isMeant = (whole === 0 && said > begun) || named > Math.max(OUTWEIGHS * whole, namesBegun);
  return isMeant ? reading : undefined;
}

async function readWords(db: Queries, typed: Word[], keys: Word[]): Promise<Word[] | undefined> {
  const known = await readKnownWords(
    db,
    keys.map(({plain}) => plain),
  );
  const isReal = (word?: Word): boolean => !!word && known.has(word.plain);
  // `xe ddap` has a doubled key, even if some seller wrote "xe đap".
  const readings = telexReadings(typed, isReal).filter(words => !words.some(isMalformed));
  const stroked = withOneStroke(readings[0] ?? [], at => isReal(typed[at]));
  const guesses = [...readings, ...stroked];
  const [whole = 0, begun = 0, ...said] = await readCounts(db, [
    allOf(sideBySide(typed), ...keys.map(hasAsWritten)),
    asPhrase(stillTyping(typed, typed)),
    ...guesses.map(saysExactly),
  ]);
  if (whole > 0) {
    return undefined;
  }
  const weights = said.map((count, at) =>
    at < readings.length ? count : count / OUTWEIGHS_WITH_STROKE,
  );
  const most = Math.max(...weights);
  if (most > begun) {
    return guesses[weights.indexOf(most)];
  }
  // One word that reads as Telex may be a slip, as `tarng` is. Two that no title has are not.
  const isSure = keys.filter(({plain}) => !known.has(plain)).length > 1;
  return isSure ? (await readMet(db, readings, matchesAtAll))[0]?.candidate : undefined;
}

/** The query as a Telex keyboard would have written it, if the titles on sale show that it was meant so. */
export async function readTelex(db: Queries, query: string): Promise<string | undefined> {
  const typed = wordsOf(query);
  const keys = typed.some(hasAccents) ? [] : typed.filter(word => fromTelex(word) !== word);
  if (!keys[0]) {
    return undefined;
  }
  const reading = await (typed.length === 1
    ? readLoneWord(db, keys[0])
    : readWords(db, typed, keys));
  return reading && rewrite(query, reading);
}
