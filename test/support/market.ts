import {pino} from 'pino';
import {afterAll} from 'vitest';
import {advanceClockRoute} from '../../dev/contracts/controls';
import {testSignInRoute} from '../../dev/contracts/logins';
import {joinForAYear} from '../../dev/demo/seedMemberships';
import {stageIn} from '../../dev/demo/stage';
import {dropDatabase} from '../../dev/server/postgres';
import {
  type DevServer,
  type DevServerOptions,
  startDevServer,
} from '../../dev/server/startDevServer';
import {approveStoreRoute} from '../../models/operator';
import {addAddressRoute} from '../../models/places';
import {openStoreRoute} from '../../models/stores';
import {DAY, later, MINUTE, vietnamDay} from '../../models/time';
import {expectBooksToAgree} from './audits';
import {Client, Person} from './Client';
import {migratedDatabaseUrl} from './databases';
import {Buyer, Seller} from './people';
import {inSaigon, newPhone, storeInput, type StoreTerms} from './samples';
import {tradeThrough} from './trade';

export type MarketOptions = Omit<DevServerOptions, 'databaseUrl'>;
export type Market = Awaited<ReturnType<typeof openMarket>>;

/** Keeps warnings and errors, and prints the errors. */
function openLog() {
  const logged: {msg: string}[] = [];
  function write(line: string) {
    const entry = JSON.parse(line);
    logged.push(entry);
    if (entry.level >= pino.levels.values.error) {
      console.error(line);
    }
  }
  return {logged, log: pino({level: 'warn'}, {write})};
}

/**
 * A real server on an empty database of its own. Await it at the top of a test file. Its books must
 * agree when the file ends.
 */
export async function openMarket(options: MarketOptions = {}) {
  const databaseUrl = await migratedDatabaseUrl();
  const {log, logged} = openLog();
  const server = await startDevServer({databaseUrl, connections: 5, log, ...options});
  afterAll(() =>
    expectBooksToAgree(server.context)
      .finally(server.close)
      .finally(() => dropDatabase(databaseUrl)),
  );
  return {...(await marketAt(server)), databaseUrl, logged};
}

/** The people of a running server, and what they do. */
export async function marketAt(server: DevServer, nextPhone = newPhone) {
  const {url, standIns, context} = server;
  const guest = new Client(url);
  const signIn = (operator = false) => guest.call(testSignInRoute, {phone: nextPhone(), operator});
  const operator = new Person(url, await signIn(true));

  async function buyer() {
    const person = new Buyer(url, await signIn());
    person.address = await person.call(addAddressRoute, inSaigon);
    return person;
  }

  async function pendingSeller(terms?: StoreTerms) {
    const person = new Seller(url, await signIn());
    person.store = await person.call(openStoreRoute, storeInput(terms));
    return person;
  }

  return {
    url,
    server,
    standIns,
    database: context.database,
    guest,
    operator,
    ...tradeThrough(guest, operator),
    /** Has an account and nothing else. */
    newcomer: async () => new Person(url, await signIn()),
    buyer,
    async member(until = vietnamDay(later(standIns.clock.now(), 365 * DAY))) {
      const person = await buyer();
      await context.transaction(tx => {
        const age = tx.now.getTime() - Date.parse(until) + 365 * DAY;
        return joinForAYear(stageIn(tx, context)(age), person.phone);
      });
      return person;
    },
    pendingSeller,
    async seller(terms?: StoreTerms) {
      const person = await pendingSeller(terms);
      person.store = await operator.call(approveStoreRoute, {id: person.store.id});
      return person;
    },
    /** Moves the clock and runs all that is due. */
    advance: (milliseconds: number) =>
      guest.call(advanceClockRoute, {advanceMinutes: milliseconds / MINUTE}),
    codeSentTo: (phone: string) => guest.codeSentTo(phone),
  };
}
