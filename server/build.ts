import {cp, rm} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {build} from 'esbuild';
import manifest from './package.json';
import {serverFile} from './platform/serverFile';

// Every start needs these, and loading their hundreds of files leaves the process a tenth larger.
const BUNDLED = ['libphonenumber-js', 'uuid', 'zod'];

/** `folder` is replaced. Most packages are left out, so it runs only from under `server/`. */
export async function buildServer(folder: string): Promise<void> {
  await rm(folder, {recursive: true, force: true});
  await build({
    entryPoints: [serverFile('main.ts')],
    outdir: resolve(folder, 'code'),
    bundle: true,
    external: Object.keys(manifest.dependencies).filter(name => !BUNDLED.includes(name)),
    platform: 'node',
    target: 'node20.19',
    format: 'esm',
    // What is imported only when needed stays in a file of its own.
    splitting: true,
    // Node keeps the text in memory. Names stay, for the stacks in logs.
    minifyWhitespace: true,
    lineLimit: 200,
    sourcemap: true,
  });
  for (const name of ['migrations', 'documents']) {
    await cp(serverFile(name), join(folder, name), {
      recursive: true,
      filter: path => !path.endsWith('.ts'),
    });
  }
}
