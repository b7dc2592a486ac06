import {execaNode} from 'execa';
import {onTestFinished} from 'vitest';
import {Client} from './Client';

type Settings = Record<string, string>;

/** Runs one of our entry points with these settings and no others, until the test ends. */
export function runProgram(file: string, args: string[], settings: Settings) {
  const program = execaNode(file, args, {
    nodeOptions: ['--import', 'tsx'],
    extendEnv: false,
    env: {PATH: process.env.PATH, PGPASSWORD: process.env.PGPASSWORD, ...settings},
    ipc: false,
    reject: false,
  });
  onTestFinished(async () => {
    program.kill();
    await program;
  });
  return program;
}

/** The same for a server, once it has printed its address. */
export async function startProgram(file: string, args: string[], settings: Settings) {
  const program = runProgram(file, args, {PORT: '0', ...settings});
  const address = new Promise<string>((found, failed) => {
    program.stdout.on('data', text =>
      String(text)
        .match(/http:\S+/)
        ?.forEach(found),
    );
    program.then(({stderr}) => failed(new Error(`${file} stopped: ${stderr}`)));
  });
  const guest = new Client(await address);
  return {
    guest,
    stop(signal: NodeJS.Signals) {
      program.kill(signal);
      return program;
    },
  };
}
