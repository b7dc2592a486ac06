import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {stripVTControlCharacters} from 'node:util';
import {execa} from 'execa';

export const repository = fileURLToPath(new URL('../../..', import.meta.url));

const configs = {preview: 'dev/browser/vite.config.ts', console: 'console/vite.config.ts'};
export type Site = keyof typeof configs;

/** A folder to build into, so that several runs can share one checkout. */
export function folderOfThisRun(): string {
  const folder = mkdtempSync(join(tmpdir(), 'tanxuong-pages-'));
  process.on('exit', () => rmSync(folder, {recursive: true, force: true}));
  return folder;
}

/** Builds into `folder/site`, in a process of its own so that the API keeps answering. */
export async function buildSite(site: Site, folder: string): Promise<void> {
  const {failed, all, shortMessage} = await execa({
    cwd: repository,
    preferLocal: true,
    env: {NODE_ENV: 'production'},
    all: true,
    reject: false,
  })`vite build --config ${configs[site]} --outDir ${join(folder, site)} --no-emptyOutDir --logLevel error`;
  if (failed) {
    const withoutStack = stripVTControlCharacters(all).replace(/^\s+at .*\n?/gm, '');
    throw new Error(`The ${site} could not be built.\n\n${withoutStack || shortMessage}`);
  }
}
