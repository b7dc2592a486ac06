import {cpSync, mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, join, relative} from 'node:path';
import {execa} from 'execa';
import {afterAll} from 'vitest';
import {buildSite, repository} from '../../dev/server/pages/buildSite';
import {buildServer} from '../../server/build';

/** Removed when the file's tests end. Call it at the top of a test file. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'tanxuong-test-'));
  afterAll(() => rmSync(folder, {recursive: true, force: true, maxRetries: 5}));
  return folder;
}

/** What `npm ci --omit=dev -w server` leaves, copied so that no network is needed. */
async function productionPackages() {
  const {stdout} = await execa({
    cwd: repository,
    lines: true,
  })`npm ls -w server --omit=dev --all --parseable`;
  return stdout
    .map(path => relative(repository, path))
    .filter(path => path.includes('node_modules') && basename(path) !== 'tan-xuong-server');
}

/** Builds a release into a folder that has no development package, and no `dev/` or `test/`. */
export async function installRelease(folder: string) {
  const skipped = ['node_modules', '.cache'];
  const sources = ['package.json', 'tsconfig.json', 'models', 'server'];
  const consoleBuilt = buildSite('console', join(folder, 'dist'), ['--sourcemap']);
  for (const path of [...sources, ...(await productionPackages())]) {
    cpSync(join(repository, path), join(folder, path), {
      recursive: true,
      filter: file => !skipped.includes(basename(file)),
    });
  }
  mkdirSync(join(folder, 'node_modules/.bin'));
  await execa({cwd: folder})`npm rebuild tsx --ignore-scripts --offline`;
  await Promise.all([buildServer(join(folder, 'server/dist')), consoleBuilt]);
}
