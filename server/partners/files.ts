import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';

export interface Files {
  put(name: string, bytes: Buffer): Promise<void>;
  /** Rejects if there is none, with an error that `isMissingFile` knows. */
  get(name: string): Promise<Buffer>;
  /** Removing what is not there succeeds. */
  remove(name: string): Promise<void>;
}

export function isMissingFile({code, name}: NodeJS.ErrnoException): boolean {
  return code === 'ENOENT' || name === 'NoSuchKey';
}

export function filesInFolder(folder: string): Files {
  return {
    async put(name, bytes) {
      await mkdir(dirname(join(folder, name)), {recursive: true});
      await writeFile(join(folder, name), bytes, {flush: true});
    },
    get: name => readFile(join(folder, name)),
    remove: name => rm(join(folder, name), {force: true}),
  };
}
