import type {Source} from '../../records/candidates';
import {wordsIn} from './likeness';
import type {Ranked} from './rank';

const MOST_INTERESTS = 6;

/** Five laptops are one interest. */
function interestOf({category, name}: Source): string {
  return `${category} ${wordsIn(name)[0]}`;
}

/** Keeps the order, except that every second place goes to the recent interest that has had fewest. */
export function mixInterests<From extends Source>(
  ranked: Ranked<From>[],
  history: From[],
  most: number,
): Ranked<From>[] {
  const names = new Map(history.map(source => [source, interestOf(source)]));
  const recent = [...new Set(names.values())].slice(0, MOST_INTERESTS);
  const interests = recent.map(name => ({
    name,
    places: 0,
    waiting: ranked.filter(({from}) => names.get(from) === name),
  }));
  const waiting = [...ranked];
  const mixed: Ranked<From>[] = [];
  while (mixed.length < most && waiting.length > 0) {
    const [leastShown] = interests
      .filter(interest => mixed.length % 2 === 1 && interest.waiting.length > 0)
      .sort((a, b) => a.places - b.places);
    const next = (leastShown?.waiting[0] ?? waiting[0]) as Ranked<From>;
    mixed.push(...waiting.splice(waiting.indexOf(next), 1));
    const interest = interests.find(({name}) => name === names.get(next.from));
    if (interest) {
      interest.places += 1;
      interest.waiting.shift();
    }
  }
  return mixed;
}
