import type {lives as vi} from './lives.vi';

export const lives: typeof vi = {
  title: 'Streams',
  empty: {
    live: 'No stream is on air',
    scheduled: 'No stream is scheduled',
    ended: 'No stream has ended yet',
  },
  endedBy: {
    seller: 'Ended by the factory',
    silence: 'Ended by itself, for lack of video',
    operator: 'Stopped by an operator',
  },
  watch: 'Watch',
  stop: 'Stop',
  question: 'Stop the stream of {{storeName}}?',
  consequences:
    'The video is cut off for everyone at once and cannot be resumed. The store and its orders are untouched.',
  reason: 'Reason',
  reasonHint: 'The factory’s owner will read this reason.',
  stopped: 'Stopped the stream of {{storeName}}',
};
