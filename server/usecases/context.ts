import type {Logger} from 'pino';
import type {User} from '../../models/accounts';
import type {Language} from '../../models/language';
import type {Carrier} from '../partners/carrier';
import type {Files} from '../partners/files';
import type {Sms} from '../partners/sms';
import type {Clock} from '../platform/clock';
import type {Database, Transact} from '../platform/database';
import type {Sign} from '../platform/signing';
import type {Tokens} from '../platform/tokens';

/** Limits on one client address, which many people may share behind a mobile network. */
export interface ClientLimits {
  requestsPerMinute: number;
  codesPerHour: number;
}

/** Everything outside the server. An entry point hands it in. */
export interface Surroundings {
  /** Where clients reach this server, with no slash at the end. */
  publicUrl: string;
  clock: Clock;
  log: Logger;
  sms: Sms;
  carrier: Carrier;
  files: Files;
}

export interface Context extends Surroundings {
  database: Database;
  /** The transaction whose result is the use case's answer. A repeated request gets that result. */
  transaction: Transact;
  /** The caller's. */
  language: Language;
  limits: ClientLimits;
  sign: Sign;
  tokens: Tokens;
}

export type Seller = User & {storeId: string};
