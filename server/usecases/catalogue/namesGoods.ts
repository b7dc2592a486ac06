import type {Condition} from '../../language/conditions';
import {inSample} from '../../language/evidence';
import {isOnlyQuality, isTheThing, waysOfSaying} from '../../language/tiers';
import {VERY_MANY} from '../../language/trust';
import {isSyllable, type Word} from '../../language/words';
import type {Queries} from '../../platform/database';
import {readCounts} from '../../records/searchHits';

const MENTIONS_PER_THING = {exact: 10, rough: 30};
const ACCESSORIES_PER_MENTION = 2;
const ENOUGH_SAMPLED = 5;

/** A count first gathers every match, so a larger sample is asked only where a smaller has few. */
async function estimateCounts(db: Queries, conditions: Condition[]): Promise<number[]> {
  const totals = new Map<Condition, number>();
  let unsure = conditions;
  for (const stride of [512, 64, 1] as const) {
    const asked = unsure.map(condition => (stride === 1 ? condition : inSample(condition, stride)));
    const counts = asked.length > 0 ? await readCounts(db, asked) : [];
    unsure = unsure.filter((condition, at) => {
      const count = counts[at] ?? 0;
      // A full count stops at 100, and the sample then knows better.
      const sampled = count === VERY_MANY ? (totals.get(condition) ?? 0) : 0;
      totals.set(condition, Math.max(count * stride, sampled));
      return count < ENOUGH_SAMPLED;
    });
  }
  return conditions.map(condition => totals.get(condition) ?? 0);
}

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
  const [things = 0, mentions = 0, accessories = 0] = await estimateCounts(db, conditions);
  // A lone syllable is also half of other names, and a count from the sample can be far too low.
  const isRough = things >= VERY_MANY || (words.length === 1 && isSyllable(words[0]?.plain ?? ''));
  return (
    mentions <= things * MENTIONS_PER_THING[isRough ? 'rough' : 'exact'] ||
    accessories >= mentions * ACCESSORIES_PER_MENTION
  );
}
