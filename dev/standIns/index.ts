import type {Logger} from 'pino';
import type {Files} from '../../server/partners/files';
import {systemClock} from '../../server/platform/clock';
import {openDatabase} from '../../server/platform/database';
import {signWith} from '../../server/platform/signing';
import type {Faults} from '../contracts/controls';
import {type BankStandIn, createBank} from './bank';
import {type BillingStandIn, createBilling} from './billing';
import {type CarrierStandIn, startCarrier} from './carrier';
import {type MovableClock, openMovableClock} from './clock';
import {filesInDatabase} from './files';
import {type GatewayStandIn, startGateway} from './gateway';
import {createIdentityProvider, type IdentityStandIn} from './identity';
import {openInstallation} from './installation';
import {type ModelStandIn, startLanguageModel} from './languageModel';
import {createMailInbox, type MailInbox} from './mailInbox';
import {createRelay, type Relay} from './relay';
import type {PartnerSetup} from './signedPartner';
import {createSmsInbox, type SmsInbox} from './smsInbox';

/** The outside world of a development server. */
export interface StandIns {
  secret: string;
  clock: MovableClock;
  sms: SmsInbox;
  files: Files;
  mail: MailInbox;
  carrier: CarrierStandIn;
  gateway: GatewayStandIn;
  bank: BankStandIn;
  identity: IdentityStandIn;
  billing: BillingStandIn;
  languageModel: ModelStandIn;
  relay: Relay;
  faults: Faults;
  close(): Promise<void>;
}

export async function startStandIns(
  databaseUrl: string,
  serverUrl: string,
  log: Logger,
): Promise<StandIns> {
  // Their own connections, so that they never wait behind the server that is waiting for them.
  const database = openDatabase({url: databaseUrl, connections: 2}, systemClock, log);
  const {secret} = await openInstallation(database);
  const clock = await openMovableClock(database);
  const faults: Faults = {ai: false, carrier: false, identity: false, payments: false};
  const setupOf = (partner: string, fault: keyof Faults): PartnerSetup => ({
    secret: signWith(secret)('stand-in', partner),
    clock,
    database,
    serverUrl,
    isDown: () => faults[fault],
  });
  const carrier = await startCarrier(setupOf('carrier', 'carrier'));
  const gateway = await startGateway(setupOf('gateway', 'payments'));
  const languageModel = await startLanguageModel(() => faults.ai);

  return {
    secret,
    clock,
    sms: createSmsInbox(clock),
    files: filesInDatabase(database),
    mail: createMailInbox(clock),
    carrier,
    gateway,
    bank: createBank(setupOf('bank', 'payments')),
    billing: createBilling(database, clock),
    identity: createIdentityProvider(setupOf('identity', 'identity')),
    languageModel,
    relay: createRelay(database, serverUrl),
    faults,
    async close() {
      await Promise.all([carrier.close(), gateway.close(), languageModel.close()]);
      await database.close();
    },
  };
}
