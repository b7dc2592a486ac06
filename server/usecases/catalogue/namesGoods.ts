import {inSample, totalOf} from '../../language/evidence';
import {isOnlyQuality, isTheThing, waysOfSaying} from '../../language/tiers';
import {VERY_MANY} from '../../language/trust';
import {isSyllable, type Word} from '../../language/words';
import type {Queries} from '../../platform/database';
import {readCounts} from '../../records/searchHits';

const MENTIONS_PER_THING = {exact: 10, rough: 30};
const ACCESSORIES_PER_MENTION = 2;

/**
 * Whether the words name a kind of goods. `yoga` and `giữ nhiệt` do not: few titles start with them,
 * and the many that mention them are no accessories, as those of `macbook` are.
 */
export async function namesGoods(db: Queries, words: Word[]): Promise<boolean> {
  if (isOnlyQuality(words)) {
    return false;
  }
  const {mentioned, asAccessory} = waysOfSaying(words);
  const conditions = [isTheThing(words), mentioned, asAccessory];
  const counts = await readCounts(db, [...conditions, ...conditions.map(inSample)]);
  const [things = 0, mentions = 0, accessories = 0] = conditions.map((_, at) =>
    totalOf(counts[at] ?? 0, counts[conditions.length + at] ?? 0),
  );
  // A lone syllable is also half of other names, and a count from the sample can be far too low.
  const isRough = things >= VERY_MANY || (words.length === 1 && isSyllable(words[0]?.plain ?? ''));
  return (
    mentions <= things * MENTIONS_PER_THING[isRough ? 'rough' : 'exact'] ||
    accessories >= mentions * ACCESSORIES_PER_MENTION
  );
}
