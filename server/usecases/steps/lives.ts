import type {LiveEvent} from '../../../models/liveComments';
import type {LiveSession} from '../../../models/lives';
import type {Transaction} from '../../platform/database';
import {type LiveRow, lockOpenLivesOf, updateLive} from '../../records/lives';
import type {Context} from '../context';
import {push} from './announce';

/** Carries every stream's comments as they were written, and `live.state` when one has changed. */
export const ROOMS_TOPIC = 'rooms';

export function stateOf(live: LiveRow): LiveEvent {
  const {id: liveId, status, signal, viewers, startedAt, endedAt, endedBy} = live;
  return {type: 'live.state', liveId, status, signal, viewers, startedAt, endedAt, endedBy};
}

export function saveLive(context: Context, tx: Transaction, live: LiveRow): void {
  updateLive(tx, live);
  push(context, tx, ROOMS_TOPIC, () => stateOf(live));
}

/** If the media server does not answer, `watchStreams` cuts the video off later. */
export function closeLive(
  context: Context,
  tx: Transaction,
  live: LiveRow,
  endedBy: LiveSession['endedBy'],
): void {
  const endedAt = tx.now.toISOString();
  saveLive(context, tx, {
    ...live,
    status: 'ended',
    signal: false,
    deadline: null,
    endedAt,
    endedBy,
  });
  tx.afterCommit(() =>
    context.media?.kick(live.id).catch(err => context.log.warn({err}, 'A stream was not cut off')),
  );
}

export async function closeLivesOf(
  context: Context,
  tx: Transaction,
  storeId: string,
  endedBy: LiveSession['endedBy'],
): Promise<void> {
  (await lockOpenLivesOf(tx, storeId)).forEach(live => closeLive(context, tx, live, endedBy));
}
