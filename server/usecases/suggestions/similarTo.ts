import type {Queries} from '../../platform/database';
import {type Offered, REACH, readBuyable, readShelves, type Source} from '../../records/candidates';
import {elsewhere, findLookalikes, startsWithForeignWord} from './findLookalikes';
import {isIntimate} from './intimateGoods';
import {compare} from './likeness';
import {inOrderOf, rankFrom} from './rank';

const MOST_RANKED = 160;
const REACH_BY_FIRST_WORD = 3;
/** With this many that are alike, those that share only a first word are left out. */
const ENOUGH_ALIKE = 6;
/** So they are with this many in other categories, since the thing is then out of its usual one. */
const ENOUGH_ELSEWHERE = 3;
/** Its goods have nothing in common. */
const MIXED_CATEGORY = 'other';

async function readFitting(db: Queries, source: Source, items: number[]): Promise<Offered[]> {
  return (await readBuyable(db, items)).filter(goods => !isIntimate(goods) || isIntimate(source));
}

async function byFirstWordElsewhere(db: Queries, source: Source): Promise<Offered[]> {
  const [namesakes = []] = await readShelves(db, [elsewhere(source, 1)], REACH_BY_FIRST_WORD);
  const lookalikes = compare(source, namesakes);
  const likenessOf = ({item}: Offered): number => lookalikes.get(item)?.likeness ?? 0;
  const offered = await readFitting(db, source, [...lookalikes.keys()]);
  return offered.sort((a, b) => likenessOf(b) - likenessOf(a) || b.item - a.item);
}

/** What is alike, then what shares its first word. Failing both, the rest of its category. */
export async function similarTo(db: Queries, source: Source): Promise<Offered[]> {
  const sources = await findLookalikes(db, [source], REACH.forOne.shelf);
  const {alike, rest} = rankFrom(sources, MOST_RANKED);
  const ranked = [...alike.slice(0, MOST_RANKED), ...rest];
  const items = ranked.map(({item}) => item);
  const offered = inOrderOf(ranked, await readFitting(db, source, items)).filter(
    ([{item, category}, {from}]) => category === source.category || from.lookalikes.has(item),
  );
  const close = offered.filter(([, {isAlike}]) => isAlike);
  const away = close.filter(([{category}]) => category !== source.category);
  const namesakes =
    close.length >= ENOUGH_ALIKE || away.length >= ENOUGH_ELSEWHERE
      ? close
      : offered.filter(([, {item, from, isAlike}]) => isAlike || from.lookalikes.has(item));
  if (namesakes.length > 0) {
    return namesakes.map(([candidate]) => candidate);
  }
  // A foreign word in another category is seldom the same thing, or even the same brand.
  const distant = startsWithForeignWord(source) ? [] : await byFirstWordElsewhere(db, source);
  // One or two may share the word by chance, as a kettle does with a teapot.
  const shelfmates =
    distant.length < ENOUGH_ELSEWHERE && source.category !== MIXED_CATEGORY ? offered : [];
  return [...distant, ...shelfmates.map(([candidate]) => candidate)];
}
