import {type Neighbours, Tally} from './Tally';

// docs/suggestions.md explains these, and `npm run bench -- suggestions` measures a change.
export const RECENT = 20;
const WINDOW = 20;
const KEPT = 100;
const MOST_SHOPPERS = 2000;
const MOST_WITH_ATTRIBUTE = 100;
const DISTANCE_POWER = 0.36;
const BACKWARDS = 0.22;
const BACKWARDS_POWER = 0.7;
const LENGTH_POWER = 0.1;
const PAIR_DOUBT = 2.5;
const SMALL_MARKET = 300;
const MOST_MARKET_DOUBT = 80;
const TREND_POWER = 0.43;
const TREND_DOUBT = 1.7;
const SOURCE_POWER = 0.53;
const SOURCE_DOUBT = 7;
const TARGET_POWER = 0.13;
const TOGETHER_AND_ALIKE = 1.1;
const ALIKE = 0.075;
const ALIKE_POWER = 1.05;
const ALIKE_POPULARITY_POWER = 0.15;
const RARITY_POWER = 3.3;
const FINAL_POWER = 0.69;
const RECENCY_START = 1.9;
const RECENCY_POWER = 1.2;

/** What a likeness from 0 to 1 is worth when no shopper has linked the two items. */
export function weightOfLikeness(likeness: number): number {
  return ALIKE * likeness ** ALIKE_POWER;
}

interface Attribute {
  /** The most popular first. */
  holders: Item[];
  rarity: number;
}

interface Item {
  number: number;
  attributes: Attribute[];
  histories: number[][];
  /** Each history adds from 0, if the item comes at its start, to 2, if at its end. */
  lateness: number;
  norm: number;
  asTarget: number;
  asLookalike: number;
}

/** Gathers items and histories a few at a time, so that a server can answer requests meanwhile. */
export class Evidence {
  private readonly items: Item[] = [];
  private readonly attributes = new Map<string | number, Attribute>();
  private historiesWithPairs = 0;

  /** Items are numbered from 0 in the order that they are added. */
  addItem(names: (string | number)[]): number {
    const number = this.items.length;
    const item: Item = {
      number,
      attributes: [],
      histories: [],
      lateness: 0,
      norm: 1,
      asTarget: 1,
      asLookalike: 1,
    };
    for (const name of new Set(names)) {
      const attribute = this.attributes.get(name) ?? {holders: [], rarity: 0};
      this.attributes.set(name, attribute);
      attribute.holders.push(item);
      item.attributes.push(attribute);
    }
    this.items.push(item);
    return number;
  }

  /** One shopper's items, the oldest first. */
  addHistory(history: number[]): void {
    this.historiesWithPairs += Number(history.length > 1);
    history.forEach((number, at) => {
      const item = this.items[number] as Item;
      item.histories.push(history);
      item.lateness += (2 * at + 1) / history.length;
    });
  }

  weigh(): Model {
    for (const attribute of this.attributes.values()) {
      attribute.rarity = Math.log(1 + this.items.length / attribute.holders.length) ** RARITY_POWER;
      attribute.holders.sort((a, b) => b.histories.length - a.histories.length);
    }
    for (const item of this.items) {
      item.norm = Math.sqrt(item.attributes.reduce((sum, {rarity}) => sum + rarity, 0)) || 1;
      const shoppers = item.histories.length;
      const trend = ((item.lateness + TREND_DOUBT) / (shoppers + TREND_DOUBT)) ** TREND_POWER;
      item.asTarget = trend * (shoppers + 1) ** -TARGET_POWER;
      item.asLookalike = trend * (shoppers + 1) ** ALIKE_POPULARITY_POWER;
    }
    // Among a few shoppers, a pair that one or two have made is mostly chance.
    const doubt = Math.min((SMALL_MARKET / this.historiesWithPairs) ** 2, MOST_MARKET_DOUBT);
    return new Model(this.items, doubt);
  }
}

/** The cosine of their attributes, where rare ones count for more. */
function likenessOf(a: Item, b: Item): number {
  let shared = 0;
  for (const attribute of a.attributes) {
    shared += b.attributes.includes(attribute) ? attribute.rarity : 0;
  }
  return shared / (a.norm * b.norm);
}

class Model {
  private readonly together: Tally;
  private readonly weights: Tally;

  constructor(
    private readonly items: Item[],
    private readonly marketDoubt: number,
  ) {
    this.together = new Tally(items.length);
    this.weights = new Tally(items.length);
  }

  private countTogether({number, histories}: Item): void {
    const sample = histories.slice(-MOST_SHOPPERS);
    for (const history of sample) {
      const from = history.indexOf(number);
      const voice = (history.length ** -LENGTH_POWER * histories.length) / sample.length;
      history.forEach((item, at) => {
        const distance = Math.abs(at - from);
        if (item !== number && distance <= WINDOW) {
          const nearness =
            at < from ? BACKWARDS * distance ** -BACKWARDS_POWER : distance ** -DISTANCE_POWER;
          this.together.add(item, voice * nearness);
        }
      });
    }
  }

  /** What is likely to be wanted after an item. */
  neighboursOf(number: number): Neighbours {
    const source = this.items[number] as Item;
    const asSource = (source.histories.length + SOURCE_DOUBT) ** -SOURCE_POWER;
    const weigh = (target: Item): void => {
      if (target !== source && this.weights.of(target.number) === 0) {
        const likeness = likenessOf(source, target);
        const count = this.together.of(target.number);
        const trust = (count * (1 + PAIR_DOUBT)) / (count + PAIR_DOUBT + this.marketDoubt);
        const together = count * trust * asSource * target.asTarget;
        const alike = weightOfLikeness(likeness) * target.asLookalike;
        this.weights.add(target.number, together * (1 + TOGETHER_AND_ALIKE * likeness) + alike);
      }
    };
    this.countTogether(source);
    this.together.items.forEach(item => weigh(this.items[item] as Item));
    source.attributes.forEach(({holders}) => holders.slice(0, MOST_WITH_ATTRIBUTE).forEach(weigh));
    this.together.clear();
    return this.weights.take(KEPT);
  }
}

/** Gives each item of a history the same say, and lets several votes outweigh one large one. */
export function asVotes({items, weights}: Neighbours): Neighbours {
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return {items, weights: weights.map(weight => (weight / total) ** FINAL_POWER)};
}

export interface Scored<Source> {
  item: number;
  score: number;
  /** The part of the history that gave it the most, and how much. */
  source: Source;
  share: number;
}

/** Scores the neighbours of a shopper's items, which come the latest first, less those items. */
export function scoreNeighbours<Source extends {item: number; neighbours: Neighbours}>(
  history: Source[],
): Scored<Source>[] {
  const scores = new Map<number, Scored<Source>>();
  history.slice(0, RECENT).forEach((source, age) => {
    const recency = (age + RECENCY_START) ** -RECENCY_POWER;
    source.neighbours.items.forEach((item, at) => {
      const share = recency * (source.neighbours.weights[at] ?? 0);
      const known = scores.get(item);
      if (!known || share > known.share) {
        scores.set(item, {item, score: (known?.score ?? 0) + share, source, share});
      } else {
        known.score += share;
      }
    });
  });
  history.forEach(({item}) => scores.delete(item));
  return [...scores.values()];
}
