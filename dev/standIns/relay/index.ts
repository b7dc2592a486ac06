import {SECOND} from '../../../models/time';
import {mediaPathOf, type MediaServer, publishingAt} from '../../../server/partners/mediaServer';
import {type Queries, sql} from '../../../server/platform/database';
import {createSplitter, type Fragment} from './fragments';
import {loopedSegments, type Segment, SEGMENTS_KEPT} from './playlist';

export const RELAY_PATH = '/dev/relay';
const QUIET = 5 * SECOND;

/** One run of a browser's MediaRecorder, and the latest segments of it and those before it. */
interface Recording {
  name: string;
  take: number;
  nextPart: number;
  heardAt: number;
  split(piece: Buffer): Fragment[];
  segments: Segment[];
}

/** Stands in for MediaMTX: it takes MediaRecorder's MP4 and serves it as HLS. */
export interface Relay extends MediaServer {
  /** Throws at a piece that is out of turn or is not MP4. */
  receive(liveId: string, name: string, part: number, piece: Buffer): void;
  segmentsOf(liveId: string): Promise<Segment[]>;
}

/** Makes the demo clip a stream's video until the stream ends, whenever no camera is sending. */
export async function loopClip(db: Queries, liveId: string): Promise<void> {
  await db.run(sql`INSERT INTO dev.looped_lives VALUES (${liveId}) ON CONFLICT DO NOTHING`);
}

export function createRelay(db: Queries, serverUrl: string): Relay {
  const address = serverUrl + RELAY_PATH;
  const recordings = new Map<string, Recording>();
  // A player stalls if the numbers go back, so a camera takes up where the clip left off.
  const clipsServed = new Map<string, Segment[]>();
  const isHeard = (liveId: string): boolean =>
    Date.now() - (recordings.get(liveId)?.heardAt ?? 0) < QUIET;
  const readLooped = async (): Promise<string[]> =>
    (await db.rows<{id: string}>(sql`SELECT id FROM dev.looped_lives`)).map(({id}) => id);

  return {
    publishing: (liveId, key) => publishingAt(address, liveId, key),
    playUrl: liveId => `${address}/${mediaPathOf(liveId)}/index.m3u8`,
    onAir: async () => [...(await readLooped()), ...[...recordings.keys()].filter(isHeard)],
    async kick(liveId) {
      recordings.delete(liveId);
      clipsServed.delete(liveId);
      await db.run(sql`DELETE FROM dev.looped_lives WHERE id = ${liveId}`);
    },
    isOurPassword: () => false,
    receive(liveId, name, part, piece) {
      const last = recordings.get(liveId);
      const segments = clipsServed.get(liveId) ?? last?.segments ?? [];
      const take = segments.at(-1)?.take ?? -1;
      const recording =
        part === 0 ? {name, take: take + 1, nextPart: 0, split: createSplitter()} : last;
      if (recording?.name !== name || recording.nextPart !== part) {
        throw new Error('A piece of the recording is missing.');
      }
      const next = (segments.at(-1)?.number ?? -1) + 1;
      const added = recording
        .split(piece)
        .map((fragment, at) => ({...fragment, number: next + at, take: recording.take}));
      clipsServed.delete(liveId);
      recordings.set(liveId, {
        ...recording,
        nextPart: part + 1,
        heardAt: Date.now(),
        segments: [...segments, ...added].slice(-SEGMENTS_KEPT),
      });
    },
    async segmentsOf(liveId) {
      if (!isHeard(liveId) && (await readLooped()).includes(liveId)) {
        clipsServed.set(liveId, loopedSegments());
      }
      return clipsServed.get(liveId) ?? recordings.get(liveId)?.segments ?? [];
    },
  };
}
