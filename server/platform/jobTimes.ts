import {channel} from 'node:diagnostics_channel';
import {SECOND} from '../../models/time';

interface JobTime {
  job: string;
  outcome: 'done' | 'failed';
  seconds: number;
}

const ended = channel('tanxuong:job');

/** Runs a sweep or a queued job, and tells any listener how it went. */
export async function timeJob(job: string, run: () => Promise<void>): Promise<void> {
  const startedAt = performance.now();
  let outcome: JobTime['outcome'] = 'failed';
  try {
    await run();
    outcome = 'done';
  } finally {
    ended.publish({job, outcome, seconds: (performance.now() - startedAt) / SECOND});
  }
}

export function onJobEnded(listener: (time: JobTime) => void): void {
  ended.subscribe(time => listener(time as JobTime));
}
