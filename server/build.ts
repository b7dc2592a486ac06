import {cp, rm} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {build} from 'esbuild';
import {serverFile} from './platform/serverFile';

/** `folder` is replaced. Packages are left out, so it runs only from somewhere under `server/`. */
export async function buildServer(folder: string): Promise<void> {
  await rm(folder, {recursive: true, force: true});
  await build({
    entryPoints: [serverFile('main.ts')],
    outdir: resolve(folder, 'code'),
    bundle: true,
    packages: 'external',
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
