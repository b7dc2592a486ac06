import {randomUUID} from 'node:crypto';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sharp from 'sharp';
import {expect, test, vi} from 'vitest';
import {createProductRoute} from '../../models/sellerProducts';
import {editStoreRoute} from '../../models/stores';
import {DAY} from '../../models/time';
import {
  LARGEST_SMALL_PICTURE,
  LARGEST_UPLOAD_BYTES,
  smallPicture,
  uploadRoute,
} from '../../models/uploads';
import {sql} from '../../server/platform/database';
import {fileNameOf} from '../../server/usecases/uploads/renditions';
import {changingNothing} from '../support/audits';
import {openMarket} from '../support/market';
import {plainPicture, productInput, storeInput} from '../support/samples';

const market = await openMarket();
const seller = await market.seller();
const jpeg = await plainPicture(640, 480).jpeg().toBuffer();

const asPhoto = (bytes: Buffer | string) => ({
  file: new File([bytes], 'photo.jpg', {type: 'image/jpeg'}),
});
const upload = async (bytes: Buffer) => (await seller.call(uploadRoute, asPhoto(bytes))).url;
const download = async (url: string) => sharp(await (await fetch(url)).arrayBuffer());
const statusOf = async (url: string) => (await fetch(url)).status;

test('a 12 MP photo, rotated by EXIF and with GPS, is stored upright, small and bare', async () => {
  const photo = await plainPicture(2000, 3000, 'black')
    .extend({right: 2000, background: 'white'})
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '21/1 1/1 40/1'}})
    .jpeg()
    .toBuffer();
  expect(await sharp(photo).metadata()).toMatchObject({width: 4000, orientation: 6});

  const url = await upload(photo);
  const [full, small] = [await download(url), await download(smallPicture(url))];
  expect(await full.metadata()).toMatchObject({width: 1200, height: 1600});
  expect(await small.metadata()).toMatchObject({width: 384, height: 384});
  for (const stored of [full, small]) {
    expect((await stored.metadata()).exif).toBeUndefined();
    // The black half, on the left in the file, is the top.
    const column = await stored.resize(1, 8, {fit: 'fill'}).greyscale().raw().toBuffer();
    expect(column[7] - column[0]).toBeGreaterThan(200);
  }
});

test.for(['png', 'webp'] as const)(
  'a transparent %s named .jpg is taken, on white',
  async format => {
    const clear = await plainPicture().ensureAlpha(0).toFormat(format).toBuffer();
    const {channels} = await (await download(await upload(clear))).stats();
    expect(channels.map(({min}) => min)).toEqual([255, 255, 255]);
  },
);

test.for([
  [384, 384],
  [400, 3000],
  [3000, 20],
])('the small copy of %i × %i pixels of noise is under 25 KB', async ([width, height]) => {
  const noise = {type: 'gaussian', mean: 128, sigma: 120} as const;
  const photo = sharp({create: {width, height, channels: 3, background: 'grey', noise}});
  const small = await download(smallPicture(await upload(await photo.png().toBuffer())));
  const {size, width: shown} = await small.metadata();
  expect(size).toBeLessThan(LARGEST_SMALL_PICTURE);
  expect(shown).toBeGreaterThan(150);
});

/** A public picture, with the small copy that releases before the limit made of it. */
async function storedBeforeTheLimit() {
  const {files} = market.server.context;
  const noise = {type: 'gaussian', mean: 128, sigma: 120} as const;
  const photo = sharp({create: {width: 384, height: 384, channels: 3, background: 'grey', noise}});
  const {images} = await seller.list({images: [await upload(await photo.png().toBuffer())]});
  const id = new URL(images[0]).pathname.split('/').at(-1)!;
  const [fullName, name] = [fileNameOf(id, 'full'), fileNameOf(id, 'small')];
  const full = await files.get(fullName);
  const heavy = await sharp(full).resize(384, 384).webp({quality: 70}).toBuffer();
  expect(heavy.length).toBeGreaterThan(2 * LARGEST_SMALL_PICTURE);
  await files.put(name, heavy);
  async function read() {
    const answer = await fetch(smallPicture(images[0]));
    const bytes = Buffer.from(await answer.arrayBuffer());
    return {bytes, forGood: answer.headers.get('cache-control')!.includes('immutable')};
  }
  return {files, id, name, fullName, full, heavy, read};
}

test('a heavy small copy from an earlier release is made again, once, for a crowd', async () => {
  const {files, name, fullName, full, read} = await storedBeforeTheLimit();
  const put = vi.spyOn(files, 'put');
  const answers = [...(await Promise.all([read(), read(), read()])), await read()];
  const stored = await files.get(name);
  expect(stored.length).toBeLessThan(LARGEST_SMALL_PICTURE);
  expect((await sharp(stored).metadata()).width).toBeGreaterThan(150);
  expect(answers.map(({bytes, forGood}) => forGood && bytes.equals(stored))).not.toContain(false);
  expect(put).toHaveBeenCalledTimes(1);
  expect(full.equals(await files.get(fullName))).toBe(true);
  put.mockRestore();
});

