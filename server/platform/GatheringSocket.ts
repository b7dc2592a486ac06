import {Socket} from 'node:net';

/**
 * pg corks its socket around each statement. Uncorking at the end of the tick instead sends
 * pipelined statements in one write, and writes are a quarter of a checkout's time.
 */
export class GatheringSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}
