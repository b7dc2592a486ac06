import {mkdir, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {buildSite, folderOfThisRun} from '../../dev/server/pages/buildSite';
import {exitOnSetupProblem} from '../../dev/server/SetupProblem';
import {launchChromium} from '../support/chromium';
import {type Photo, writeContactSheets} from './contactSheets';
import {Device, type Finding} from './Device';
import {openMarkets, phones} from './markets';
import {planRounds, type Round} from './plan';
import {
  appPatterns,
  appScreens,
  consolePages,
  expectEntriesFor,
  type Scene,
  scenes,
} from './screens';

const FOLDER = '.cache/gallery';
const PAGES_AT_ONCE = 4;

const {values: flags, positionals: filters} = parseArgs({
  allowPositionals: true,
  options: {
    quick: {type: 'boolean', default: false},
    again: {type: 'boolean'},
  },
});

expectEntriesFor(Object.keys(appPatterns), appScreens);
const chosen = scenes.filter(({name}) => new RegExp(filters.join('|'), 'i').test(name));
if (chosen.length === 0) {
  console.error(`No screen has such a name. There are:\n${scenes.map(({name}) => name).join(' ')}`);
  process.exit(1);
}

const pagesFolder = folderOfThisRun();
const [markets, browser] = await Promise.all([
  openMarkets(pagesFolder, !flags.again),
  launchChromium('allowed'),
  buildSite('preview', pagesFolder),
  chosen.some(({site}) => site === 'console') && buildSite('console', pagesFolder),
  rm(FOLDER, {recursive: true, force: true}).then(() => mkdir(FOLDER, {recursive: true})),
]).catch(exitOnSetupProblem);

const photos = new Map<string, (Photo & {place: number})[]>();
const findings = new Set<string>();

/** Each is told once, where it is first seen. */
function note(where: string, found: Finding[]) {
  for (const {kind, what} of found) {
    const line = `${kind}: ${what}`;
    if (!findings.has(line)) {
      console.log(`${where}\n  ${line}`);
    }
    findings.add(line);
  }
}

async function photograph(device: Device, round: Round, scene: Scene) {
  const shots = round.shotsOf(scene);
  await device.show({...shots[0], whole: false});
  await device.follow(scene.link(markets.ids));
  for (const key of scene.press) {
    await device.press(key);
  }
  for (const {state, ...look} of shots) {
    await device.show(look, state === 'offline' || state === 'unreachable');
    const kind = `${state}-${round.language}-${look.theme}-${look.width}`;
    // Vietnamese comes in both themes, and English has the same roles.
    note(`${scene.name} ${kind}`, await device.inspect(round.language === 'vi'));
    if (!flags.quick) {
      const path = join(FOLDER, 'screens', `${scene.name}-${kind}.png`);
      await device.page.screenshot({path});
      const photo = {path, caption: scene.name, ...device.page.viewportSize()!};
      photos.set(kind, [...(photos.get(kind) ?? []), {...photo, place: scenes.indexOf(scene)}]);
    }
  }
}

async function play(round: Round) {
  const {site, as, market, language, failing} = round;
  const [first] = round.scenes;
  const colorScheme = round.shotsOf(first)[0].theme;
  const visit = {
    url: markets.urls[market],
    site,
    phone: phones[as],
    language,
    colorScheme,
    failing,
  };
  const device = await Device.open(browser, visit, first.link(markets.ids));
  if (as === 'operator') {
    await device.show({theme: colorScheme, width: 1280, height: 860});
    expectEntriesFor(await device.sidebarPages(), consolePages);
  }
  for (const scene of round.scenes) {
    await photograph(device, round, scene).catch((error: Error) =>
      note(scene.name, [
        {kind: 'not reached', what: error.message.split('\n').slice(0, 3).join(' ')},
      ]),
    );
  }
  await device.page.close();
  console.log(
    `${site}, ${as}, ${language}, ${failing ? 'failing' : market}: ${round.scenes.length}`,
  );
}

try {
  const rounds = planRounds(chosen, flags.quick).values();
  await Promise.all(
    Array.from({length: PAGES_AT_ONCE}, async () => {
      for (const round of rounds) {
        await play(round);
      }
    }),
  );
} finally {
  await browser.close();
  await markets.close();
}

for (const [kind, taken] of photos) {
  await writeContactSheets(
    join(FOLDER, kind),
    taken.toSorted((a, b) => a.place - b.place),
  );
}
console.log(`\n${findings.size} findings.${flags.quick ? '' : ` The pictures are in ${FOLDER}.`}`);
process.exitCode = findings.size > 0 ? 1 : 0;
