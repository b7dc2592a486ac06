import {readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {buildSite, repository, type Site} from './buildSite';
import type {Pages} from './servePages';

const SOURCE_FILES = ['App.tsx', 'store.ts', 'package-lock.json'];
const SOURCE_FOLDERS = ['src', 'models', 'console', 'dev/browser', 'dev/contracts', 'dev/device'];

function lastChange(): number {
  const nested = SOURCE_FOLDERS.flatMap(folder =>
    readdirSync(join(repository, folder), {recursive: true}).map(name => `${folder}/${name}`),
  );
  return Math.max(
    ...[...SOURCE_FILES, ...SOURCE_FOLDERS, ...nested].map(
      path => statSync(join(repository, path), {throwIfNoEntry: false})?.ctimeMs ?? 0,
    ),
  );
}

/** Builds a site when one of its pages is opened and the source has changed since its last build. */
export function freshPages(folder: string): Required<Pages> {
  const builds = new Map<Site, {of: number; done: Promise<void>}>();
  return {
    folder,
    async refresh(site) {
      const changed = lastChange();
      await Promise.allSettled([builds.get(site)?.done]);
      const latest = builds.get(site);
      if (latest && latest.of >= changed) {
        return latest.done;
      }
      console.log(`Building the ${site}…`);
      const build = {of: lastChange(), done: buildSite(site, folder)};
      builds.set(site, build);
      build.done.catch((error: Error) => {
        builds.delete(site);
        console.error(error.message);
      });
      return build.done;
    },
  };
}
