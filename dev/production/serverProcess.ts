import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

export type Settings = Record<string, string>;

export interface Launch {
  /** Node's arguments, ending with the built `main.js`. */
  args: string[];
  cwd?: string;
  /** It sees these and no others. */
  settings: Settings;
}

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Every line that it has logged. */
  log: string[];
  /** Gives the exit code, which is null if the signal ended it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Resolves once the server says that it has started, and rejects with its words if it stops first. */
export async function startServerProcess({args, cwd, settings}: Launch): Promise<ServerProcess> {
  const {PATH, PGPASSWORD} = process.env;
  const child = spawn(process.execPath, args, {cwd, env: {PATH, PGPASSWORD, ...settings}});
  const kill = (): boolean => child.kill('SIGKILL');
  process.once('exit', kill);
  const closed = once(child, 'close').finally(() => process.off('exit', kill));

  const log: string[] = [];
  await new Promise<void>((started, failed) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', line => {
        log.push(line);
        if (line.includes('"The server has started"')) {
          started();
        }
      });
    }
    closed.then(() => failed(new Error(`The server stopped:\n${log.join('\n')}`)), failed);
  });

  return {
    url: `http://${settings.HOST}:${settings.PORT}`,
    child,
    log,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
