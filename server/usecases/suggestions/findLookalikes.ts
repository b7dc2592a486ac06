import {fold} from '../../language/fold';
import {headsOf, laterHeadsOf} from '../../language/titleHeads';
import {hasAccents, isSyllable, type Word, wordsOf} from '../../language/words';
import type {Queries} from '../../platform/database';
import {type Namesake, readShelves, type Shelf, type Source} from '../../records/candidates';
import {spellName} from '../../records/searchEntries';
import {compare, type Lookalikes, lookalikesOf, wordsIn} from './likeness';

const ENOUGH_CLOSE = 6;
/** Only the latest products of a history are looked for further, which bounds the work. */
const MOST_SOUGHT = 4;
const ELSEWHERE = 0.8;
const BY_OTHER_NAME = 0.9;
const FEWEST_OF_A_KIND = 3;
/** A brand that could pass for a syllable is told by the dash after it: "Chaang - Bộ cộc". */
const BRAND_APART = /^\w+\s*[-–|]\s/;
const BRACKETS = /[[\](){}【】]/g;

export type WithLookalikes<From> = From & {lookalikes: Lookalikes};

interface Search extends Shelf {
  source: WithLookalikes<Source>;
  /** Where this name stands, if the title's own starts with a brand. */
  side?: 'behindBrand' | 'beforeBrand';
}

function headOf(title: string): Word[] {
  return headsOf(title, wordsOf(title)).at(-1) ?? [];
}

export function startsWithForeignWord({title, name}: Source): boolean {
  return BRAND_APART.test(title) || !isSyllable(fold(name.split(/[ _]/, 1)[0] ?? ''));
}

/** The name behind a brand, "YAOLI Dép da", or else before it, "[Kem trắng nách] Extra". */
function besideBrand(source: WithLookalikes<Source>): Search[] {
  const {item, category, title} = source;
  const head = headOf(title.replace(BRAND_APART, ''));
  const later = laterHeadsOf(head).at(-1) ?? (BRAND_APART.test(title) ? head : []);
  const isBehind = later.slice(0, 2).some(hasAccents);
  const name = spellName(isBehind ? later : headOf(title.replace(BRACKETS, ' ')));
  const side = isBehind ? 'behindBrand' : 'beforeBrand';
  return name === '' || name === source.name ? [] : [{source, item, category, name, side}];
}

/** In the other categories that have a name with the same first `length` words. */
export function elsewhere({item, category, name}: Source, length: number): Shelf {
  return {item, category, name, starts: `${wordsIn(name).slice(0, length).join(' ')} `};
}

function hasEnoughClose({lookalikes}: WithLookalikes<Source>): boolean {
  return [...lookalikes.values()].filter(({isClose}) => isClose).length >= ENOUGH_CLOSE;
}

/** With few close lookalikes the first word has to do, since "Võng dù" is like "Võng lưới". */
export function atLeastByFirstWord<From extends WithLookalikes<Source>>(source: From): From {
  if (hasEnoughClose(source)) {
    return source;
  }
  const lookalikes: Lookalikes = new Map();
  source.lookalikes.forEach(({likeness}, item) => lookalikes.set(item, {likeness, isClose: true}));
  return {...source, lookalikes};
}

function searchesFor(source: WithLookalikes<Source>): Search[] {
  if (hasEnoughClose(source) || source.name === '') {
    return [];
  }
  return [
    {source, ...elsewhere(source, source.name.includes('_') ? 1 : 2)},
    ...(startsWithForeignWord(source) ? besideBrand(source) : []),
  ];
}

function addFound({source, name, starts, side}: Search, namesakes: Namesake[]): void {
  // A first word tells more than a brand does, if it is one that goods are commonly named by.
  const isKind = side === 'behindBrand' && namesakes.length >= FEWEST_OF_A_KIND;
  const found = compare({name, price: source.price}, namesakes, starts ? ELSEWHERE : BY_OTHER_NAME);
  found.forEach(({likeness, isClose}, item) => {
    const counts = isClose || isKind || side === 'beforeBrand';
    if (counts && item !== source.item && !source.lookalikes.get(item)?.isClose) {
      source.lookalikes.set(item, {likeness, isClose: isClose || isKind});
    }
  });
}

/** A product with few close lookalikes is also sought in other categories, and by another name. */
export async function findLookalikes<From extends Source>(
  db: Queries,
  products: From[],
  reach: number,
): Promise<WithLookalikes<From>[]> {
  const sources = products.map(product => ({...product, lookalikes: lookalikesOf(product)}));
  const searches = sources.slice(0, MOST_SOUGHT).flatMap(searchesFor);
  const shelves = searches.map(({item, category, name, starts}) => ({
    item,
    category,
    name,
    starts,
  }));
  const found = await readShelves(db, shelves, reach);
  searches.forEach((search, at) => addFound(search, found[at] ?? []));
  return sources;
}
