import {join} from 'node:path';
import {type Logger, pino} from 'pino';
import {createServer, type Server} from '../../server/createServer';
import {carrierOverHttp} from '../../server/partners/carrier';
import {gatewayOverHttp} from '../../server/partners/gateway';
import {modelOverHttp} from '../../server/partners/languageModel';
import {publicPictures} from '../../server/partners/pictureLinks';
import type {ClientLimits, Context, Surroundings} from '../../server/usecases/context';
import {recommend} from '../../server/usecases/suggestions/recommend';
import {type StandIns, startStandIns} from '../standIns';
import {type Pages, servePages} from './pages/servePages';
import {holdPort, LOOPBACK} from './ports';
import {createDatabaseIfMissing} from './postgres';
import {mountDevRoutes} from './routes';

const NO_LIMITS: ClientLimits = {
  requestsPerMinute: Number.MAX_SAFE_INTEGER,
  codesPerHour: Number.MAX_SAFE_INTEGER,
  reportsPerHour: Number.MAX_SAFE_INTEGER,
  messagesPerMinute: Number.MAX_SAFE_INTEGER,
};

const contact = {
  name: 'Đơn vị vận hành mẫu',
  address: '1 Đường Mẫu, Phường Hoàn Kiếm, Hà Nội',
  phone: '0900 000 009',
  email: 'hotro@tanxuong.example',
};

export interface DevServerOptions {
  /** The database is created if it is missing. */
  databaseUrl: string;
  /** Any free one by default. */
  port?: number;
  connections?: number;
  limits?: ClientLimits;
  log?: Logger;
  /** Without them, only the API is served. */
  pages?: Pages;
  /** As on an operator's first day: a bank account, but no carrier, gateway or webhook. */
  unconnected?: boolean;
  /** Takes the place of these stand-ins. */
  surroundings?: Partial<Surroundings>;
  /** Fills the database before the first request is answered. */
  load?(context: Context): Promise<void>;
}

/** Background work runs only on `runDueJobs()` until `startJobs()` is called. */
export interface DevServer extends Server {
  url: string;
  standIns: StandIns;
}

export async function startDevServer({
  databaseUrl,
  port: wantedPort = 0,
  connections = 10,
  limits = NO_LIMITS,
  log = pino({level: 'error'}),
  pages,
  load,
  unconnected,
  surroundings,
}: DevServerOptions): Promise<DevServer> {
  const {port, release} = await holdPort(wantedPort);
  const url = `http://${LOOPBACK}:${port}`;
  await createDatabaseIfMissing(databaseUrl);

  const standIns = await startStandIns(databaseUrl, url, log);
  const {carrier, gateway, bank} = standIns;
  const partners = {
    carrier: carrierOverHttp(carrier.link),
    gateway: gatewayOverHttp(gateway.link),
    webhookSecrets: {carrier: carrier.link.secret, gateway: gateway.link.secret, bank: bank.secret},
  };
  const server = await createServer({
    database: {url: databaseUrl, connections},
    publicUrl: url,
    appUrl: `${url}/app/`,
    appLinks: {
      appId: 'vn.tanxuong.app',
      androidCertificates: [Array(32).fill('00').join(':')],
      appleTeamId: '0000000000',
    },
    contact,
    consoleFolder: pages && join(pages.folder, 'console'),
    limits,
    log,
    secret: standIns.secret,
    clock: standIns.clock,
    sms: standIns.sms,
    files: standIns.files,
    fetchPicture: publicPictures(),
    mail: standIns.mail,
    billing: standIns.billing,
    identityProvider: standIns.identity.client,
    languageModel: modelOverHttp(standIns.languageModel.link),
    recommender: (...asked) =>
      standIns.faults.ai ? Promise.reject(new Error('The AI fault is on.')) : recommend(...asked),
    media: standIns.relay,
    operatorAccount: bank.account,
    ...(unconnected ? {webhookSecrets: {}} : partners),
    ...surroundings,
  });
  await mountDevRoutes(server, standIns);
  if (pages) {
    await servePages(server.http, pages);
  }
  const close = (): Promise<void> => server.close().finally(standIns.close);

  release();
  try {
    // The demo's past trade went through the partners.
    await load?.(unconnected ? {...server.context, ...partners} : server.context);
    await server.http.listen({host: LOOPBACK, port});
  } catch (error) {
    await close();
    throw error;
  }
  return {...server, url, standIns, close};
}
