import type {LiveEvent} from '../../../models/liveComments';
import {found} from '../../../models/refusals';
import {findLive} from '../../records/lives';
import {readLiveSummary} from '../../records/liveSummaries';
import type {Context} from '../context';
import {showRoom} from './showLives';

/** How a room stands now. Stock and orders are read here, so that a checkout need tell nobody. */
export async function readRoomNews(
  context: Context,
  liveId: string,
  withSummary: boolean,
): Promise<LiveEvent[]> {
  const {database} = context;
  const live = found(await findLive(database, liveId));
  const {status, signal, viewers, startedAt, endedAt, endedBy} = live;
  const {pins, pinnedProductIds} = await showRoom(context, database, live);
  const news: LiveEvent[] = [
    {type: 'live.state', liveId, status, signal, viewers, startedAt, endedAt, endedBy},
    {type: 'live.pin', liveId, pinnedProductIds, pins},
  ];
  return withSummary
    ? [...news, {type: 'live.summary', liveId, summary: await readLiveSummary(database, live)}]
    : news;
}
