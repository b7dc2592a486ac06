import type {Source} from '../../records/candidates';

/** By how many words two names share at their start. */
const BY_START = [0, 0.55, 0.77, 0.94, 0.97];
const SAME_KIND = 0.6;
const SAME_CATEGORY = 0.15;
const BEST_SELLER_DECAY = 0.97;
// The most that each of these can take off.
const OTHER_WORDS = 0.25;
const OTHER_PRICE = 0.2;
const FEW_SALES = 0.04;

function asBestSellers(items: number[], likeness: number): [number, number][] {
  return items.map((item, at) => [item, likeness * BEST_SELLER_DECAY ** at]);
}

/** How like the source each of its lookalikes is, from 0 to 1. */
export function lookalikesOf(source: Source): Map<number, number> {
  const likenesses = new Map(asBestSellers(source.sameKind, SAME_KIND));
  const own = source.name.trimEnd().split(' ');
  for (const [item, name, price, sold] of source.namesakes) {
    const words = name.trimEnd().split(' ');
    const parted = own.findIndex((word, at) => word !== words[at]);
    const start = BY_START[parted] ?? 1;
    const sharedWords = own.filter(word => words.includes(word)).length / own.length;
    const priceRatio = (Math.min(price, source.price) + 1) / (Math.max(price, source.price) + 1);
    const likeness =
      start *
      (1 - OTHER_WORDS * (1 - sharedWords)) *
      (1 - OTHER_PRICE * (1 - Math.sqrt(priceRatio))) *
      (1 - FEW_SALES / Math.log10(10 + sold));
    likenesses.set(item, likeness);
  }
  likenesses.delete(source.item);
  return likenesses;
}

export function shelfmatesOf(source: Source): Map<number, number> {
  return new Map(asBestSellers(source.sameCategory, SAME_CATEGORY));
}
