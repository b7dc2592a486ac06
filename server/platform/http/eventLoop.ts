import {SECOND} from '../../../models/time';

const LOOK_EVERY_MS = 100;
const LATE_MS = SECOND / 2;
const PATIENCE = 5 * SECOND;
const LATE_LOOKS = 3;

interface EventLoopWatch {
  /** One long pause, or a burst's first seconds, is not enough. */
  isSwamped(): boolean;
  stop(): void;
}

export function watchEventLoop(): EventLoopWatch {
  let lastLook = performance.now();
  let lastOnTime = lastLook;
  let lateLooks = 0;
  const timer = setInterval(() => {
    const now = performance.now();
    lateLooks = now - lastLook > LATE_MS ? lateLooks + 1 : 0;
    lastOnTime = lateLooks === 0 ? now : lastOnTime;
    lastLook = now;
  }, LOOK_EVERY_MS).unref();
  return {
    isSwamped: () => lateLooks >= LATE_LOOKS && lastLook - lastOnTime >= PATIENCE,
    stop: () => clearInterval(timer),
  };
}
