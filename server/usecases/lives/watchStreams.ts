import type {Done} from '../../../models/fields';
import {type MediaRequest, RESUME_SECONDS} from '../../../models/lives';
import {Refusal} from '../../../models/refusals';
import {later, SECOND} from '../../../models/time';
import {liveIdAt} from '../../partners/mediaServer';
import {sameSecretText} from '../../platform/signing';
import {forgetOldPresence} from '../../records/liveAudience';
import {
  findLive,
  type LiveRow,
  lockLive,
  lockOpenLivesOf,
  readChangedSignals,
  readOpenLivesOf,
  readSilentLives,
  renewLives,
} from '../../records/lives';
import type {Context} from '../context';
import {closeLive, saveLive} from '../steps/lives';
import {sweepEach} from '../steps/sweepEach';
import {mediaOf, streamKeyOf} from './showLives';

const TIME_TO_RESUME = RESUME_SECONDS * SECOND;

function isOverdue({deadline}: LiveRow, now: Date): boolean {
  return deadline !== null && new Date(deadline) <= now;
}

/** The stream among its store's open ones, unless it is too late or another is on air. */
function airable(open: LiveRow[], id: string, now: Date): LiveRow | undefined {
  const live = open.find(({status}) => status === 'live') ?? open.find(one => one.id === id);
  return live?.id === id && !isOverdue(live, now) ? live : undefined;
}

async function mayPublish(context: Context, {path, query}: MediaRequest): Promise<boolean> {
  const {database, clock} = context;
  const id = liveIdAt(path);
  const key = new URLSearchParams(query).get('key') ?? '';
  const live =
    id && sameSecretText(streamKeyOf(context, id), key) && (await findLive(database, id));
  return Boolean(
    live && airable(await readOpenLivesOf(database, live.storeId), live.id, clock.now()),
  );
}

export async function admitToMedia(context: Context, request: MediaRequest): Promise<Done> {
  const isAdmitted =
    request.action === 'publish'
      ? await mayPublish(context, request)
      : request.action === 'api' && mediaOf(context).isOurPassword(request.password);
  if (!isAdmitted) {
    throw new Refusal('wrong_stream_key');
  }
  return {};
}

/** Notes that a stream's video has come or gone. False if the stream may not be on air. */
export function noteSignal(
  context: Context,
  {id, storeId}: Pick<LiveRow, 'id' | 'storeId'>,
  signal: boolean,
): Promise<boolean> {
  return context.database.transaction(async tx => {
    const live = airable(await lockOpenLivesOf(tx, storeId), id, tx.now);
    if (live) {
      const startedAt = live.startedAt ?? tx.now.toISOString();
      const deadline = signal ? later(tx.now, TIME_TO_RESUME).toISOString() : live.deadline;
      saveLive(context, tx, {...live, status: 'live', signal, startedAt, deadline});
    }
    return live !== undefined;
  });
}

async function followVideo(context: Context): Promise<void> {
  const {database, clock, media} = context;
  const onAir = (await media?.onAir()) ?? [];
  await renewLives(database, onAir, later(clock.now(), TIME_TO_RESUME));
  await sweepEach(
    context,
    (_, take) => readChangedSignals(database, onAir, take),
    async live => {
      if (!(await noteSignal(context, live, onAir.includes(live.id)))) {
        await endIfSilent(context, live.id);
        await media?.kick(live.id);
      }
    },
  );
}

function endIfSilent(context: Context, id: string): Promise<void> {
  return context.database.transaction(async tx => {
    const live = await lockLive(tx, id);
    if (live && isOverdue(live, tx.now)) {
      closeLive(context, tx, live, 'silence');
    }
  });
}

/** The media server is asked first, so that our own downtime ends no stream whose video went on. */
export async function watchStreams(context: Context): Promise<void> {
  const {database, clock, log} = context;
  await forgetOldPresence(database, clock.now());
  await followVideo(context).catch(err => log.warn({err}, 'The media server was not heard'));
  await sweepEach(
    context,
    (now, take) => readSilentLives(database, now, take),
    ({id}) => endIfSilent(context, id),
  );
}
