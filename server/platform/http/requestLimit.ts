import {MINUTE, SECOND} from '../../../models/time';
import type {Peers} from '../broadcast';

const MOST_ADDRESSES = 100_000;
// A process tells the others of each hundredth of the limit, so most addresses cost no message.
const SHARES = 100;

/** Requests that count together, for a minute from the first of them. */
interface Share {
  requests: number;
  endsAt: number;
}

interface Tally {
  requests: number;
  /** In the order that they end. */
  shares: Share[];
  /** The one that this process is filling, of which the others know nothing yet. */
  untold?: Share;
}

type Note = [address: string, requests: number, msLeft: number];

/** Counts a request, and gives the seconds that its address must wait, or 0. */
type CountRequest = (address: string) => number;

/**
 * A limit on an address's requests a minute over all processes. No request waits for the others.
 * The minute slides, since processes would not agree on when a fixed one begins.
 */
export function limitRequests(perMinute: number, peers: Peers, topic: string): CountRequest {
  const fullShare = Math.ceil(perMinute / SHARES);
  // In the order that they last got a share.
  const tallies = new Map<string, Tally>();

  function tallyOf(address: string, now: number): Tally {
    const tally = tallies.get(address) ?? {requests: 0, shares: []};
    for (let [first] = tally.shares; first && first.endsAt <= now; [first] = tally.shares) {
      tally.requests -= first.requests;
      tally.shares.shift();
    }
    return tally;
  }

  function addShare(address: string, tally: Tally, share: Share): Share {
    const place = tally.shares.findLastIndex(({endsAt}) => endsAt <= share.endsAt) + 1;
    tally.shares = tally.shares.toSpliced(place, 0, share);
    tally.requests += share.requests;
    tallies.delete(address);
    tallies.set(address, tally);
    return share;
  }

  let nextClearing = 0;
  function forgetOld(now: number): void {
    nextClearing = now + SECOND;
    for (const address of tallies.keys()) {
      if (tallyOf(address, now).requests > 0 && tallies.size <= MOST_ADDRESSES) {
        return;
      }
      tallies.delete(address);
    }
  }

  function readClock(): number {
    const now = Math.floor(performance.now());
    if (now >= nextClearing) {
      forgetOld(now);
    }
    return now;
  }

  function secondsToWait({requests, shares}: Tally, now: number): number {
    let left = requests;
    const freeing = shares.find(share => (left -= share.requests) < perMinute);
    return Math.ceil(((freeing?.endsAt ?? now) - now) / SECOND);
  }

  const tell = peers<Note>(topic, ([address, requests, msLeft]) => {
    const now = readClock();
    addShare(address, tallyOf(address, now), {requests, endsAt: now + msLeft});
  });

  return address => {
    const now = readClock();
    const tally = tallyOf(address, now);
    if (tally.requests >= perMinute) {
      return secondsToWait(tally, now);
    }
    if (!tally.untold || tally.untold.endsAt <= now) {
      tally.untold = addShare(address, tally, {requests: 0, endsAt: now + MINUTE});
    }
    tally.requests += 1;
    tally.untold.requests += 1;
    if (tally.untold.requests === fullShare) {
      tell([address, fullShare, tally.untold.endsAt - now]);
      tally.untold = undefined;
    }
    return 0;
  };
}
