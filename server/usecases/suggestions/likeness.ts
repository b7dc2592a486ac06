import type {Namesake, Source} from '../../records/candidates';

/** By how many words two names share at their start. */
const BY_START = [0, 0.55, 0.77, 0.94, 0.97];
/** So many words in common tell more than the first alone: "Đèn đuổi muỗi…" and "Đèn bắt muỗi…". */
const MANY_WORDS = 4;
const BY_MANY_WORDS = 0.62;
const SAME_KIND = 0.6;
const SAME_CATEGORY = 0.15;
const BEST_SELLER_DECAY = 0.97;
// The most that each of these can take off.
const OTHER_WORDS = 0.25;
const OTHER_PRICE = 0.2;
const FEW_SALES = 0.04;

export interface Lookalike {
  /** From 0 to 1. */
  likeness: number;
  /** It has more in common than one first word, which may be as broad as "Máy". */
  isClose: boolean;
}

export type Lookalikes = Map<number, Lookalike>;

function asBestSellers(items: number[], best: number, isClose: boolean): Lookalikes {
  return new Map(
    items.map((item, at) => [item, {likeness: best * BEST_SELLER_DECAY ** at, isClose}]),
  );
}

export function wordsIn(name: string): string[] {
  return name.trimEnd().split(' ');
}

/** How like something of this name and price each of its namesakes is. */
export function compare(
  thing: Pick<Source, 'name' | 'price'>,
  namesakes: Namesake[],
  discount = 1,
): Lookalikes {
  const lookalikes: Lookalikes = new Map();
  const own = wordsIn(thing.name);
  const isCompound = thing.name.includes('_');
  // Each word of a name ends in a space, so names are compared without being split.
  const starts = own.map((_, at) => `${own.slice(0, at + 1).join(' ')} `);
  const spaced = own.map(word => ` ${word} `);
  for (const [item, name, price, sold] of namesakes) {
    const parted = starts.findIndex(words => !name.startsWith(words));
    const padded = ` ${name}`;
    const shared = spaced.filter(word => padded.includes(word)).length;
    const start = Math.max(BY_START[parted] ?? 1, shared >= MANY_WORDS ? BY_MANY_WORDS : 0);
    const priceRatio = (Math.min(price, thing.price) + 1) / (Math.max(price, thing.price) + 1);
    const likeness =
      discount *
      start *
      (1 - OTHER_WORDS * (1 - shared / own.length)) *
      (1 - OTHER_PRICE * (1 - Math.sqrt(priceRatio))) *
      (1 - FEW_SALES / Math.log10(10 + sold));
    lookalikes.set(item, {likeness, isClose: isCompound || start >= BY_MANY_WORDS});
  }
  return lookalikes;
}

/** Those of its own category. */
export function lookalikesOf(source: Source): Lookalikes {
  const lookalikes = asBestSellers(source.sameKind, SAME_KIND, true);
  compare(source, source.namesakes).forEach((lookalike, item) => lookalikes.set(item, lookalike));
  lookalikes.delete(source.item);
  return lookalikes;
}

export function shelfmatesOf(source: Source): Lookalikes {
  return asBestSellers(source.sameCategory, SAME_CATEGORY, false);
}
