import {seedDemo} from './demo/seedDemo';
import {loadListings} from './listings/loadListings';
import {readCommandLine} from './server/commandLine';
import {folderOfThisRun} from './server/pages/buildSite';
import {freshPages} from './server/pages/freshPages';
import {databaseUrlFromEnvironment} from './server/postgres';
import {exitOnSetupProblem} from './server/SetupProblem';
import {type DevServer, startDevServer} from './server/startDevServer';

async function start(): Promise<DevServer> {
  const flags = readCommandLine();
  const pages = flags['api-only'] ? undefined : freshPages(folderOfThisRun());
  return startDevServer({
    databaseUrl: databaseUrlFromEnvironment(),
    port: flags.port,
    pages,
    unconnected: flags.unconnected,
    async load(context) {
      // A failed build is reported and tried again when a page is opened.
      const building = Promise.allSettled([pages?.refresh('preview')]);
      if (flags.listings) {
        await loadListings(context, flags.listings);
      }
      if (!flags.empty) {
        await seedDemo(context);
      }
      await building;
    },
  });
}

let server: DevServer | undefined;
let stopping: Promise<void> | undefined;
for (const signal of ['SIGINT', 'SIGTERM']) {
  // Ctrl-C can arrive twice: from the terminal and from npm.
  process.on(signal, async () => {
    await (stopping ??= server?.close());
    process.exit();
  });
}

server = await start().catch(exitOnSetupProblem);
server.startJobs();
console.log(`Tận Xưởng is running at ${server.url}`);
