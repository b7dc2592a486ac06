import {readFileSync} from 'node:fs';
import {SECOND} from '../../../models/time';
import {createSplitter, type Fragment, placedAfter} from './fragments';

export const SEGMENTS_KEPT = 12;
const SEGMENTS_LISTED = 8;

export interface Segment extends Fragment {
  number: number;
  /** How many recordings of this stream came before its own. */
  take: number;
}

// Fragments of one second each.
const clip = createSplitter()(
  readFileSync(new URL('../../demo/videos/pottery.mp4', import.meta.url)),
);

/** The latest segments of a clip that has been going round since this process started. */
export function loopedSegments(): Segment[] {
  const first = Math.floor(performance.now() / SECOND);
  return Array.from({length: SEGMENTS_KEPT}, (_, at) => first + at).map(number => ({
    ...placedAfter(clip[number % clip.length] as Fragment, number),
    number,
    take: 0,
  }));
}

export function playlistOf(segments: Segment[]): string {
  const listed = segments.slice(-SEGMENTS_LISTED);
  const entries = listed.flatMap(({number, take, seconds}, at) => {
    const startsTake = take !== listed[at - 1]?.take;
    return [
      startsTake && at > 0 && '#EXT-X-DISCONTINUITY',
      startsTake && `#EXT-X-MAP:URI="init${take}.mp4"`,
      `#EXTINF:${seconds.toFixed(3)},\n${number}.m4s`,
    ].filter(Boolean);
  });
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:7',
    `#EXT-X-TARGETDURATION:${Math.max(1, ...listed.map(({seconds}) => Math.round(seconds)))}`,
    `#EXT-X-MEDIA-SEQUENCE:${listed[0]?.number}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${listed[0]?.take}`,
    ...entries,
    '',
  ].join('\n');
}

/** What a playlist names. */
export function fileOf(segments: Segment[], name: string): Buffer | undefined {
  return (
    segments.find(({number}) => name === `${number}.m4s`)?.bytes ??
    segments.find(({take}) => name === `init${take}.mp4`)?.init
  );
}
