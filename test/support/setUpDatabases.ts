import {randomBytes} from 'node:crypto';
import {execaSync} from 'execa';
import type {TestProject} from 'vitest/node';
import {createDatabase, databaseUrlFromEnvironment} from '../../dev/server/postgres';
import {exitOnSetupProblem} from '../../dev/server/SetupProblem';
import {migrate} from '../../server/platform/migrate';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabase: string;
  }
}

async function makeTemplate(root: string) {
  const run = randomBytes(5).toString('hex');
  const template = `tanxuong_test_${run}`;
  const url = databaseUrlFromEnvironment(template);
  await createDatabase(url);
  // Vitest runs no teardown after Ctrl-C.
  process.on('exit', () => {
    execaSync({cwd: root})`${process.execPath} --import tsx test/support/dropDatabases.ts ${run}`;
  });
  await migrate(url);
  return template;
}

/** Migrates once. Each test file works on its own copy, whose name starts with the template's. */
export default async function setUpDatabases(project: TestProject) {
  const template = await makeTemplate(project.config.root).catch(exitOnSetupProblem);
  project.provide('templateDatabase', template);
}
