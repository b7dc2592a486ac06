import {createRequire} from 'node:module';
import {setTimeout} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';
import type {Browser, Page, Request} from 'playwright-core';
import '../../console/locales';
import {entranceLink} from '../../dev/contracts/entrance';
import {meRoute, refreshRoute} from '../../models/accounts';
import type {Language} from '../../models/language';
import {SECOND} from '../../models/time';
import {i18n} from '../../src/locales';
import {en} from '../../src/locales/en';
import {HARMLESS} from '../support/chromium';

export const IN_PAGE_SCRIPTS = [
  createRequire(import.meta.url).resolve('axe-core/axe.min.js'),
  fileURLToPath(new URL('inPage.js', import.meta.url)),
];
const LONGEST_WAIT = 5 * SECOND;
const TALLEST = 1500;
const EXPECTED = [...HARMLESS, /Failed to load resource: .*status of 500/];

// The app loads English only when it is chosen.
i18n.addResourceBundle('en', 'translation', en);

export interface Look {
  theme: 'dark' | 'light';
  width: number;
  height: number;
  /** Grows the window until nothing is left to scroll to. */
  whole?: boolean;
}

export interface Finding {
  kind: string;
  what: string;
}

interface Visit {
  url: string;
  site: 'app' | 'console';
  phone?: string;
  language: Language;
  /** That of its first picture: a change of theme is missed while the page is starting. */
  colorScheme: Look['theme'];
  /** Every call fails but those that keep the user signed in. */
  failing: boolean;
}

/** One visitor's page. It is loaded once, and then follows links as a phone does. */
export class Device {
  readonly errors: Finding[] = [];
  private readonly calls = new Set<Request>();

  private constructor(
    readonly page: Page,
    private readonly visit: Visit,
  ) {
    const report = (what: string) =>
      EXPECTED.some(pattern => pattern.test(what)) || this.errors.push({kind: 'error', what});
    page.on('pageerror', error => report(String(error)));
    page.on('console', message => message.type() === 'error' && report(message.text()));
    page.on('request', request => request.resourceType() === 'media' || this.calls.add(request));
    page.on('requestfinished', request => this.calls.delete(request));
    page.on('requestfailed', request => this.calls.delete(request));
  }

  static async open(browser: Browser, visit: Visit, link: string) {
    const {url, site, phone, language, colorScheme, failing} = visit;
    const page = await browser.newPage({baseURL: url, colorScheme});
    for (const path of IN_PAGE_SCRIPTS) {
      await page.addInitScript({path});
    }
    if (failing) {
      const spared = ['/dev/', refreshRoute.path];
      await page.route('**', (route, request) => {
        const {pathname} = new URL(request.url());
        const fails =
          request.resourceType() === 'xhr' &&
          pathname !== meRoute.path &&
          !spared.some(path => pathname.startsWith(path));
        return fails ? route.fulfill({status: 500}) : route.continue();
      });
    }
    const device = new Device(page, visit);
    await page.goto(entranceLink({to: `/${site}/${link}`, phone, language, theme: 'system'}));
    await page
      .getByRole('button')
      .first()
      .waitFor({timeout: 60 * SECOND});
    device.calls.clear();
    return device;
  }

  /** Until nothing is loading or moving. Some screens never are, and are taken as they come. */
  async rest() {
    const giveUpAt = Date.now() + LONGEST_WAIT;
    while (Date.now() < giveUpAt) {
      if (
        !this.calls.size &&
        (await this.page.evaluate('gallery.isAtRest()')) &&
        !this.calls.size
      ) {
        return;
      }
      await setTimeout(40);
    }
    this.calls.clear();
  }

  async follow(link: string) {
    const go = (address: string) =>
      this.page.evaluate(to => {
        history.replaceState(null, '', to);
        dispatchEvent(to.includes('#') ? new Event('hashchange') : new PopStateEvent('popstate'));
      }, `/${this.visit.site}/${address}`);
    // A screen keeps its sheets open until another takes its place.
    if (this.visit.site === 'console') {
      await go(link.startsWith('#/find') ? '#/audit-log' : '#/find');
    } else if (this.page.url().endsWith(`/app/${link}`)) {
      await go(link === 'cart' ? 'addresses' : 'cart');
    }
    await go(link);
    await this.rest();
  }

  /** Presses what is labelled with this key's text. */
  async press(key: string) {
    const name = i18n.getFixedT(this.visit.language)(key).replace(/{{.*/, '').trim();
    const labelled = (exact: boolean) =>
      (['button', 'menuitem', 'link'] as const)
        .map(role => this.page.getByRole(role, {name, exact}))
        .reduce((either, other) => either.or(other));
    await labelled((await labelled(true).count()) > 0)
      .first()
      .click({timeout: 10 * SECOND});
    await this.rest();
  }

  async show({theme, width, height, whole}: Look, offline = false) {
    await this.page.emulateMedia({colorScheme: theme});
    // React Native Web can miss a change of theme that comes in one frame with another change.
    await this.page.evaluate('gallery.isAtRest()');
    await this.page.context().setOffline(offline);
    await this.page.setViewportSize({width, height});
    await this.rest();
    const hidden = whole ? await this.page.evaluate<number>('gallery.hiddenHeight()') : 0;
    if (hidden > 0) {
      await this.page.setViewportSize({width, height: Math.min(TALLEST, height + hidden)});
      await this.rest();
    }
  }

  async inspect(forAccess: boolean) {
    return [
      ...(await this.page.evaluate<Finding[]>('gallery.layoutFindings()')),
      ...(forAccess ? await this.page.evaluate<Finding[]>('gallery.accessFindings()') : []),
      ...this.errors.splice(0),
    ];
  }

  /** Where each line of the console's sidebar leads. */
  async sidebarPages() {
    const paths: string[] = [];
    for (const line of await this.page.getByRole('navigation').getByRole('button').all()) {
      await line.dispatchEvent('click');
      paths.push(await this.page.evaluate<string>('location.hash.slice(2)'));
    }
    return paths;
  }
}
