import type {LiveEvent} from '../../../models/liveComments';
import type {LiveRow} from '../../records/lives';
import {readLiveSummary} from '../../records/liveSummaries';
import type {Context} from '../context';
import {stateOf} from '../steps/lives';
import {showRoom} from './showLives';

/** How a room stands now. Stock and orders are read here, so that a checkout need tell nobody. */
export async function readRoomNews(
  context: Context,
  live: LiveRow,
  withSummary: boolean,
): Promise<LiveEvent[]> {
  const {database} = context;
  const {id: liveId} = live;
  const {pins, pinnedProductIds} = await showRoom(context, database, live);
  const news: LiveEvent[] = [stateOf(live), {type: 'live.pin', liveId, pinnedProductIds, pins}];
  return withSummary
    ? [...news, {type: 'live.summary', liveId, summary: await readLiveSummary(database, live)}]
    : news;
}
