import type {SignedLink} from '../../../models/fields';
import {found, Refusal} from '../../../models/refusals';
import {pathOf} from '../../../models/route';
import {exportRoute} from '../../../models/security';
import {HOUR, later, MINUTE, vietnamDay} from '../../../models/time';
import {lockName, type Queries, sql} from '../../platform/database';
import type {Download} from '../../platform/http/downloads';
import {countNoticesSince} from '../../records/notifications';
import {readPersonalData} from '../../records/personalData';
import {findUserOfSession} from '../../records/users';
import type {Context} from '../context';
import {notify} from '../steps/announce';
import {privatePictureUrl} from '../steps/pictures';
import {checkLink, signLink} from '../steps/signedLinks';
import {DEVICES_LINK} from './startSession';

const LINK_LIFETIME = 2 * MINUTE;
const EXPORTS_PER_HOUR = 5;

async function refuseIfTooOften(db: Queries, now: Date, userId: string): Promise<void> {
  if (
    (await countNoticesSince(db, userId, 'data_exported', later(now, -HOUR))) >= EXPORTS_PER_HOUR
  ) {
    throw new Refusal('too_many_exports');
  }
}

/** A link, so that the phone's browser saves the file, whatever its size. */
export async function linkToExport(
  context: Context,
  userId: string,
  sessionId: string,
): Promise<{url: string}> {
  const now = context.clock.now();
  await refuseIfTooOften(context.database, now, userId);
  const query = signLink(context, `export ${sessionId}`, later(now, LINK_LIFETIME));
  return {url: `${context.publicUrl}${pathOf(exportRoute, {id: sessionId})}?${query}`};
}

export async function exportData(
  context: Context,
  sessionId: string,
  link: SignedLink,
): Promise<Download> {
  const {database, clock} = context;
  checkLink(context, `export ${sessionId}`, link);
  const {id} = found(await findUserOfSession(database, sessionId));
  await database.transaction(async tx => {
    lockName(tx, `exports of ${id}`);
    await refuseIfTooOften(tx, tx.now, id);
    await notify(context, tx, id, {kind: 'data_exported', values: {}, link: DEVICES_LINK});
  });

  const parts = await database.transaction(tx => {
    tx.send(sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY`);
    return readPersonalData(tx, id);
  });
  const photos = parts.photos?.map(row => ({...row, url: privatePictureUrl(context, `${row.id}`)}));
  const name = `tan-xuong-${vietnamDay(clock.now())}.json`;
  return {
    content: JSON.stringify({exported_at: clock.now(), ...parts, photos}, null, 2),
    mediaType: 'application/json; charset=utf-8',
    headers: {'content-disposition': `attachment; filename="${name}"`},
  };
}
