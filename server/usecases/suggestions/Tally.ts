/** Items, and the weight of each. */
export interface Neighbours {
  items: number[];
  weights: number[];
}

/** Sums positive weights for items numbered from 0, many times faster than a Map. */
export class Tally {
  items: number[] = [];
  private readonly sums: Float32Array;

  constructor(size: number) {
    this.sums = new Float32Array(size);
  }

  of(item: number): number {
    return this.sums[item] ?? 0;
  }

  add(item: number, weight: number): void {
    if (this.of(item) === 0) {
      this.items.push(item);
    }
    this.sums[item] = this.of(item) + weight;
  }

  /** Gives the heaviest, and starts again from nothing. */
  take(most: number): Neighbours {
    const least = new Float32Array(this.items.map(item => this.of(item))).sort().at(-most) ?? 0;
    const best = this.items
      .filter(item => this.of(item) >= least)
      .sort((a, b) => this.of(b) - this.of(a))
      .slice(0, most);
    const weights = best.map(item => this.of(item));
    this.clear();
    return {items: best, weights};
  }

  clear(): void {
    this.items.forEach(item => (this.sums[item] = 0));
    this.items = [];
  }
}
