import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';

export interface Files {
  put(name: string, bytes: Buffer): Promise<void>;
  get(name: string): Promise<Buffer>;
  remove(name: string): Promise<void>;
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
