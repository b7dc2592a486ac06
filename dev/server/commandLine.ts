import {statSync} from 'node:fs';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {serverSettings} from '../../server/platform/settings';
import {SetupProblem} from './SetupProblem';

const USAGE = 'Usage: npm run dev -- [--empty] [--api-only] [--unconnected] [--listings FILE]';

interface Flags {
  empty?: boolean;
  'api-only'?: boolean;
  unconnected?: boolean;
  listings?: string;
}

function parseFlags(): Flags {
  try {
    return parseArgs({
      options: {
        empty: {type: 'boolean'},
        'api-only': {type: 'boolean'},
        unconnected: {type: 'boolean'},
        listings: {type: 'string'},
      },
    }).values;
  } catch (error) {
    throw new SetupProblem(`${(error as Error).message.split(/\.\s/)[0]}. ${USAGE}`);
  }
}

function existingFile(typed: string): string {
  // npm runs scripts in the repository's root, and remembers where it was called.
  const file = resolve(process.env.INIT_CWD ?? '', typed);
  if (!statSync(file, {throwIfNoEntry: false})?.isFile()) {
    throw new SetupProblem(`--listings needs a file, and there is none at ${file}`);
  }
  return file;
}

export function readCommandLine(): Flags & {port: number} {
  const {listings, ...flags} = parseFlags();
  const port = serverSettings.shape.PORT.safeParse(process.env.PORT || undefined).data;
  if (port === undefined) {
    throw new SetupProblem('PORT must be a whole number from 0 to 65535.');
  }
  return {...flags, port, listings: listings === undefined ? undefined : existingFile(listings)};
}
