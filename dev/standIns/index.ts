import type {Logger} from 'pino';
import type {Files} from '../../server/partners/files';
import {systemClock} from '../../server/platform/clock';
import {openDatabase} from '../../server/platform/database';
import {signWith} from '../../server/platform/signing';
import type {Faults} from '../contracts/controls';
import {type CarrierStandIn, startCarrier} from './carrier';
import {type MovableClock, openMovableClock} from './clock';
import {filesInDatabase} from './files';
import {openInstallation} from './installation';
import type {PartnerSetup} from './signedPartner';
import {createSmsInbox, type SmsInbox} from './smsInbox';

/** The outside world of a development server. */
export interface StandIns {
  secret: string;
  clock: MovableClock;
  sms: SmsInbox;
  files: Files;
  carrier: CarrierStandIn;
  faults: Faults;
  close(): Promise<void>;
}

export async function startStandIns(databaseUrl: string, log: Logger): Promise<StandIns> {
  // Their own connections, so that they never wait behind the server that is waiting for them.
  const database = openDatabase({url: databaseUrl, connections: 2}, systemClock, log);
  const {secret} = await openInstallation(database);
  const clock = await openMovableClock(database);
  const faults: Faults = {ai: false, carrier: false, payments: false};
  const setupOf = (partner: keyof Faults): PartnerSetup => ({
    secret: signWith(secret)('stand-in', partner),
    clock,
    isDown: () => faults[partner],
  });
  const carrier = await startCarrier(setupOf('carrier'));

  return {
    secret,
    clock,
    sms: createSmsInbox(clock),
    files: filesInDatabase(database),
    carrier,
    faults,
    async close() {
      await carrier.close();
      await database.close();
    },
  };
}
