import type {Logger} from 'pino';
import type {User} from '../../models/accounts';
import type {BankAccount} from '../../models/bankAccounts';
import type {Language} from '../../models/language';
import type {Notice} from '../../models/notices';
import type {ServerMessage} from '../../models/socket';
import type {BillingVerifier} from '../partners/billing';
import type {Contact} from '../../models/system';
import type {Carrier} from '../partners/carrier';
import type {Files} from '../partners/files';
import type {Gateway} from '../partners/gateway';
import type {IdentityProvider} from '../partners/identityProvider';
import type {LanguageModel} from '../partners/languageModel';
import type {Mail} from '../partners/mail';
import type {MediaServer} from '../partners/mediaServer';
import type {FetchPicture} from '../partners/pictureLinks';
import type {Sms} from '../partners/sms';
import type {Broadcast} from '../platform/broadcast';
import type {Clock} from '../platform/clock';
import type {Database, Transact} from '../platform/database';
import type {Queue} from '../platform/queue';
import type {Sign} from '../platform/signing';
import type {Tokens} from '../platform/tokens';
import type {ProductTexts} from './steps/productTexts';
import type {Recommender} from './suggestions/recommend';

/** Limits on one client address, which many people may share behind a mobile network. */
export interface ClientLimits {
  requestsPerMinute: number;
  codesPerHour: number;
  /** Also the limit on one signed-in user. */
  reportsPerHour: number;
  /** From one user to support, and as many again to streams. */
  messagesPerMinute: number;
}

/** How shared links reach the phone apps. */
export interface AppLinks {
  /** Android's application id, which is also iOS's bundle id. */
  appId: string;
  /** SHA-256 fingerprints of the certificates that sign the Android app. */
  androidCertificates?: string[];
  appleTeamId?: string;
  playStoreUrl?: string;
  appStoreUrl?: string;
}

/** Everything outside the server. An entry point hands it in. */
export interface Surroundings {
  /** Where clients reach this server, with no slash at the end. */
  publicUrl: string;
  /** What a link to one of the app's screens starts with. */
  appUrl: string;
  appLinks: AppLinks;
  /** The operator's own, which the app publishes. */
  contact: Contact;
  clock: Clock;
  log: Logger;
  sms: Sms;
  mail: Mail;
  /** Without it quotes come from the price list, and parcels are handed in at a counter. */
  carrier?: Carrier;
  gateway?: Gateway;
  identityProvider?: IdentityProvider;
  /** Without it the built-in assistant answers alone. */
  languageModel?: LanguageModel;
  recommender: Recommender;
  /** Without it there are no streams. */
  media?: MediaServer;
  /** Without it no billing receipt is believed. */
  billing?: BillingVerifier;
  /** Where buyers' transfers go. Without it there is no paying by bank. */
  operatorAccount?: BankAccount;
  /** What each partner signs its webhooks with, by the name that its path ends in. */
  webhookSecrets: Partial<Record<string, string>>;
  files: Files;
  fetchPicture: FetchPicture;
}

/** Side effects that are retried until they succeed. */
export interface Jobs {
  cancelBooking: {shipmentId: string};
  applySheet: {sheetId: string};
  refundToWallet: {refundId: string};
  mailNotice: {userId: string; notice: Notice};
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
  productTexts: ProductTexts;
  queue: Queue<Jobs>;
  broadcast: Broadcast<Record<Language, ServerMessage>>;
}

export type Seller = User & {storeId: string};
