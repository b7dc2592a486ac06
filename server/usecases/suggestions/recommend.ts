import type {Reason} from '../../../models/suggestions';
import {DAY, later, vietnamDay} from '../../../models/time';
import type {Queries} from '../../platform/database';
import {
  type Candidate,
  readCandidates,
  readNewest,
  readSources,
  type Source,
} from '../../records/candidates';
import {lookalikesOf, shelfmatesOf} from './likeness';
import {mixStores} from './mixStores';
import {asVotes, RECENT, type Scored, scoreNeighbours, weightOfLikeness} from './model';
import type {Neighbours} from './Tally';

const MOST_RANKED = 160;
const FACTORY_IS_NEW_FOR = 30 * DAY;
const NEW_FACTORY_EVERY = 6;

type Recommended = Candidate & {reason: Reason};

/** What is suggested to a user, in order. It may stop once it has as many as are `needed`. */
export type Recommender = (
  db: Queries,
  userId: string,
  now: Date,
  needed: number,
) => Promise<Recommended[]>;

/** Stands for the rest of a list. Being of no store, it is placed as soon as the mix needs more. */
const UNREAD: Recommended = {item: 0, id: '', storeId: '', reason: {kind: 'newest'}};

/** Lookalikes are read as they are now, so a product needs no sale or rebuild to take part. */
function neighboursOf(source: Source): Neighbours {
  const lookalikes = new Map([...shelfmatesOf(source), ...lookalikesOf(source)]);
  const [items, weights] = [source.items.slice(), source.weights.slice()];
  lookalikes.forEach((likeness, item) => {
    const learnt = source.items.indexOf(item);
    const at = learnt < 0 ? items.push(item) - 1 : learnt;
    weights[at] = Math.max(weightOfLikeness(likeness), weights[at] ?? 0);
  });
  return asVotes({items, weights});
}

type Ranked<From> = Scored<{from: From}>;

/** What these products lead to, the best first. */
export function rankFrom<From extends Source>(sources: From[]): Ranked<From>[] {
  const scored = scoreNeighbours(
    sources.map(from => ({from, item: from.item, neighbours: neighboursOf(from)})),
  );
  const least = new Float64Array(scored.map(({score}) => score)).sort().at(-MOST_RANKED) ?? 0;
  return scored
    .filter(({score}) => score >= least)
    .sort((a, b) => b.score - a.score || b.item - a.item)
    .slice(0, MOST_RANKED);
}

/** The candidates in the order of their ranks, each with the product that led to it. */
export function inOrderOf<From>(
  ranked: Ranked<From>[],
  candidates: Candidate[],
): [Candidate, From][] {
  const byItem = new Map(candidates.map(candidate => [candidate.item, candidate]));
  return ranked
    .filter(({item}) => byItem.has(item))
    .map(({item, source}) => [byItem.get(item) as Candidate, source.from]);
}

function because({item, id, storeId}: Candidate, reason: Reason): Recommended {
  return {item, id, storeId, reason};
}

export const recommend: Recommender = async (db, userId, now, needed) => {
  const history = await readSources(db, userId, RECENT);
  if (history.length === 0) {
    return [];
  }
  const ranked = rankFrom(history);
  const factories = {
    since: later(now, -FACTORY_IS_NEW_FOR),
    categories: [...new Set(history.map(({category}) => category))],
    draw: userId + vietnamDay(now),
  };

  async function arrange(best: typeof ranked, rest: Recommended[]): Promise<Recommended[]> {
    const items = best.map(({item}) => item);
    const {offered, fromNewFactories} = await readCandidates(db, userId, items, factories);
    const list = inOrderOf(best, offered)
      .map(([candidate, {act, title}]) => because(candidate, {kind: act, title}))
      .concat(rest);
    fromNewFactories.forEach((candidate, at) =>
      list.splice((at + 1) * NEW_FACTORY_EVERY - 1, 0, because(candidate, {kind: 'newFactory'})),
    );
    const seen = new Set(history.map(({item}) => item));
    return mixStores(list.filter(({item}) => !seen.has(item) && seen.add(item)));
  }

  const start = (await arrange(ranked.slice(0, 2 * needed), [UNREAD])).slice(0, needed);
  if (!start.includes(UNREAD)) {
    return start;
  }
  const newest = (await readNewest(db, userId)).map(goods => because(goods, {kind: 'newest'}));
  return arrange(ranked, newest);
};
