import {defineConfig} from 'vitest/config';

const databases = 'test/support/setUpDatabases.ts';
const pages = 'test/support/setUpPages.ts';

export default defineConfig({
  test: {
    // One more than a small machine has cores, since a test often waits.
    maxWorkers: 3,
    // Each file has its own server and database, and need not load the code again.
    isolate: false,
    experimental: {fsModuleCache: true, fsModuleCachePath: '.cache/vitest'},
    // Only there to end a hang: no test judges speed.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: {poll: {timeout: 30_000}},
    projects: Object.entries({
      rules: [],
      api: [databases],
      journeys: [databases, pages],
      media: [databases],
      storage: [databases],
    }).map(([name, globalSetup]) => ({
      extends: true,
      test: {name, include: [`test/${name}/**/*.test.ts`], globalSetup},
    })),
  },
});
