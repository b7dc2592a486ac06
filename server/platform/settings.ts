import {isIP} from 'node:net';
import {z} from 'zod';
import {bankAccountInputSchema} from '../../models/bankAccounts';
import {acrossSettings, needAllOrNone} from './readSettings';
import {oneStoreOfUploads, uploadSettings} from './uploadSettings';

export const DEFAULT_REQUESTS_PER_MINUTE = 3000;

const secret = z
  .string()
  .min(32, 'must have at least 32 characters')
  .refine(text => new Set(text).size >= 8, 'must be random, as from `openssl rand -hex 32`');
const port = z.coerce.number().int().min(0).max(65535);
const addressOf = (protocol: RegExp): z.ZodType<string, string> =>
  z.url({protocol}).transform(url => url.replace(/\/+$/, ''));
const webAddress = addressOf(/^https?$/);
const fingerprints = z
  .string()
  .transform(list =>
    list
      .toUpperCase()
      .split(',')
      .map(one => one.trim()),
  )
  .refine(
    list => list.every(one => /^([\dA-F]{2}:){31}[\dA-F]{2}$/.test(one)),
    'must be fingerprints of 32 pairs, like AB:12:…, with commas between',
  );

const NOT_ON_THE_INTERNET =
  /^http:\/\/(localhost|\[::1\]|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))[\d.]+)([:/]|$)/;
const publicAddress = webAddress.refine(
  url => url.startsWith('https:') || NOT_ON_THE_INTERNET.test(url),
  'must start with https://, since tokens are sent to it',
);

function isAddressOrRange(text: string): boolean {
  const [address = '', length = '1'] = text.trim().split('/');
  const longest = {4: 32, 6: 128}[isIP(address)] ?? 0;
  return (
    /^\s*(loopback|linklocal|uniquelocal)\s*$/.test(text) ||
    (/^[1-9]\d*$/.test(length) && Number(length) <= longest)
  );
}
const proxies = z
  .string()
  .refine(
    list => list.split(',').every(isAddressOrRange),
    'must be addresses or ranges such as 10.0.0.0/8, and not every address',
  );

export const databaseSettings = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .refine(
      url => URL.canParse(url.replace('@/', '@host/')),
      'is not an address: percent-encode signs such as # and / in its password',
    ),
  DATABASE_CONNECTIONS: z.coerce.number().int().min(2).default(10),
});

/** A process answers requests, does the background work, or both. */
const role = z.enum(['both', 'server', 'worker']);
export type Role = z.infer<typeof role>;

const account = bankAccountInputSchema.shape;
const allOrNone = [
  ['BANK_BIN', 'BANK_ACCOUNT_NUMBER', 'BANK_ACCOUNT_HOLDER'],
  ['CARRIER_URL', 'CARRIER_SECRET'],
  ['GATEWAY_URL', 'GATEWAY_SECRET'],
  ['OIDC_ISSUER', 'OIDC_NAME', 'OIDC_CLIENT_ID', 'OIDC_CLIENT_SECRET'],
  ['MODEL_URL', 'MODEL_NAME'],
  ['MEDIA_PUBLISH_URL', 'MEDIA_PLAY_URL', 'MEDIA_API_URL'],
] as const;

export const serverSettings = databaseSettings
  .extend({
    ROLE: role.default('both'),
    HOST: z.string().default('127.0.0.1'),
    PORT: port.default(4000),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: port.optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
    DATABASE_WAIT_SECONDS: z.coerce.number().min(0).default(10),
    DRAIN_SECONDS: z.coerce.number().min(0).max(300).default(0),
    PUBLIC_URL: publicAddress,
    TRUSTED_PROXIES: proxies.optional(),
    REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(DEFAULT_REQUESTS_PER_MINUTE),
    SECRET: secret,
    ...uploadSettings.shape,
    CONSOLE_FOLDER: z.string().default('dist/console'),
    SMTP_URL: z.url({protocol: /^smtps?$/}),
    MAIL_FROM: z.string().includes('@'),
    SMS_ADDRESS: z.string().regex(/\{phone\}.*@/, 'must look like {phone}@sms.example.com'),
    CARRIER_URL: webAddress.optional(),
    CARRIER_SECRET: secret.optional(),
    BANK_BIN: account.bankBin.optional(),
    BANK_ACCOUNT_NUMBER: account.number.optional(),
    BANK_ACCOUNT_HOLDER: account.holder.optional(),
    BANK_SECRET: secret.optional(),
    GATEWAY_URL: webAddress.optional(),
    GATEWAY_SECRET: secret.optional(),
    OPERATOR_NAME: z.string(),
    OPERATOR_ADDRESS: z.string(),
    OPERATOR_PHONE: z.string().regex(/^\+?[\d .]{6,20}$/, 'must be a phone number'),
    OPERATOR_EMAIL: z.email(),
    APP_ID: z
      .string()
      .regex(/^[\w-]+(\.[\w-]+)+$/, 'must look like vn.example.app')
      .default('vn.tanxuong.app'),
    ANDROID_CERT_SHA256: fingerprints.optional(),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z\d]{10}$/, 'must be 10 capitals or digits')
      .optional(),
    PLAY_STORE_URL: z.url({protocol: /^https$/}).optional(),
    APP_STORE_URL: z.url({protocol: /^https$/}).optional(),
    OIDC_ISSUER: z.url({protocol: /^https$/}).optional(),
    OIDC_NAME: z.string().max(30).optional(),
    OIDC_CLIENT_ID: z.string().optional(),
    OIDC_CLIENT_SECRET: z.string().optional(),
    MODEL_URL: webAddress.transform(url => url.replace(/\/chat\/completions$/, '')).optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_KEY: z.string().optional(),
    MEDIA_PUBLISH_URL: addressOf(/^rtmps?$/).optional(),
    MEDIA_PLAY_URL: webAddress.optional(),
    MEDIA_API_URL: webAddress.optional(),
  })
  .superRefine(...oneStoreOfUploads)
  .superRefine(
    ...acrossSettings((given, complain) => {
      allOrNone.forEach(names => needAllOrNone(names, given, complain));
      if (given.BANK_SECRET && !given.BANK_BIN) {
        complain('BANK_SECRET', 'needs BANK_BIN and the rest of the account');
      }
      // A partner that knew SECRET could sign in as anyone.
      Object.keys(given)
        .filter(name => name.endsWith('_SECRET') && given[name] && given[name] === given.SECRET)
        .forEach(name => complain(name, 'must differ from SECRET'));
      if (given.METRICS_PORT && given.METRICS_PORT === given.PORT && given.ROLE !== 'worker') {
        complain('METRICS_PORT', 'must differ from PORT');
      }
    }),
  );
export type ServerSettings = z.output<typeof serverSettings>;
