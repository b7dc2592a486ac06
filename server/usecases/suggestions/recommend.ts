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
import {findLookalikes} from './findLookalikes';
import {isIntimate} from './intimateGoods';
import {mixInterests} from './mixInterests';
import {mixStores} from './mixStores';
import {RECENT} from './model';
import {inOrderOf, type Ranked, rankFrom} from './rank';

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

/** Nothing for intimate goods that the user has not asked for. */
function reasonFor(
  goods: Offered,
  {from, isAlike}: Ranked<Source & {act: Act}>,
): Reason | undefined {
  const {item, storeId, category, sold} = goods;
  const {title, act} = from;
  if (isIntimate(goods) && !(isAlike && isIntimate(from))) {
    return undefined;
  }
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
  const sources = await findLookalikes(db, history, REACH.inHistory.shelf);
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
    const list = inOrderOf(best, offered)
      .flatMap(([candidate, rank]) => {
        const reason = reasonFor(candidate, rank);
        return reason ? because(candidate, reason) : [];
      })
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
