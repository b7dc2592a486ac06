import {z} from 'zod';
import {idSchema} from '../../models/fields';
import type {Publishing} from '../../models/lives';
import {SECOND} from '../../models/time';
import {sameSecretText} from '../platform/signing';

const FOLDER = 'live';
const PATIENCE = 3 * SECOND;

/** Takes sellers' video and serves it to viewers. It asks `/media/auth` whom to let in. */
export interface MediaServer {
  publishing(liveId: string, key: string): Publishing;
  playUrl(liveId: string): string;
  /** The streams whose video is arriving. */
  onAir(): Promise<string[]>;
  /** Cuts off a stream's publisher, if it has one. */
  kick(liveId: string): Promise<void>;
  /** It asks about our own calls too. */
  isOurPassword(password: string): boolean;
}

export function mediaPathOf(liveId: string): string {
  return `${FOLDER}/${liveId}`;
}

export function liveIdAt(path: string): string | undefined {
  const id = idSchema.safeParse(path.slice(FOLDER.length + 1)).data;
  return id && mediaPathOf(id) === path ? id : undefined;
}

export function publishingAt(address: string, liveId: string, key: string): Publishing {
  return {url: `${address}/${FOLDER}`, streamKey: `${liveId}?key=${key}`};
}

interface MediaMtxOptions {
  publishUrl: string;
  playUrl: string;
  apiUrl: string;
  secret: string;
}

const pathsSchema = z.object({
  items: z.array(
    z.object({name: z.string(), source: z.object({type: z.string(), id: z.string()}).nullable()}),
  ),
});

export function mediaMtx({publishUrl, playUrl, apiUrl, secret}: MediaMtxOptions): MediaServer {
  const authorization = `Basic ${Buffer.from(`server:${secret}`).toString('base64')}`;

  async function call(method: string, path: string): Promise<string> {
    const response = await fetch(`${apiUrl}/v3/${path}`, {
      method,
      headers: {authorization},
      signal: AbortSignal.timeout(PATIENCE),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`MediaMTX answered ${response.status} to ${path}.`);
    }
    return text;
  }

  async function readPaths(): Promise<z.infer<typeof pathsSchema>['items']> {
    return pathsSchema.parse(JSON.parse(await call('GET', 'paths/list?itemsPerPage=100000'))).items;
  }

  return {
    publishing: (liveId, key) => publishingAt(publishUrl, liveId, key),
    playUrl: liveId => `${playUrl}/${mediaPathOf(liveId)}/index.m3u8`,
    onAir: async () =>
      (await readPaths()).flatMap(({name, source}) => (source && liveIdAt(name)) ?? []),
    async kick(liveId) {
      const source = (await readPaths()).find(({name}) => name === mediaPathOf(liveId))?.source;
      if (source) {
        // An `rtmpConn` is listed under `rtmpconns`, and an `rtmpsConn` under `rtmpsconns`.
        await call('POST', `${source.type.toLowerCase()}s/kick/${source.id}`);
      }
    },
    isOurPassword: password => sameSecretText(secret, password),
  };
}
