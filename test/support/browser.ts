import {join} from 'node:path';
import type {Browser, Page} from 'playwright-core';
import {afterAll, afterEach, expect, inject} from 'vitest';
import {type Entrance, entranceLink} from '../../dev/contracts/entrance';
import {type Camera, HARMLESS, launchChromium} from './chromium';
import {type MarketOptions, openMarket} from './market';

const SCREENSHOTS = process.env.SCREENSHOTS_FOLDER || '.cache/screenshots';

interface PageOptions {
  width?: number;
  height?: number;
  camera?: Camera;
  /** Errors that the test causes on purpose. */
  expectedErrors?: RegExp[];
}

type VisitOptions = PageOptions & Pick<Entrance, 'theme' | 'language'> & {as?: {phone: string}};

/**
 * A mouse's click is lost if its target moves between press and release, as it can on a busy machine.
 * So the mouse holds on to what it pressed, as a finger does, and sheets appear in their place.
 */
function steadyClicks() {
  addEventListener(
    'pointerdown',
    ({target, pointerId}) => (target as Element).setPointerCapture(pointerId),
    {capture: true},
  );
  const rules = new CSSStyleSheet();
  rules.insertRule('[aria-modal] [style*="transform: translateY"] {transform: none !important}');
  document.adoptedStyleSheets.push(rules);
}

/** Saves a picture of the page once its fonts and pictures are in, and gives the file's path. */
export async function screenshot(page: Page, name: string) {
  const path = join(SCREENSHOTS, `${name.replace(/[^\p{L}\d]+/gu, '-').slice(0, 100)}.png`);
  await page.waitForFunction(() => [...document.images].every(image => image.complete));
  await page.screenshot({path, animations: 'disabled'});
  return path;
}

/**
 * A market with its pages and a Chromium. Await it at the top of a test file. Each page is a device
 * of its own, is closed after its test, and fails that test if it throws or logs an error.
 */
export async function openMarketInBrowser(options?: MarketOptions) {
  const market = await openMarket({...options, pages: {folder: inject('pagesFolder')}});
  const browsers = new Map<Camera, Promise<Browser>>();
  const errors: string[] = [];

  const launched = () => Promise.all(browsers.values());

  afterAll(async () => Promise.all((await launched()).map(browser => browser.close())));
  afterEach(async ({task}) => {
    const devices = (await launched()).flatMap(browser => browser.contexts());
    if (task.result?.state === 'fail') {
      const pages = devices.flatMap(device => device.pages());
      await Promise.allSettled(
        pages.map((page, at) => screenshot(page, `failed ${at} ${task.name}`)),
      );
    }
    await Promise.all(devices.map(device => device.close()));
    expect(errors.splice(0), 'errors in the browser').toEqual([]);
  });

  async function openPage(
    path: string,
    {width = 1280, height = 900, camera = 'none', expectedErrors = []}: PageOptions = {},
  ) {
    const browser = browsers.get(camera) ?? launchChromium(camera);
    browsers.set(camera, browser);
    const device = await (
      await browser
    ).newContext({baseURL: market.url, viewport: {width, height}});
    const report = (text: string) =>
      [...HARMLESS, ...expectedErrors].some(pattern => pattern.test(text)) || errors.push(text);
    device.on('weberror', thrown => report(thrown.error().stack || String(thrown.error())));
    device.on('console', message => message.type() === 'error' && report(message.text()));
    await device.addInitScript(steadyClicks);
    const page = await device.newPage();
    await page.goto(path, {waitUntil: 'commit'});
    await page.waitForURL(url => !url.pathname.startsWith('/dev/'));
    return page;
  }

  const enter = (to: string, {as, theme, language, ...page}: VisitOptions) =>
    openPage(entranceLink({to, phone: as?.phone, theme, language}), page);

  return {
    ...market,
    openPage,
    /** Opens a screen by its link (`cart`, `products/ID`) at phone size, as a guest by default. */
    openApp: (link = '', visit?: VisitOptions) =>
      enter(`/app/${link}`, {width: 390, height: 844, ...visit}),
    openConsole: (link = '', visit: VisitOptions = {}) => enter(`/console/${link}`, visit),
  };
}
