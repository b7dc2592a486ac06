import {createServer} from './createServer';
import {runServer} from './operations/runServer';
import {problemsAtStart} from './operations/startChecks';
import {carrierOverHttp} from './partners/carrier';
import {gatewayOverHttp} from './partners/gateway';
import {openIdProvider} from './partners/identityProvider';
import {modelOverHttp} from './partners/languageModel';
import {smtpMail} from './partners/mail';
import {publicPictures} from './partners/pictureLinks';
import {mediaMtx} from './partners/mediaServer';
import {openFiles} from './partners/openFiles';
import {smsByMail} from './partners/sms';
import {systemClock as clock} from './platform/clock';
import {createLog} from './platform/log';
import {readSettings, stopWith} from './platform/readSettings';
import {serverSettings} from './platform/settings';
import {signWith} from './platform/signing';
import {banks} from './records/banks';
import {resolveBankAccount} from './usecases/steps/bankAccounts';
import {recommend} from './usecases/suggestions/recommend';

const settings = readSettings(
  serverSettings.refine(({BANK_BIN}) => !BANK_BIN || banks.has(BANK_BIN), {
    path: ['BANK_BIN'],
    error: 'is not the BIN of a known bank',
    when: () => true,
  }),
);
const {BANK_BIN: bankBin, BANK_ACCOUNT_NUMBER: number, BANK_ACCOUNT_HOLDER: holder} = settings;
const {CARRIER_URL, CARRIER_SECRET, GATEWAY_URL, GATEWAY_SECRET, MODEL_URL, MODEL_NAME} = settings;
const {OIDC_NAME: name, OIDC_ISSUER: issuer} = settings;
const {OIDC_CLIENT_ID: clientId, OIDC_CLIENT_SECRET: clientSecret} = settings;
const {MEDIA_PUBLISH_URL: publishUrl, MEDIA_PLAY_URL: playUrl, MEDIA_API_URL: apiUrl} = settings;
const mail = smtpMail(settings.SMTP_URL, settings.MAIL_FROM);
const files = await openFiles(settings);

const problems = await problemsAtStart(settings, files);
if (problems.length > 0) {
  stopWith(problems);
}

const server = await createServer({
  database: {url: settings.DATABASE_URL, connections: settings.DATABASE_CONNECTIONS},
  secret: settings.SECRET,
  publicUrl: settings.PUBLIC_URL,
  appUrl: 'tanxuong://',
  appLinks: {
    appId: settings.APP_ID,
    androidCertificates: settings.ANDROID_CERT_SHA256,
    appleTeamId: settings.APPLE_TEAM_ID,
    playStoreUrl: settings.PLAY_STORE_URL,
    appStoreUrl: settings.APP_STORE_URL,
  },
  contact: {
    name: settings.OPERATOR_NAME,
    address: settings.OPERATOR_ADDRESS,
    phone: settings.OPERATOR_PHONE,
    email: settings.OPERATOR_EMAIL,
  },
  // The server does no TLS, so an https address means that a proxy stands in front of it.
  trustedProxies:
    settings.TRUSTED_PROXIES ?? (settings.PUBLIC_URL.startsWith('https:') ? 'loopback' : undefined),
  limits: {requestsPerMinute: settings.REQUESTS_PER_MINUTE},
  consoleFolder: settings.CONSOLE_FOLDER,
  clock,
  log: createLog(settings.LOG_LEVEL),
  mail,
  sms: smsByMail(mail, settings.SMS_ADDRESS),
  carrier:
    CARRIER_URL && CARRIER_SECRET
      ? carrierOverHttp({url: CARRIER_URL, secret: CARRIER_SECRET, clock})
      : undefined,
  gateway:
    GATEWAY_URL && GATEWAY_SECRET
      ? gatewayOverHttp({url: GATEWAY_URL, secret: GATEWAY_SECRET, clock})
      : undefined,
  identityProvider:
    name && issuer && clientId && clientSecret
      ? openIdProvider({name, issuer, clientId, clientSecret})
      : undefined,
  languageModel:
    MODEL_URL && MODEL_NAME
      ? modelOverHttp({url: MODEL_URL, model: MODEL_NAME, key: settings.MODEL_KEY})
      : undefined,
  recommender: recommend,
  media:
    publishUrl && playUrl && apiUrl
      ? mediaMtx({publishUrl, playUrl, apiUrl, secret: signWith(settings.SECRET)('media api', '')})
      : undefined,
  operatorAccount:
    bankBin && number && holder ? resolveBankAccount({bankBin, number, holder}) : undefined,
  webhookSecrets: {
    carrier: CARRIER_SECRET,
    gateway: GATEWAY_SECRET,
    bank: settings.BANK_SECRET,
  },
  files,
  fetchPicture: publicPictures(),
}).catch((error: Error) => stopWith([`The server could not start: ${error.message}`]));

await runServer(server, settings);
