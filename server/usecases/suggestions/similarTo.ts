import type {Queries} from '../../platform/database';
import {
  type Candidate,
  readBuyable,
  readInCategory,
  readNamesakesElsewhere,
  type Source,
} from '../../records/candidates';
import {lookalikesOf} from './likeness';
import {weightOfLikeness} from './model';
import {inOrderOf, rankFrom} from './recommend';

/** Sharing a store or a category seldom earns a row of the model this much. */
const WANTED_TOGETHER = weightOfLikeness(1);

async function alikeElsewhere(db: Queries, source: Source): Promise<Candidate[]> {
  const likenesses = lookalikesOf({...source, namesakes: await readNamesakesElsewhere(db, source)});
  const likenessOf = ({item}: Candidate): number => likenesses.get(item) ?? 0;
  const offered = await readBuyable(db, [...likenesses.keys()]);
  return offered.sort((a, b) => likenessOf(b) - likenessOf(a) || b.item - a.item);
}

/** What is alike in its category, or else in others. Failing both, the rest of its category. */
export async function similarTo(db: Queries, source: Source): Promise<Candidate[]> {
  const ranked = rankFrom([source]);
  const items = ranked.map(({item}) => item);
  const offered = await readInCategory(db, items, source.category);
  const inCategory = inOrderOf(ranked, offered).map(([candidate]) => candidate);
  const related = new Set([
    ...lookalikesOf(source).keys(),
    ...source.items.filter((_, at) => (source.weights[at] ?? 0) >= WANTED_TOGETHER),
  ]);
  const alike = inCategory.filter(({item}) => related.has(item));
  if (alike.length > 0) {
    return alike;
  }
  const elsewhere = await alikeElsewhere(db, source);
  return elsewhere.length > 0 ? elsewhere : inCategory;
}
