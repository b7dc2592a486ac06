import {rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {CreateBucketCommand} from '@aws-sdk/client-s3';
import {execa} from 'execa';
import {afterAll, expect, vi} from 'vitest';
import {holdPort, LOOPBACK} from '../../dev/server/ports';
import {type Bucket, filesInBucket, s3ClientOf} from '../../server/partners/s3Files';
import {temporaryFolder} from './installation';
import {times} from './races';

/** A real S3-compatible store with one private bucket. Await it at the top of a test file. */
export async function openSeaweedFs(): Promise<Bucket> {
  const folder = temporaryFolder();
  const names = ['s3', 'master', 'volume', 'filer'].flatMap(part => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const held = await times(names.length, () => holdPort(0));
  const bucket = {
    url: `http://${LOOPBACK}:${held[0].port}`,
    name: 'pictures',
    region: 'us-east-1',
    accessKeyId: 'market',
    secretAccessKey: 'what only the server knows',
  };
  const credentials = [{accessKey: bucket.accessKeyId, secretKey: bucket.secretAccessKey}];
  const identities = [{name: 'market', credentials, actions: ['Admin', 'Read', 'Write', 'List']}];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({identities}));

  held.forEach(({release}) => release());
  const flags = {
    ...Object.fromEntries(names.map((name, at) => [name, held[at].port])),
    dir: folder,
    ip: LOOPBACK,
    'ip.bind': LOOPBACK,
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 64,
    'volume.max': 30,
    'volume.minFreeSpace': 0,
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.ip.bind': LOOPBACK,
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const running = execa('weed', ['server', ...args], {cwd: folder, reject: false});
  afterAll(async () => {
    running.kill('SIGKILL');
    await running;
    // No flag moves these into the folder.
    names.forEach((name, at) =>
      rmSync(`/tmp/seaweedfs-${name.split('.')[0]}-grpc-${held[at].port}.sock`, {force: true}),
    );
  });

  const patience = {timeout: 90_000, interval: 300};
  async function untilWritable() {
    const creation = new CreateBucketCommand({Bucket: bucket.name});
    await vi.waitFor(() => s3ClientOf(bucket).send(creation), patience);
    // Once the first file has made a volume, a new store takes no more for 15 seconds.
    for (const name of ['first', 'second']) {
      await vi.waitFor(() => filesInBucket(bucket).put(name, Buffer.from(name)), patience);
    }
  }
  await Promise.race([untilWritable(), running.then(({message}) => expect.fail(message))]);
  return bucket;
}
