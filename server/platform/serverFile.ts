import {fileURLToPath} from 'node:url';

/**
 * The path of a file that is not code, given from `server/`. The build keeps such files in their
 * folders and puts all its code one folder down, as this module is, so one rule finds both.
 */
export function serverFile(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}
