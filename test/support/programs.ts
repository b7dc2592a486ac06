import {execaNode} from 'execa';
import {expect, onTestFinished} from 'vitest';
import {holdPort, LOOPBACK} from '../../dev/server/ports';
import {healthRoute} from '../../models/system';
import {MINUTE} from '../../models/time';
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

/** The same for a server, once it answers. */
export async function startProgram(file: string, args: string[], settings: Settings) {
  const {port, release} = await holdPort(0);
  release();
  const program = runProgram(file, args, {PORT: String(port), ...settings});
  const guest = new Client(`http://${LOOPBACK}:${port}`);
  const settled = () => program.exitCode !== null || guest.call(healthRoute);
  await expect.poll(settled, {timeout: 4 * MINUTE}).toBeTruthy();
  if (program.exitCode !== null) {
    throw new Error(`${file} stopped: ${(await program).stderr}`);
  }
  return {
    guest,
    stop(signal: NodeJS.Signals) {
      program.kill(signal);
      return program;
    },
  };
}
