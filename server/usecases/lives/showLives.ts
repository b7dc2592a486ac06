import {
  type LiveQuery,
  type LiveRoom,
  type LiveSession,
  liveSessionSchema,
  type LiveStudio,
  type Pin,
} from '../../../models/lives';
import type {Page} from '../../../models/paging';
import {found, Refusal} from '../../../models/refusals';
import type {MediaServer} from '../../partners/mediaServer';
import {byOffset, mapPage, newestFirst} from '../../platform/cursors';
import type {Queries} from '../../platform/database';
import {findLive, type LiveRow, readLives, readPins, readPublicLives} from '../../records/lives';
import {readLiveSummary} from '../../records/liveSummaries';
import {shortProvinceName} from '../../records/places';
import type {Context, Seller} from '../context';
import {pictureUrl, withPicture} from '../steps/pictures';

export function mediaOf({media}: Context): MediaServer {
  if (!media) {
    throw new Refusal('live_unavailable');
  }
  return media;
}

export function streamKeyOf({sign}: Context, liveId: string): string {
  return sign('stream key', liveId);
}

/** A suspended store's streams are gone for everyone but its owner. */
export async function visibleLive(db: Queries, id: string, userId?: string): Promise<LiveRow> {
  const live = found(await findLive(db, id));
  return found(live.storeApproved || live.ownerId === userId ? live : undefined);
}

export function ownLive({storeId}: Seller, live: LiveRow | undefined): LiveRow {
  return found(live?.storeId === storeId ? live : undefined);
}

export function showLive(context: Context, live: LiveRow): LiveSession {
  // Parsing leaves out what is not public.
  return liveSessionSchema.parse({
    ...live,
    province: shortProvinceName(live.province),
    storeLogoUrl: live.logoId && pictureUrl(context, live.logoId),
    coverUrl: live.coverId && pictureUrl(context, live.coverId),
    streamUrl: mediaOf(context).playUrl(live.id),
  });
}

export async function showPins(context: Context, db: Queries, liveId: string): Promise<Pin[]> {
  return (await readPins(db, liveId)).map(pin => withPicture(context, pin));
}

export async function showRoom(context: Context, db: Queries, live: LiveRow): Promise<LiveRoom> {
  const pins = await showPins(context, db, live.id);
  return {...showLive(context, live), pins, pinnedProductIds: pins.map(pin => pin.productId)};
}

export async function showStudio(
  context: Context,
  db: Queries,
  seller: Seller,
  id: string,
): Promise<LiveStudio> {
  const live = ownLive(seller, await findLive(db, id));
  const [room, summary] = await Promise.all([
    showRoom(context, db, live),
    readLiveSummary(db, live),
  ]);
  const publishing = mediaOf(context).publishing(live.id, streamKeyOf(context, live.id));
  return {...room, summary, publishing: live.status === 'ended' ? null : publishing};
}

export async function listPublicLives(
  context: Context,
  query: LiveQuery,
): Promise<Page<LiveSession>> {
  const page = await byOffset(query, async (skip, take) =>
    context.media ? readPublicLives(context.database, query, skip, take) : [],
  );
  return mapPage(page, live => showLive(context, live));
}

/** Without `storeId`, those of every store. */
export async function listLives(
  context: Context,
  query: LiveQuery,
  storeId?: string,
): Promise<Page<LiveSession>> {
  const page = await newestFirst(query, async (before, take) =>
    context.media ? readLives(context.database, {...query, storeId}, before, take) : [],
  );
  return mapPage(page, live => showLive(context, live));
}
