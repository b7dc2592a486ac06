import {once} from 'node:events';
import {rmSync} from 'node:fs';
import {createServer} from 'node:http';
import {expect, onTestFinished, test} from 'vitest';
import {LOOPBACK} from '../../dev/server/ports';
import {uploadRoute} from '../../models/uploads';
import {isMissingFile} from '../../server/partners/files';
import {filesInBucket} from '../../server/partners/s3Files';
import {migratedDatabaseUrl} from '../support/databases';
import {testFilesContract} from '../support/filesContract';
import {bytesAt, firstOrder, openProductionOn, shellWith} from '../support/production';
import {photoFile} from '../support/samples';
import {openSeaweedFs} from '../support/seaweedFs';

const bucket = await openSeaweedFs();
const production = await openProductionOn(await migratedDatabaseUrl());
const inBucket = {
  UPLOADS_FOLDER: '',
  S3_URL: bucket.url,
  S3_BUCKET: bucket.name,
  S3_ACCESS_KEY_ID: bucket.accessKeyId,
  S3_SECRET_ACCESS_KEY: bucket.secretAccessKey,
};

testFilesContract(filesInBucket(bucket));

test('a wrong key stops the server at start, and is not taken for a missing file', async () => {
  await expect(production.start({...inBucket, S3_SECRET_ACCESS_KEY: 'wrong'})).rejects.toThrow(
    /\nS3_URL: a file cannot be written[^\n]*signature[^\n]*$/,
  );
  const refused = filesInBucket({...bucket, secretAccessKey: 'wrong'}).get('first');
  await expect(refused).rejects.not.toSatisfy(isMissingFile);
});

test.each(['before', 'during'])('a store that hangs %s its answer is given up on', async when => {
  const hung = createServer((_, response) => {
    if (when === 'during') {
      response.writeHead(200, {'content-length': 100}).write('half');
    }
  });
  await once(hung.listen(0, LOOPBACK), 'listening');
  onTestFinished(() => hung.close().closeAllConnections());
  const url = `http://${LOOPBACK}:${hung.address().port}`;
  await expect(filesInBucket({...bucket, url, timeoutMs: 500}).get('first')).rejects.toThrow(
    /abort/i,
  );
});

test('a market moves from a folder to a bucket, and its links still work', async () => {
  const before = await production.start();
  const {seller, product} = await firstOrder(production);
  const picture = await bytesAt(product.images[0]);
  const {UPLOADS_FOLDER: folder} = production.settings;
  const shell = shellWith({...production.settings, ...inBucket});
  const copy = async () => (await shell(`npm run uploads -- import ${folder}`)).all;

  expect(await shell('npm run uploads -- check')).toMatchObject({
    exitCode: 1,
    all: expect.stringContaining('Missing: 2.'),
  });
  expect(await copy()).toContain('Files in place: 0. Copied: 2. Missing: 0.');
  const meanwhile = await seller.call(uploadRoute, {file: await photoFile()});
  await before.stop();
  expect(await copy()).toContain('Files in place: 2. Copied: 2. Missing: 0.');
  rmSync(folder, {recursive: true});

  await production.start(inBucket);
  const afterwards = await seller.call(uploadRoute, {file: await photoFile()});
  for (const url of [product.images[0], meanwhile.url, afterwards.url]) {
    expect(await bytesAt(url)).toEqual(picture);
  }
});
