import {MINUTE, SECOND} from '../../../models/time';
import type {Peers} from '../broadcast';

const MOST_ADDRESSES = 100_000;
// A process tells the others of each hundredth of the limit, so most addresses cost no message.
const SHARES = 100;

interface Tally {
  requests: number;
  untold: number;
  endsAt: number;
}

type Note = [address: string, requests: number, msLeft: number];

/** Counts a request, and gives the seconds that its address must wait, or 0. */
type CountRequest = (address: string) => number;

/** A limit on an address's requests a minute over all processes. No request waits for the others. */
export function limitRequests(perMinute: number, peers: Peers, topic: string): CountRequest {
  const share = Math.ceil(perMinute / SHARES);
  // In the order that their minutes began.
  const tallies = new Map<string, Tally>();

  function tallyOf(address: string, now: number, msLeft: number): Tally {
    const known = tallies.get(address);
    if (known && known.endsAt > now) {
      return known;
    }
    tallies.delete(address);
    const tally = {requests: 0, untold: 0, endsAt: now + msLeft};
    tallies.set(address, tally);
    return tally;
  }

  let nextClearing = 0;
  function forgetOld(now: number): void {
    nextClearing = now + SECOND;
    for (const [address, {endsAt}] of tallies) {
      if (endsAt > now && tallies.size <= MOST_ADDRESSES) {
        return;
      }
      tallies.delete(address);
    }
  }

  const tell = peers<Note>(topic, ([address, requests, msLeft]) => {
    tallyOf(address, Date.now(), msLeft).requests += requests;
  });

  return address => {
    const now = Date.now();
    if (now >= nextClearing) {
      forgetOld(now);
    }
    const tally = tallyOf(address, now, MINUTE);
    if (tally.requests >= perMinute) {
      return Math.ceil((tally.endsAt - now) / SECOND);
    }
    tally.requests += 1;
    tally.untold += 1;
    if (tally.untold === share) {
      tally.untold = 0;
      tell([address, share, tally.endsAt - now]);
    }
    return 0;
  };
}
