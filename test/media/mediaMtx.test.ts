import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {execa} from 'execa';
import {afterAll, beforeAll, expect, onTestFinished, test, vi} from 'vitest';
import {holdPort, LOOPBACK} from '../../dev/server/ports';
import {liveRoute, type LiveStudio, mediaAuthRoute, stopLiveRoute} from '../../models/lives';
import {mediaMtx} from '../../server/partners/mediaServer';
import {openMarket} from '../support/market';
import {times} from '../support/races';
import {planned} from '../support/streams';

const held = await times(3, () => holdPort(0));
const [rtmps, hls, api] = held.map(({port}) => `${LOOPBACK}:${port}`);
const media = mediaMtx({
  publishUrl: `rtmps://${rtmps}`,
  playUrl: `http://${hls}`,
  apiUrl: `http://${api}`,
  secret: 'what only the server knows',
});
const market = await openMarket({surroundings: {media}});
const folder = await mkdtemp(join(tmpdir(), 'tanxuong-media-'));
afterAll(() => rm(folder, {recursive: true, force: true, maxRetries: 5}));

beforeAll(async () => {
  const inFolder = execa({cwd: folder});
  await inFolder`openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout server.key -out server.crt`;
  held.forEach(({release}) => release());
  const running = inFolder({
    reject: false,
    env: {
      MTX_AUTHHTTPADDRESS: market.url + mediaAuthRoute.path,
      MTX_RTMPSADDRESS: rtmps,
      MTX_HLSADDRESS: hls,
      MTX_APIADDRESS: api,
    },
  })`mediamtx ${resolve('server/mediamtx.yml')}`;
  const stopped = running.then(({message}) => expect.fail(message));
  await Promise.race([stopped, vi.waitFor(media.onAir, {timeout: 30_000, interval: 200})]);
  market.server.startJobs();
  return async () => {
    running.kill();
    await running;
  };
});

/** Sends H.264 and AAC, as a phone does, until it is cut off. */
function publish({url, streamKey}: LiveStudio['publishing']) {
  const phone = execa({
    reject: false,
  })`ffmpeg -v error -nostdin -re -stream_loop -1 -i dev/demo/videos/pottery.mp4
    -f lavfi -i sine -c:v copy -c:a aac -f flv ${`${url}/${streamKey}`}`;
  onTestFinished(() => {
    phone.kill();
  });
  return phone;
}

const becomes = ({id}, state: object) =>
  expect.poll(() => market.guest.call(liveRoute, {id}), {interval: 250}).toMatchObject(state);

test('the right key publishes, plays and is recorded, resumes, and is stopped by the operator', async () => {
  const live = await planned(await market.seller(), []);
  const dropping = publish(live.publishing);
  await becomes(live, {status: 'live', signal: true});

  const {stderr} = await execa`ffmpeg -nostdin -i ${live.streamUrl} -frames:v 20 -f null -`;
  expect(stderr).toMatch(/Video: h264/);
  expect(stderr).toMatch(/Audio: aac/);
  expect(stderr).toMatch(/frame= +20/);
  const [variant] = (await (await fetch(live.streamUrl)).text()).match(/^\w+\.m3u8.*$/m);
  expect(await (await fetch(new URL(variant, live.streamUrl))).text()).toContain('#EXT-X-PART:');
  expect(await readdir(join(folder, 'recordings/live', live.id))).toHaveLength(1);

  dropping.kill('SIGKILL');
  await becomes(live, {status: 'live', signal: false});
  const resumed = publish(live.publishing);
  await becomes(live, {status: 'live', signal: true});

  await market.operator.call(stopLiveRoute, {id: live.id, reason: 'Hàng giả'});
  expect(await resumed).toMatchObject({failed: true, isTerminated: false});
  expect(await publish(live.publishing)).toMatchObject({failed: true});
  expect((await fetch(live.streamUrl)).status).toBe(404);
});

test("another stream's key is refused", async () => {
  const seller = await market.seller();
  const [live, other] = [await planned(seller, []), await planned(seller, [])];
  const streamKey = other.publishing.streamKey.replace(other.id, live.id);
  expect(await publish({...live.publishing, streamKey})).toMatchObject({failed: true});
  await becomes(live, {status: 'scheduled', startedAt: null});
});

test('its API answers only the server', async () => {
  expect((await fetch(`http://${api}/v3/paths/list`)).status).toBe(401);
});
