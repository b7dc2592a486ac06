/** Runs work one piece at a time, in the order given. */
export class Turns {
  private readonly unfinished = new Set<Promise<unknown>>();

  take<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = Promise.allSettled(this.unfinished)
      .then(work)
      .finally(() => this.unfinished.delete(turn));
    this.unfinished.add(turn);
    return turn;
  }

  /** Waits for the work given so far, and tells whether all that was unfinished succeeded. */
  async allSucceed(): Promise<boolean> {
    return (await Promise.allSettled(this.unfinished)).every(({status}) => status === 'fulfilled');
  }
}
