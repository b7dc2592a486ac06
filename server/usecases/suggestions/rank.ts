import type {Offered, Source} from '../../records/candidates';
import type {WithLookalikes} from './findLookalikes';
import {shelfmatesOf} from './likeness';
import {asVotes, RECENT, scoreNeighbours, weightOfLikeness} from './model';
import type {Neighbours} from './Tally';

/** Sharing a store or a category seldom earns a row of the model this much. */
const WANTED_TOGETHER = weightOfLikeness(1);

export interface Ranked<From> {
  item: number;
  score: number;
  /** The product that led to it. */
  from: From;
  /** It is a close lookalike of that product, or shoppers often wanted the two together. */
  isAlike: boolean;
}

/** Lookalikes are read as they are now, so a product needs no sale or rebuild to take part. */
function neighboursOf(source: WithLookalikes<Source>): Neighbours {
  const lookalikes = new Map([...shelfmatesOf(source), ...source.lookalikes]);
  const [items, weights] = [source.items.slice(), source.weights.slice()];
  lookalikes.forEach(({likeness}, item) => {
    const learnt = source.items.indexOf(item);
    const at = learnt < 0 ? items.push(item) - 1 : learnt;
    weights[at] = Math.max(weightOfLikeness(likeness), weights[at] ?? 0);
  });
  return asVotes({items, weights});
}

function alikeOf({items, weights, lookalikes}: WithLookalikes<Source>): Set<number> {
  const alike = new Set(items.filter((_, at) => (weights[at] ?? 0) >= WANTED_TOGETHER));
  lookalikes.forEach(({isClose}, item) => isClose && alike.add(item));
  return alike;
}

function bestFirst<From>(ranked: Ranked<From>[]): Ranked<From>[] {
  return ranked.sort((a, b) => b.score - a.score || b.item - a.item);
}

/** All that is alike to any of these products, and enough of the rest to make `most`. */
export function rankFrom<From extends WithLookalikes<Source>>(
  sources: From[],
  most: number,
): Record<'alike' | 'rest', Ranked<From>[]> {
  const voters = sources.map(from => ({
    from,
    item: from.item,
    neighbours: neighboursOf(from),
    alike: alikeOf(from),
  }));
  const latestAlike = new Map<number, From>();
  for (const {from, alike} of voters.slice(0, RECENT).reverse()) {
    alike.forEach(item => latestAlike.set(item, from));
  }
  const scored = scoreNeighbours(voters);
  const alike = scored
    .filter(({item}) => latestAlike.has(item))
    .map(({item, score, source}) => {
      const from = source.alike.has(item) ? source.from : (latestAlike.get(item) as From);
      return {item, score, from, isAlike: true};
    });
  const rest = (alike.length < most ? scored : [])
    .filter(({item}) => !latestAlike.has(item))
    .map(({item, score, source}) => ({item, score, from: source.from, isAlike: false}));
  return {alike: bestFirst(alike), rest: bestFirst(rest).slice(0, most - alike.length)};
}

/** The candidates in the order of their ranks, each with its rank. */
export function inOrderOf<Rank extends {item: number}>(
  ranked: Rank[],
  candidates: Offered[],
): [Offered, Rank][] {
  const byItem = new Map(candidates.map(candidate => [candidate.item, candidate]));
  return ranked
    .filter(({item}) => byItem.has(item))
    .map(rank => [byItem.get(rank.item) as Offered, rank]);
}
