import {type CombinedState, type EndpointDefinitions, QueryStatus} from '@reduxjs/toolkit/query';

export type Cache = CombinedState<EndpointDefinitions, string, 'api'>;
type Entry = NonNullable<Cache['queries'][string]>;

// Hermes has it, but React Native's types leave it out.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

// Android cannot read back a value over 2 MB, and a smaller one is quicker to start from.
const MOST_BYTES = 800_000;
const MOST_ENTRIES = 80;
// A quote goes stale, and a studio holds its stream's key.
const NEVER_SAVED = ['Quote', 'Studio'];

function firstPageOf(data: unknown): unknown {
  const {pages, pageParams} = data as {pages?: unknown[]; pageParams?: unknown[]};
  return pages && pageParams
    ? {pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1)}
    : data;
}

/** An entry's last answer, without any later attempt that is pending or has failed. */
function settled(entry: Entry): Entry {
  const {endpointName, originalArgs, requestId, startedTimeStamp, fulfilledTimeStamp} = entry;
  const origin = {endpointName, originalArgs, requestId, startedTimeStamp, fulfilledTimeStamp};
  return {...origin, status: QueryStatus.fulfilled, data: firstPageOf(entry.data)} as Entry;
}

/** In UTF-8, after redux-persist has encoded it twice. */
function savedBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(JSON.stringify(value))).length;
}

/** The part of the cache that is worth having at the next start: the newest answers that fit. */
export function trimCache(
  cache: Cache,
  isShown: (key: string) => boolean,
): Pick<Cache, 'queries' | 'mutations' | 'provided'> {
  const answered = Object.entries(cache.queries)
    .flatMap(([key, entry]) => {
      const tags = cache.provided.keys[key as keyof Cache['provided']['keys']] ?? [];
      const worthSaving = entry?.data && !tags.some(tag => NEVER_SAVED.includes(tag.type));
      return worthSaving ? [{key, tags, entry: settled(entry)}] : [];
    })
    .sort((a, b) => (b.entry.fulfilledTimeStamp ?? 0) - (a.entry.fulfilledTimeStamp ?? 0));

  // Home and the other open screens come first, however much has been browsed on top of them.
  const shown = answered.filter(({key}) => isShown(key));
  let room = MOST_BYTES;
  const kept = [...new Set([...shown, ...answered])].slice(0, MOST_ENTRIES).filter(candidate => {
    const bytes = savedBytes([candidate.key, candidate]);
    const fits = bytes <= room;
    room -= fits ? bytes : 0;
    return fits;
  });

  return {
    queries: Object.fromEntries(kept.map(({key, entry}) => [key, entry])),
    provided: {tags: {}, keys: Object.fromEntries(kept.map(({key, tags}) => [key, tags]))},
    mutations: {},
  };
}
