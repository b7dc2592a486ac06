import {randomBytes} from 'node:crypto';
import {expect, test} from 'vitest';
import {type Files, isMissingFile} from '../../server/partners/files';
import {times} from './races';

/** What the server expects of any store of uploads. */
export function testFilesContract(files: Files) {
  test.each([0, 1, 70_000, 5_000_000])('a file of %i bytes comes back as it was', async size => {
    const bytes = randomBytes(size);
    await files.put(`ab/size-${size}.jpg`, bytes);
    expect((await files.get(`ab/size-${size}.jpg`)).equals(bytes)).toBe(true);
  });

  test('writing again replaces a file whole', async () => {
    await files.put('cd/twice.jpg', Buffer.from('the longer first one'));
    await files.put('cd/twice.jpg', Buffer.from('second'));
    expect(String(await files.get('cd/twice.jpg'))).toBe('second');
  });

  test('a file that is being replaced is never read in part', async () => {
    const versions = [randomBytes(60_000), randomBytes(20_000)];
    await files.put('cd/busy.webp', versions[0]);
    // One writer, as in a server. SeaweedFS makes each further one on a name wait for seconds.
    let turn = 0;
    async function keepReplacing() {
      while (turn < 10) {
        await files.put('cd/busy.webp', versions[turn % 2]).finally(() => turn++);
      }
    }
    async function keepReading() {
      while (turn < 10) {
        const read = await files.get('cd/busy.webp');
        expect(versions.some(version => version.equals(read))).toBe(true);
      }
    }
    await Promise.all([keepReplacing(), times(4, keepReading)]);
  });

  test('removing takes that file alone, and can be repeated', async () => {
    await files.put('ef/picture.jpg', Buffer.from('full'));
    await files.put('ef/picture.jpg-small.webp', Buffer.from('small'));
    await files.remove('ef/picture.jpg');
    await files.remove('ef/picture.jpg');
    await files.remove('never/written.jpg');
    await expect(files.get('ef/picture.jpg')).rejects.toSatisfy(isMissingFile);
    await expect(files.get('never/written.jpg')).rejects.toSatisfy(isMissingFile);
    expect(String(await files.get('ef/picture.jpg-small.webp'))).toBe('small');
  });

  test('files written together into a new folder are all there at once', async () => {
    let count = 0;
    await times(60, async () => {
      const name = `01/${count++}.jpg`;
      await files.put(name, Buffer.from(name));
      expect(String(await files.get(name))).toBe(name);
    });
  });
}
