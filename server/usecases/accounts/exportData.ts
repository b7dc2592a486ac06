import {buffer} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {createGunzip, createGzip} from 'node:zlib';
import type {SignedLink} from '../../../models/fields';
import {found, Refusal} from '../../../models/refusals';
import {pathOf} from '../../../models/route';
import {exportRoute} from '../../../models/security';
import {HOUR, later, MINUTE, vietnamDay} from '../../../models/time';
import {lockName, type Queries, sql, type Transaction} from '../../platform/database';
import type {Download} from '../../platform/http/downloads';
import {lineForHeavyWork} from '../../platform/WaitingLine';
import {countNoticesSince} from '../../records/notifications';
import {type PersonalRow, readPersonalData} from '../../records/personalData';
import {findUserOfSession} from '../../records/users';
import type {Context} from '../context';
import {notify} from '../steps/announce';
import {privatePictureUrl} from '../steps/pictures';
import {checkLink, signLink} from '../steps/signedLinks';
import {DEVICES_LINK} from './startSession';

const LINK_LIFETIME = 2 * MINUTE;
const EXPORTS_PER_HOUR = 5;
// Each holds a database connection until its last row is packed.
const line = lineForHeavyWork('an export', 2);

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

/** One row on each line. */
async function* jsonOf(context: Context, tx: Transaction, userId: string): AsyncGenerator<string> {
  const withLink = (row: PersonalRow): PersonalRow => ({
    ...row,
    url: privatePictureUrl(context, `${row.id}`),
  });
  yield `{\n  "exported_at": ${JSON.stringify(tx.now)}`;
  for (const {name, batches} of readPersonalData(tx, userId)) {
    yield `,\n  ${JSON.stringify(name)}: [`;
    let written = 0;
    for await (const rows of batches) {
      yield (name === 'photos' ? rows.map(withLink) : rows)
        .map(row => `${written++ > 0 ? ',' : ''}\n    ${JSON.stringify(row)}`)
        .join('');
    }
    yield written > 0 ? '\n  ]' : ']';
  }
  yield '\n}\n';
}

async function packData(context: Context, id: string): Promise<Buffer> {
  const {database} = context;
  await database.transaction(async tx => {
    lockName(tx, `exports of ${id}`);
    await refuseIfTooOften(tx, tx.now, id);
    await notify(context, tx, id, {kind: 'data_exported', values: {}, link: DEVICES_LINK});
  });

  // Held packed, so that a slow download keeps no transaction open and a large store fits in memory.
  return database.transaction(tx => {
    tx.send(sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY`);
    return pipeline(jsonOf(context, tx, id), createGzip({level: 1}), buffer);
  });
}

export async function exportData(
  context: Context,
  sessionId: string,
  link: SignedLink,
): Promise<Download> {
  const {database, clock} = context;
  checkLink(context, `export ${sessionId}`, link);
  const {id} = found(await findUserOfSession(database, sessionId));
  const packed = await line.run(() => packData(context, id));
  const name = `tan-xuong-${vietnamDay(clock.now())}.json`;
  return {
    content: createGunzip().end(packed),
    mediaType: 'application/json; charset=utf-8',
    headers: {'content-disposition': `attachment; filename="${name}"`},
  };
}
