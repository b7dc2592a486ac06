import {z} from 'zod';
import {idSchema, momentSchema} from '../../../models/fields';
import {isOverdue, type Party} from '../../../models/orderFlow';
import type {Page, PageQuery} from '../../../models/paging';
import {found} from '../../../models/refusals';
import {returnEvents} from '../../../models/returnEvents';
import {
  aboutStage,
  returnActionsOf,
  type ReturnStage,
  takesTrackingCode,
} from '../../../models/returnFlow';
import type {ReturnDetail, ReturnRequest} from '../../../models/returns';
import {mapPage, newestFirst, pageFrom, readCursor} from '../../platform/cursors';
import type {Queries} from '../../platform/database';
import {
  findReturn,
  readReturnEvents,
  readReturnsByDeadline,
  readReturnsOf,
  type ReturnRow,
} from '../../records/returnViews';
import {readRefundsOf} from '../../records/transferViews';
import type {Context} from '../context';
import {ownedBy} from '../steps/parties';
import {privatePictureUrl, withPicture} from '../steps/pictures';

type Viewer = Party | 'operator';

function showReturn(
  context: Context,
  {lines, photoIds, lacksAccount, ...row}: ReturnRow,
  viewer: Viewer,
): ReturnRequest {
  const {status, waitsFor = null} = aboutStage(row.stage);
  const now = context.clock.now();
  return {
    ...row,
    status,
    waitsFor: lacksAccount ? 'buyer' : waitsFor,
    overdue: isOverdue(row, now),
    items: lines.map(line => withPicture(context, line)),
    photos: photoIds.map(id => privatePictureUrl(context, id)),
    actions: viewer === 'operator' ? [] : returnActionsOf(row, viewer.side, now),
  };
}

export async function readReturn(
  context: Context,
  db: Queries,
  viewer: Viewer,
  id: string,
): Promise<ReturnDetail> {
  const now = context.clock.now();
  const [stored, events] = await Promise.all([findReturn(db, id), readReturnEvents(db, id)]);
  const {sellerPhotoIds, refundAccount, pickup, sendTo, isTracked, ...row} =
    viewer === 'operator' ? found(stored) : ownedBy(viewer, stored);
  const seesMoney = viewer === 'operator' || viewer.side === 'buyer';
  return {
    ...showReturn(context, row, viewer),
    events: events.map(event => ({
      ...event,
      description: returnEvents[event.code][context.language],
    })),
    sellerPhotos: sellerPhotoIds.map(photoId => privatePictureUrl(context, photoId)),
    pickup,
    counter: sendTo && {sendTo, takesCode: !isTracked && takesTrackingCode(row, now)},
    refundAccount: seesMoney ? refundAccount : null,
    refunds: seesMoney ? await readRefundsOf(db, now, row.orderId, id) : null,
    serverTime: now.toISOString(),
  };
}

export async function listReturns(
  context: Context,
  viewer: Viewer,
  stages: ReturnStage[],
  query: PageQuery,
): Promise<Page<ReturnRequest>> {
  const page = await newestFirst(query, (before, take) =>
    readReturnsOf(context.database, viewer, stages, before, take),
  );
  return mapPage(page, row => showReturn(context, row, viewer));
}

const queuePositionSchema = z.object({deadline: momentSchema, id: idSchema});

/** Returns that wait for the viewer, the most urgent first. */
export async function listQueue(
  context: Context,
  viewer: Viewer,
  stages: ReturnStage[],
  query: PageQuery,
): Promise<Page<ReturnRequest>> {
  const after = readCursor(query, queuePositionSchema);
  const rows = await readReturnsByDeadline(
    context.database,
    viewer,
    stages,
    after,
    query.limit + 1,
  );
  const page = pageFrom(rows, query, ({deadline, id}) => ({deadline, id}));
  return mapPage(page, row => showReturn(context, row, viewer));
}
