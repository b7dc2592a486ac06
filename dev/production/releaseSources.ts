import {readdirSync, readFileSync} from 'node:fs';
import {dirname, join, relative, resolve} from 'node:path';
import {repository} from '../server/pages/buildSite';

/** The files that went into a folder's bundles, by their source maps, as paths in the repository. */
export function sourcesIn(folder: string): string[] {
  const maps = readdirSync(folder, {recursive: true, encoding: 'utf8'})
    .filter(name => name.endsWith('.map'))
    .map(name => join(folder, name));
  const sources = maps.flatMap(map =>
    (JSON.parse(readFileSync(map, 'utf8')).sources as string[]).map(source =>
      relative(repository, resolve(dirname(map), source)),
    ),
  );
  // Every release holds some of the models, so without them the check would see nothing.
  if (!sources.some(source => source.startsWith('models/'))) {
    throw new Error(`${folder} has no source map that leads back to this repository.`);
  }
  return [...new Set(sources)];
}

/** Those that no release may hold. */
export function toolingIn(folder: string): string[] {
  return sourcesIn(folder).filter(source => /^(dev|test|bench)\//.test(source));
}
