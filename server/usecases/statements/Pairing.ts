import {MINUTE} from '../../../models/time';
import {mayBeSame, shareNumber, type Sighting} from './sameTransfer';

function isSurely(row: Sighting, receipt: Sighting): boolean {
  return shareNumber(row, receipt) || Math.abs(row.at - receipt.at) <= 2 * MINUTE;
}

function exactly({memo, number, at}: Sighting): string {
  return `=${at} ${number} ${memo}`;
}

/**
 * Pairs a statement's rows of one amount with the receipts that they may be, as many as can be. A
 * receipt stands for one row only, so two like rows need two receipts, and a row left over is new.
 */
export class Pairing {
  private readonly receiptIds = new Set<string>();
  private readonly index = new Map<string, Sighting[]>();
  private readonly rowOf = new Map<Sighting, Sighting>();
  private readonly receiptOf = new Map<Sighting, Sighting>();

  constructor(private readonly rows: Sighting[]) {}

  get receiptCount(): number {
    return this.receiptIds.size;
  }

  isCounted(row: Sighting): boolean {
    return this.receiptOf.has(row);
  }

  /** Takes in receipts that it has not seen. A row that was paired stays paired. */
  meet(receipts: Map<string, Sighting>): void {
    receipts.forEach((receipt, id) => this.add(id, receipt));
    const isFree = (receipt: Sighting): boolean => !this.rowOf.has(receipt);
    this.pairEach(row => this.index.get(exactly(row))?.find(isFree));
    this.pairEach(row => this.candidates(row).find(one => isFree(one) && isSurely(row, one)));
    const tried = new Set<Sighting>();
    for (const row of this.rows) {
      if (!this.isCounted(row) && this.makeRoomFor(row, tried)) {
        tried.clear();
      }
    }
  }

  /** The row has just been made a receipt. */
  count(row: Sighting, receiptId: string): void {
    const receipt = {...row};
    this.add(receiptId, receipt);
    this.pair(row, receipt);
  }

  private add(id: string, receipt: Sighting): void {
    if (this.receiptIds.has(id)) {
      return;
    }
    this.receiptIds.add(id);
    const numbered = receipt.number ? [`#${receipt.number}`] : [];
    const named = receipt.reference ? [receipt.reference] : ['unnamed', ...receipt.references];
    for (const key of [exactly(receipt), ...numbered, ...named]) {
      const listed = this.index.get(key) ?? [];
      listed.push(receipt);
      this.index.set(key, listed);
    }
  }

  private candidates(row: Sighting): Sighting[] {
    return [`#${row.number}`, ...row.references, ...(row.reference ? [] : ['unnamed'])].flatMap(
      key => this.index.get(key)?.filter(receipt => mayBeSame(row, receipt)) ?? [],
    );
  }

  private pair(row: Sighting, receipt: Sighting): void {
    this.rowOf.set(receipt, row);
    this.receiptOf.set(row, receipt);
  }

  private pairEach(find: (row: Sighting) => Sighting | undefined): void {
    for (const row of this.rows) {
      const receipt = this.isCounted(row) ? undefined : find(row);
      if (receipt) {
        this.pair(row, receipt);
      }
    }
  }

  /** Finds it a receipt, if need be by moving other rows along to theirs: an augmenting path. */
  private makeRoomFor(start: Sighting, tried: Set<Sighting>): boolean {
    const wantedBy = new Map<Sighting, Sighting>();
    const seekers = [start];
    for (const seeker of seekers) {
      for (const receipt of this.candidates(seeker).filter(one => !tried.has(one))) {
        tried.add(receipt);
        wantedBy.set(receipt, seeker);
        const holder = this.rowOf.get(receipt);
        if (!holder) {
          this.moveAlong(receipt, wantedBy);
          return true;
        }
        seekers.push(holder);
      }
    }
    return false;
  }

  private moveAlong(free: Sighting, wantedBy: Map<Sighting, Sighting>): void {
    let receipt: Sighting | undefined = free;
    for (let row = wantedBy.get(free); row && receipt; row = receipt && wantedBy.get(receipt)) {
      const givenUp: Sighting | undefined = this.receiptOf.get(row);
      this.pair(row, receipt);
      receipt = givenUp;
    }
  }
}
