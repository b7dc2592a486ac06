import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pino} from 'pino';
import type {SignIn} from '../../models/accounts';
import {buildServer} from '../../server/build';
import {serverFile} from '../../server/platform/serverFile';
import {holdPort, LOOPBACK} from '../server/ports';
import {createDatabaseIfMissing} from '../server/postgres';
import {type StandIns, startStandIns} from '../standIns';
import {type SmtpServer, startSmtpServer} from '../standIns/smtpServer';
import {type Launch, type ServerProcess, type Settings, startServerProcess} from './serverProcess';
import {clientAddress, signInByMail} from './signInByMail';

interface ProductionOptions {
  /** Created if it is missing. */
  databaseUrl: string;
  /** Where the stand-ins remember things. The market's database by default. */
  standInsDatabaseUrl?: string;
  /** That of the first server, to which partners post their webhooks. Any free one by default. */
  port?: number;
}

/** The production build, and the world outside it. The caller is its trusted proxy. */
export interface Production {
  url: string;
  /** The built entry point. */
  main: string;
  settings: Settings;
  standIns: StandIns;
  mail: SmtpServer;
  /** Starts a server at `url` with these settings changed. `PORT: '0'` picks another port. */
  start(changes?: Settings, launch?: Partial<Omit<Launch, 'settings'>>): Promise<ServerProcess>;
  /** Each sign-in comes from an address of its own, since one address gets few codes. */
  signIn(phone: string, url?: string): Promise<SignIn>;
  /** Also kills the servers that still run. */
  close(): Promise<void>;
}

async function freePort(wanted: number): Promise<number> {
  const {port, release} = await holdPort(wanted);
  release();
  return port;
}

function partnerSettings({carrier, gateway, bank}: StandIns, mail: SmtpServer): Settings {
  return {
    SMTP_URL: mail.url,
    MAIL_FROM: 'codes@market.example',
    SMS_ADDRESS: '{phone}@sms.example',
    CARRIER_URL: carrier.link.url,
    CARRIER_SECRET: carrier.link.secret,
    GATEWAY_URL: gateway.link.url,
    GATEWAY_SECRET: gateway.link.secret,
    BANK_BIN: bank.account.bankBin,
    BANK_ACCOUNT_NUMBER: bank.account.number,
    BANK_ACCOUNT_HOLDER: bank.account.holder,
    BANK_SECRET: bank.secret,
  };
}

export async function openProduction({
  databaseUrl,
  standInsDatabaseUrl = databaseUrl,
  port: wantedPort = 0,
}: ProductionOptions): Promise<Production> {
  await createDatabaseIfMissing(databaseUrl);
  await createDatabaseIfMissing(standInsDatabaseUrl);
  await mkdir(serverFile('.cache'), {recursive: true});
  const build = await mkdtemp(serverFile('.cache/build-'));
  const files = await mkdtemp(join(tmpdir(), 'tanxuong-production-'));
  const consoleFolder = await mkdtemp(join(files, 'console-'));
  await buildServer(build);
  const main = join(build, 'code/main.js');

  const port = await freePort(wantedPort);
  const url = `http://${LOOPBACK}:${port}`;
  const standIns = await startStandIns(standInsDatabaseUrl, url, pino({level: 'error'}));
  const mail = await startSmtpServer();
  const settings: Settings = {
    DATABASE_URL: databaseUrl,
    HOST: LOOPBACK,
    PORT: String(port),
    PUBLIC_URL: url,
    TRUSTED_PROXIES: LOOPBACK,
    SECRET: standIns.secret,
    UPLOADS_FOLDER: join(files, 'uploads'),
    CONSOLE_FOLDER: consoleFolder,
    OPERATOR_NAME: 'Đơn vị vận hành mẫu',
    OPERATOR_ADDRESS: 'Hà Nội',
    OPERATOR_PHONE: '0900 000 009',
    OPERATOR_EMAIL: 'help@market.example',
    ...partnerSettings(standIns, mail),
  };

  const servers: ServerProcess[] = [];
  let signIns = 0;
  return {
    url,
    main,
    settings,
    standIns,
    mail,
    async start(changes = {}, launch = {}) {
      const chosen = {...settings, ...changes};
      chosen.PORT = chosen.PORT === '0' ? String(await freePort(0)) : String(chosen.PORT);
      const server = await startServerProcess({args: [main], ...launch, settings: chosen});
      servers.push(server);
      return server;
    },
    signIn: (phone, at = url) => signInByMail(mail, at, phone, clientAddress(signIns++)),
    async close() {
      await Promise.all(servers.map(server => server.stop('SIGKILL')));
      await Promise.all([standIns.close(), mail.close()]);
      await Promise.all([build, files].map(folder => rm(folder, {recursive: true})));
    },
  };
}
