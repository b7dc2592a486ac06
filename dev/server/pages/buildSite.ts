import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';
import {stripVTControlCharacters} from 'node:util';
import {execa} from 'execa';
import {MINUTE, SECOND} from '../../../models/time';

const LONGEST_WAIT = 5 * MINUTE;

export const repository = fileURLToPath(new URL('../../..', import.meta.url));

const configs = {preview: 'dev/browser/vite.config.ts', console: 'console/vite.config.ts'};
export type Site = keyof typeof configs;

/** A folder to build into, so that several runs can share one checkout. */
export function folderOfThisRun(): string {
  const folder = mkdtempSync(join(tmpdir(), 'tanxuong-pages-'));
  process.on('exit', () => rmSync(folder, {recursive: true, force: true}));
  return folder;
}

/** Gives what went wrong, if anything. In a process of its own, so that the API keeps answering. */
async function runVite(site: Site, folder: string, flags: string[]): Promise<string | undefined> {
  const {failed, all, shortMessage} = await execa({
    cwd: repository,
    preferLocal: true,
    env: {NODE_ENV: 'production'},
    all: true,
    reject: false,
  })`vite build --config ${configs[site]} --outDir ${join(folder, site)} --no-emptyOutDir --logLevel error ${flags}`;
  const withoutStack = stripVTControlCharacters(all).replace(/^\s+at .*\n?/gm, '');
  return failed ? withoutStack || shortMessage : undefined;
}

/** Builds into `folder/site`. Vite allows one build of a site at a time, so this waits its turn. */
export async function buildSite(site: Site, folder: string, flags: string[] = []): Promise<void> {
  const giveUpAt = Date.now() + LONGEST_WAIT;
  let failure = await runVite(site, folder, flags);
  while (failure?.includes('Found another Vite build process') && Date.now() < giveUpAt) {
    await setTimeout(3 * SECOND);
    failure = await runVite(site, folder, flags);
  }
  if (failure) {
    throw new Error(`The ${site} could not be built.\n\n${failure}`);
  }
}
