import type {Act, Reason} from '../../../models/suggestions';
import {DAY, later, vietnamDay} from '../../../models/time';
import type {Queries} from '../../platform/database';
import {
  type Candidate,
  type Offered,
  REACH,
  readCandidates,
  readNewest,
  readSources,
  type Source,
  type Titled,
} from '../../records/candidates';
import {atLeastByFirstWord, findLookalikes} from './findLookalikes';
import {isIntimate} from './intimateGoods';
import {mixInterests} from './mixInterests';
import {mixStores} from './mixStores';
import {RECENT} from './model';
import {inOrderOf, type Ranked, rankFrom} from './rank';

const MOST_RANKED = 160;
const FACTORY_IS_NEW_FOR = 30 * DAY;
const NEW_FACTORY_EVERY = 6;
/** One look must not fill a screen that others may see. */
const MOST_INTIMATE = 4;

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

type Rank = Ranked<Source & {act: Act}>;

/** Of intimate goods, keeps only the first few that are alike to one in the history. */
function discreetly(ranked: [Offered, Rank][]): [Offered, Rank][] {
  let kept = 0;
  return ranked.filter(
    ([goods, {from, isAlike}]) =>
      !isIntimate(goods) || (isAlike && isIntimate(from) && ++kept <= MOST_INTIMATE),
  );
}

function reasonFor({item, storeId, category, sold}: Offered, {from, isAlike}: Rank): Reason {
  const {title, act} = from;
  if (isAlike) {
    return {kind: act, title};
  }
  if (sold > 0 && from.sameCategory.includes(item)) {
    return {kind: 'popular', category};
  }
  if (category === from.category) {
    return {kind: 'sameCategory', title};
  }
  // With neither in common, shoppers or a name have linked the two.
  return {kind: storeId === from.storeId ? 'sameFactory' : act, title};
}

function oneOfEachStore(offered: Titled[]): Titled[] {
  const stores = new Set<string>();
  return offered.filter(
    goods => !stores.has(goods.storeId) && !isIntimate(goods) && stores.add(goods.storeId),
  );
}

function because({item, id, storeId}: Candidate, reason: Reason): Recommended {
  return {item, id, storeId, reason};
}

export const recommend: Recommender = async (db, userId, now, needed) => {
  const history = await readSources(db, userId, RECENT);
  if (history.length === 0) {
    return [];
  }
  const sources = (await findLookalikes(db, history, REACH.inHistory.shelf)).map(
    atLeastByFirstWord,
  );
  const {alike, rest: filler} = rankFrom(sources, MOST_RANKED);
  const ranked = [...mixInterests(alike, sources, MOST_RANKED), ...filler];
  const factories = {
    since: later(now, -FACTORY_IS_NEW_FOR),
    categories: [...new Set(history.map(({category}) => category))],
    draw: userId + vietnamDay(now),
  };

  async function arrange(best: typeof ranked, rest: Recommended[]): Promise<Recommended[]> {
    const items = best.map(({item}) => item);
    const {offered, fromNewFactories} = await readCandidates(db, userId, items, factories);
    const list = discreetly(inOrderOf(best, offered))
      .map(([candidate, rank]) => because(candidate, reasonFor(candidate, rank)))
      .concat(rest);
    oneOfEachStore(fromNewFactories).forEach((candidate, at) =>
      list.splice((at + 1) * NEW_FACTORY_EVERY - 1, 0, because(candidate, {kind: 'newFactory'})),
    );
    const seen = new Set(history.map(({item}) => item));
    return mixStores(list.filter(({item}) => !seen.has(item) && seen.add(item)));
  }

  const start = (await arrange(ranked.slice(0, 2 * needed), [UNREAD])).slice(0, needed);
  if (!start.includes(UNREAD)) {
    return start;
  }
  const newest = (await readNewest(db, userId))
    .filter(goods => !isIntimate(goods))
    .map(goods => because(goods, {kind: 'newest'}));
  return arrange(ranked, newest);
};
