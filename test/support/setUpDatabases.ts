import {randomBytes} from 'node:crypto';
import type {TestProject} from 'vitest/node';
import {
  createDatabase,
  databaseUrlFromEnvironment,
  dropDatabase,
  withConnection,
} from '../../dev/server/postgres';
import {exitOnSetupProblem} from '../../dev/server/SetupProblem';
import {migrate} from '../../server/platform/migrate';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabase: string;
  }
}

async function dropAllNamedAfter(template: string) {
  const {rows} = await withConnection(databaseUrlFromEnvironment('postgres'), client =>
    client.query('SELECT datname FROM pg_database WHERE starts_with(datname, $1)', [template]),
  );
  for (const {datname} of rows) {
    await dropDatabase(databaseUrlFromEnvironment(datname));
  }
}

async function makeTemplate(template: string) {
  const url = databaseUrlFromEnvironment(template);
  await createDatabase(url);
  await migrate(url).catch(async error => {
    await dropDatabase(url);
    throw error;
  });
}

/** Migrates once. Each test file works on its own copy, whose name starts with the template's. */
export default async function setUpDatabases(project: TestProject) {
  const template = `tanxuong_test_${randomBytes(5).toString('hex')}`;
  await makeTemplate(template).catch(exitOnSetupProblem);
  project.provide('templateDatabase', template);
  return () => dropAllNamedAfter(template);
}
