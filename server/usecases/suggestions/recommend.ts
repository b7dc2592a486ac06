import type {Reason} from '../../../models/suggestions';
import {DAY, later, vietnamDay} from '../../../models/time';
import type {Queries} from '../../platform/database';
import {
  type Candidate,
  readFromNewFactories,
  readNewest,
  readOffered,
  readSources,
  type Source,
} from '../../records/candidates';
import {mixStores} from './mixStores';
import {RECENT, scoreNeighbours, weightOfLikeness} from './model';
import type {Neighbours} from './Tally';

const MOST_RANKED = 160;
const LIKENESS = {sameKind: 0.9, sameCategory: 0.3};
const LOOKALIKE_DECAY = 0.97;
const FACTORY_IS_NEW_FOR = 30 * DAY;
const NEW_FACTORY_EVERY = 6;

type Recommended = Candidate & {reason: Reason};

/** Everything that is suggested to a user, in order. */
export type Recommender = (db: Queries, userId: string, now: Date) => Promise<Recommended[]>;

/** Lookalikes are read as they are now, so a product needs no sale or rebuild to take part. */
function neighboursOf(source: Source): Neighbours {
  const weights = new Map<number, number>();
  for (const list of ['sameCategory', 'sameKind'] as const) {
    const weight = weightOfLikeness(LIKENESS[list]);
    source[list].forEach((item, at) => weights.set(item, weight * LOOKALIKE_DECAY ** at));
  }
  source.items.forEach((item, at) =>
    weights.set(item, Math.max(source.weights[at] ?? 0, weights.get(item) ?? 0)),
  );
  return {items: [...weights.keys()], weights: [...weights.values()]};
}

/** What these products lead to and the user can buy, the best first. */
export async function rankFrom<From extends Source>(
  db: Queries,
  sources: From[],
  userId?: string,
): Promise<(Candidate & {source: From})[]> {
  const best = scoreNeighbours(sources.map(from => ({...from, neighbours: neighboursOf(from)})))
    .sort((a, b) => b.score - a.score || b.item - a.item)
    .slice(0, MOST_RANKED);
  const items = best.map(({item}) => item);
  const offered = new Map((await readOffered(db, items, userId)).map(row => [row.item, row]));
  return best.flatMap(({item, source}) => {
    const candidate = offered.get(item);
    return candidate ? {...candidate, source} : [];
  });
}

export const recommend: Recommender = async (db, userId, now) => {
  const history = await readSources(db, userId, RECENT);
  if (history.length === 0) {
    return [];
  }
  const [ranked, fromNewFactories, newest] = await Promise.all([
    rankFrom(db, history, userId),
    readFromNewFactories(db, userId, {
      since: later(now, -FACTORY_IS_NEW_FOR),
      categories: [...new Set(history.map(({category}) => category))],
      draw: userId + vietnamDay(now),
    }),
    readNewest(db, userId),
  ]);

  const list: Recommended[] = [
    ...ranked.map(({source: {act, title}, ...rest}) => ({...rest, reason: {kind: act, title}})),
    ...newest.map(candidate => ({...candidate, reason: {kind: 'newest'} as const})),
  ];
  fromNewFactories.forEach((candidate, at) =>
    list.splice((at + 1) * NEW_FACTORY_EVERY - 1, 0, {...candidate, reason: {kind: 'newFactory'}}),
  );
  const seen = new Set(history.map(({item}) => item));
  return mixStores(list.filter(({item}) => !seen.has(item) && seen.add(item)));
};
