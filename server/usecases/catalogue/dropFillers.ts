import {anyOf} from '../../language/conditions';
import {withoutFillers} from '../../language/fillers';
import {
  asPhrase,
  isTheThing,
  relevanceTiers,
  stillTyping,
  STRONG_TIERS,
} from '../../language/tiers';
import {VERY_MANY} from '../../language/trust';
import {stretchOf, type Word, wordsOf} from '../../language/words';
import type {Queries} from '../../platform/database';
import {isMet, readCounts} from '../../records/searchHits';

const OUTWEIGHS = 3;

async function standsAsTyped(db: Queries, typed: Word[], name: Word[]): Promise<boolean> {
  if (name[0] === typed[0]) {
    return isMet(db, anyOf(...relevanceTiers(typed).slice(0, STRONG_TIERS)));
  }
  // `mua he` is a phrase in many titles. `mua giày` is in a few too, but far more are shoes.
  const [said = 0, named = 0] = await readCounts(db, [
    asPhrase(stillTyping(typed, typed)),
    isTheThing(name),
  ]);
  return said >= VERY_MANY || (said > 0 && named < Math.min(OUTWEIGHS * said, VERY_MANY));
}

/** `nồi chiên` for `mua nồi chiên giá rẻ`, unless the titles show that every word belongs. */
export async function dropFillers(db: Queries, query: string): Promise<string | undefined> {
  const typed = wordsOf(query);
  const name = withoutFillers(typed);
  if (name === typed || (await standsAsTyped(db, typed, name))) {
    return undefined;
  }
  return stretchOf(
    query,
    typed.findIndex(word => word === name[0]),
    name.length,
  );
}
