import {randomInt} from 'node:crypto';
import {v7} from 'uuid';

/** Ids grow with time, so a list sorted by id is sorted by age and pages without ties. */
export function newId(): string {
  return v7();
}

let made = 0;

/** The same, for a row whose list shows its date: the id follows the clock that dated it. */
export function newIdAt(moment: Date): string {
  return v7({msecs: moment.getTime(), seq: made++});
}

/** No id that `newIdAt` makes from this moment on is below it. */
export function firstIdAt(moment: Date): string {
  return v7({msecs: moment.getTime() - 1});
}

// No 0, O, 1 or I, which people mistake for each other.
const READABLE = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export function randomCode(length: number, alphabet: string = READABLE): string {
  return Array.from({length}, () => alphabet[randomInt(alphabet.length)]).join('');
}
