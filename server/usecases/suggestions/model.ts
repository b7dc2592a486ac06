import {type Neighbours, Tally} from './Tally';

// docs/suggestions.md explains these, and `npm run bench -- suggestions` measures a change.
export const RECENT = 20;
const WINDOW = 20;
const KEPT = 100;
const MOST_SHOPPERS = 2000;
const MOST_WITH_ATTRIBUTE = 100;
const DISTANCE_POWER = 0.6;
const BACKWARDS = 0.15;
const LENGTH_POWER = 0.13;
const AGE_POWER = 0.07;
const PAIR_DOUBT = 0.75;
const TREND_POWER = 0.4;
const TREND_DOUBT = 5;
const SOURCE_POWER = 0.5;
const SOURCE_DOUBT = 3;
const TARGET_POWER = 0.15;
const TOGETHER_AND_ALIKE = 1.3;
const ALIKE = 0.05;
const ALIKE_POWER = 1.5;
const ALIKE_POPULARITY_POWER = 0.17;
const FINAL_POWER = 0.72;
const RECENCY_POWER = 1.1;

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
    history.forEach((number, at) => {
      const item = this.items[number] as Item;
      item.histories.push(history);
      item.lateness += (2 * at + 1) / history.length;
    });
  }

  weigh(): Model {
    for (const attribute of this.attributes.values()) {
      attribute.rarity = Math.log(1 + this.items.length / attribute.holders.length) ** 2;
      attribute.holders.sort((a, b) => b.histories.length - a.histories.length);
    }
    for (const item of this.items) {
      item.norm = Math.sqrt(item.attributes.reduce((sum, {rarity}) => sum + rarity, 0)) || 1;
      const shoppers = item.histories.length;
      const trend = ((item.lateness + TREND_DOUBT) / (shoppers + TREND_DOUBT)) ** TREND_POWER;
      item.asTarget = trend * (shoppers + 1) ** -TARGET_POWER;
      item.asLookalike = trend * (shoppers + 1) ** ALIKE_POPULARITY_POWER;
    }
    return new Model(this.items);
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

  constructor(private readonly items: Item[]) {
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
          const nearness = distance ** -DISTANCE_POWER * (at < from ? BACKWARDS : 1);
          this.together.add(item, voice * nearness * (history.length - at) ** -AGE_POWER);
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
        const trust = (count * (1 + PAIR_DOUBT)) / (count + PAIR_DOUBT);
        const together = count * trust * asSource * target.asTarget;
        const alike = weightOfLikeness(likeness) * target.asLookalike;
        this.weights.add(target.number, together * (1 + TOGETHER_AND_ALIKE * likeness) + alike);
      }
    };
    this.countTogether(source);
    this.together.items.forEach(item => weigh(this.items[item] as Item));
    source.attributes.forEach(({holders}) => holders.slice(0, MOST_WITH_ATTRIBUTE).forEach(weigh));
    this.together.clear();
    const {items, weights} = this.weights.take(KEPT);
    return {items, weights: weights.map(weight => weight ** FINAL_POWER)};
  }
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
    const recency = (age + 1) ** -RECENCY_POWER;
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
