import {randomUUID} from 'node:crypto';
import {mkdir, open, readFile, rename, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';

export interface Files {
  /** A reader gets the old file or the new one, never a part. */
  put(name: string, bytes: Buffer): Promise<void>;
  /** Rejects if there is none, with an error that `isMissingFile` knows. */
  get(name: string): Promise<Buffer>;
  /** Removing what is not there succeeds. */
  remove(name: string): Promise<void>;
}

export function isMissingFile({code, name}: NodeJS.ErrnoException): boolean {
  return code === 'ENOENT' || name === 'NoSuchKey';
}

async function writeWhole(path: string, bytes: Buffer): Promise<void> {
  const draft = `${path}.${randomUUID()}.part`;
  try {
    await writeFile(draft, bytes, {flush: true});
    await rename(draft, path);
  } catch (error) {
    await rm(draft, {force: true});
    throw error;
  }
  // The new name must survive a power cut too.
  const folder = await open(dirname(path));
  await folder.sync().finally(() => folder.close());
}

export function filesInFolder(folder: string): Files {
  return {
    async put(name, bytes) {
      await mkdir(dirname(join(folder, name)), {recursive: true});
      await writeWhole(join(folder, name), bytes);
    },
    get: name => readFile(join(folder, name)),
    remove: name => rm(join(folder, name), {force: true}),
  };
}
