import {z} from 'zod';
import {bankAccountInputSchema} from '../../models/bankAccounts';

export const DEFAULT_REQUESTS_PER_MINUTE = 3000;

const secret = z.string().min(32, 'must have at least 32 characters');
const addressOf = (protocol: RegExp): z.ZodType<string, string> =>
  z.url({protocol}).transform(url => url.replace(/\/+$/, ''));
const webAddress = addressOf(/^https?$/);

export const databaseSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_CONNECTIONS: z.coerce.number().int().min(2).default(10),
});

/** A process answers requests, does the background work, or both. */
const role = z.enum(['both', 'server', 'worker']);
export type Role = z.infer<typeof role>;

const account = bankAccountInputSchema.shape;
const allOrNone = [
  ['BANK_BIN', 'BANK_ACCOUNT_NUMBER', 'BANK_ACCOUNT_HOLDER', 'BANK_SECRET'],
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
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    PUBLIC_URL: webAddress,
    TRUSTED_PROXIES: z.string().optional(),
    REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(DEFAULT_REQUESTS_PER_MINUTE),
    SECRET: secret,
    UPLOADS_FOLDER: z.string(),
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
  .superRefine((settings, context) => {
    for (const group of allOrNone.filter(names => names.some(name => settings[name]))) {
      group
        .filter(name => !settings[name])
        .forEach(name => context.addIssue({code: 'custom', path: [name], message: 'is not set'}));
    }
  });

/** Stops the process with a line for each setting that is missing or weak. */
export function readSettings<S extends z.ZodType>(schema: S): z.output<S> {
  const given = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const parsed = schema.safeParse(given, {
    error: issue => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (!parsed.success) {
    parsed.error.issues.forEach(({path, message}) =>
      console.error(`${path.join('.')}: ${message}`),
    );
    process.exit(1);
  }
  return parsed.data;
}