test('a heavy copy that cannot be replaced is still shown, but not cached for good', async () => {
  const {files, heavy, read} = await storedBeforeTheLimit();
  const put = vi.spyOn(files, 'put').mockRejectedValueOnce(new Error('The disk is full.'));
  const meanwhile = await read();
  expect([meanwhile.bytes.equals(heavy), meanwhile.forGood]).toEqual([true, false]);
  expect(market.logged.splice(0)).toHaveLength(1);
  expect((await read()).bytes.length).toBeLessThan(LARGEST_SMALL_PICTURE);
  put.mockRestore();
});

test('a picture that is erased while its copy is being made leaves no file', async () => {
  const {files, id, name, read} = await storedBeforeTheLimit();
  const write = files.put;
  const put = vi.spyOn(files, 'put').mockImplementationOnce(async (...file) => {
    await market.database.run(sql`UPDATE uploads SET visibility = 'discarded' WHERE id = ${id}`);
    await market.server.runDueJobs();
    await write(...file);
  });
  await read();
  await expect(files.get(name)).rejects.toThrow();
  put.mockRestore();
});

test('exactly 10 MB is taken', async () => {
  expect(await statusOf(await upload(Buffer.concat([jpeg], LARGEST_UPLOAD_BYTES)))).toBe(200);
});

function claimingSide(pixels: number) {
  const copy = Buffer.from(jpeg);
  const frame = copy.indexOf('ffc0', 0, 'hex');
  copy.writeUInt16BE(pixels, frame + 5);
  copy.writeUInt16BE(pixels, frame + 7);
  return copy;
}

const stretched = (width: number, height: number) => plainPicture().resize(width, height);
const avif = await plainPicture().avif({effort: 0}).toBuffer();

test.for([
  ['text', 'not_a_picture', 'Bảng giá tháng Một'],
  ['an empty file', 'not_a_picture', ''],
  ['an SVG', 'not_a_picture', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['half a JPEG', 'not_a_picture', jpeg.subarray(0, jpeg.length / 2)],
  ['an AVIF', 'heic_picture', avif],
  ['a file branded HEIC', 'heic_picture', Buffer.from(avif).fill('heic', 8, 12)],
  ['a byte over 10 MB', 'too_large', Buffer.concat([jpeg], LARGEST_UPLOAD_BYTES + 1)],
  ['a small file of 900 megapixels', 'too_many_pixels', claimingSide(30_000)],
  ['a very wide picture', 'picture_too_long', await stretched(20_001, 1).png().toBuffer()],
  [
    'an interlaced one of 26 megapixels',
    'too_many_pixels',
    await stretched(6500, 4000).png({progressive: true}).toBuffer(),
  ],
] as const)('%s is refused as %s', async ([, code, bytes]) => {
  const refusal = await changingNothing(market, () => seller.refusal(uploadRoute, asPhoto(bytes)));
  expect(refusal).toMatchObject({code, fields: {file: refusal.message}});
  expect(market.logged).toEqual([]);
});

test('a form with no file, or one that is cut short, is refused by name', async () => {
  const cutShort = {
    headers: {'content-type': 'multipart/form-data; boundary=b'},
    rawBody: '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc',
  };
  for (const options of [{}, cutShort]) {
    expect(Object.keys((await seller.refusal(uploadRoute, {}, options)).fields)).toEqual(['file']);
  }
  expect(market.logged).toEqual([]);
});

test("a disk that cannot be written to is the server's failure, and is logged", async () => {
  vi.stubEnv('TMPDIR', join(tmpdir(), randomUUID()));
  const {status} = await seller.send(uploadRoute, asPhoto(jpeg)).finally(vi.unstubAllEnvs);
  expect(status).toBe(500);
  expect(market.logged[0].msg).toBe('A request failed');
});

test('an upload opens only by its signed link, for a day, until it is attached', async () => {
  const [signed, another] = [await upload(jpeg), await upload(jpeg)];
  const [bare] = signed.split('?');
  expect(await statusOf(signed)).toBe(200);
  expect(await statusOf(bare)).toBe(404);
  expect(await statusOf(bare + new URL(another).search)).toBe(404);
  await market.advance(DAY);
  expect(await statusOf(signed)).toBe(404);

  expect((await seller.list({images: [signed]})).images).toEqual([bare]);
  expect(await statusOf(bare)).toBe(200);
});

test("someone else's upload, or any other address, cannot be attached", async () => {
  const other = await market.seller();
  for (const url of [await upload(jpeg), `${market.url}/health`]) {
    const [product, store] = await changingNothing(market, async () => [
      await other.refusal(createProductRoute, productInput({images: [url]})),
      await other.refusal(editStoreRoute, storeInput({logoUrl: url})),
    ]);
    expect(Object.keys({...product.fields, ...store.fields})).toEqual(['images.0', 'logoUrl']);
  }
});
