import {setTimeout as sleep} from 'node:timers/promises';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {idSchema} from '../../../models/fields';
import {found, parseOrRefuse, Refusal} from '../../../models/refusals';
import {SECOND} from '../../../models/time';
import {mediaPathOf} from '../../../server/partners/mediaServer';
import {type Endpoint, serve} from '../../../server/routes/endpoint';
import type {Context} from '../../../server/usecases/context';
import {remindViewers} from '../../../server/usecases/lives/reminders';
import {visibleLive} from '../../../server/usecases/lives/showLives';
import {admitToMedia, noteSignal} from '../../../server/usecases/lives/watchStreams';
import {onAirRoute} from '../../contracts/lives';
import {loopClip, type Relay, RELAY_PATH} from '../../standIns/relay';
import {fileOf, playlistOf, type Segment} from '../../standIns/relay/playlist';

const LARGEST_PIECE_BYTES = 16 * 2 ** 20;
/** Chromium gives up on a live playlist that is shorter. */
const SEGMENTS_TO_START = 3;
const PATIENCE = 10 * SECOND;

const paramsSchema = z.object({id: idSchema, file: z.string().default('')});
const pieceSchema = z.object({
  key: z.string().default(''),
  take: z.string().max(100),
  part: z.coerce.number().int().min(0),
});

export const onAirEndpoint: Endpoint = serve(onAirRoute, async ({context, params}) => {
  const live = await visibleLive(context.database, params.id);
  await loopClip(context.database, live.id);
  if (!(await noteSignal(context, live, true))) {
    await context.media?.kick(live.id);
    throw new Refusal(live.status === 'ended' ? 'live_ended' : 'already_on_air');
  }
  await remindViewers(context);
  return {};
});

/** A stream that has just begun keeps its first viewers waiting, as MediaMTX does. */
async function playableSegments(relay: Relay, liveId: string): Promise<Segment[] | undefined> {
  const until = Date.now() + PATIENCE;
  for (;;) {
    const segments = await relay.segmentsOf(liveId);
    if (segments.length >= SEGMENTS_TO_START) {
      return segments;
    }
    if (Date.now() > until || !(await relay.onAir()).includes(liveId)) {
      return undefined;
    }
    await sleep(SECOND / 4);
  }
}

export function mountRelay(http: FastifyInstance, context: Context, relay: Relay): void {
  const path = `${RELAY_PATH}/${mediaPathOf(':id')}`;
  http.addContentTypeParser(
    'application/octet-stream',
    {parseAs: 'buffer', bodyLimit: LARGEST_PIECE_BYTES},
    (_, bytes, done) => done(null, bytes),
  );

  http.post<{Body: Buffer}>(path, {bodyLimit: LARGEST_PIECE_BYTES}, async request => {
    const {id} = found(paramsSchema.safeParse(request.params).data);
    const {key, take, part} = parseOrRefuse(pieceSchema, request.query, context.language);
    const query = String(new URLSearchParams({key}));
    await admitToMedia(context, {action: 'publish', path: mediaPathOf(id), query, password: ''});
    try {
      relay.receive(id, take, part, request.body);
    } catch {
      throw new Refusal('unreadable_request');
    }
    if (part === 0) {
      await noteSignal(context, await visibleLive(context.database, id), true);
    }
    return {};
  });

  http.get(`${path}/:file`, async (request, reply) => {
    const {id, file} = found(paramsSchema.safeParse(request.params).data);
    const [type, content] =
      file === 'index.m3u8'
        ? ['application/vnd.apple.mpegurl', playlistOf(found(await playableSegments(relay, id)))]
        : ['video/mp4', found(fileOf(await relay.segmentsOf(id), file))];
    return reply.header('cache-control', 'no-store').type(type).send(content);
  });
}
