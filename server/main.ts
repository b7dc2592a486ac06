import {once} from 'node:events';
import {pino} from 'pino';
import {createServer} from './createServer';
import {carrierOverHttp} from './partners/carrier';
import {filesInFolder} from './partners/files';
import {smtpMail} from './partners/mail';
import {smsByMail} from './partners/sms';
import {systemClock as clock} from './platform/clock';
import {readSettings, serverSettings} from './platform/settings';

const settings = readSettings(serverSettings);
const mail = smtpMail(settings.SMTP_URL, settings.MAIL_FROM);

const server = await createServer({
  database: {url: settings.DATABASE_URL, connections: settings.DATABASE_CONNECTIONS},
  secret: settings.SECRET,
  publicUrl: settings.PUBLIC_URL,
  trustedProxies: settings.TRUSTED_PROXIES,
  consoleFolder: settings.CONSOLE_FOLDER,
  clock,
  log: pino(),
  sms: smsByMail(mail, settings.SMS_ADDRESS),
  carrier: carrierOverHttp({url: settings.CARRIER_URL, secret: settings.CARRIER_SECRET, clock}),
  files: filesInFolder(settings.UPLOADS_FOLDER),
});

await server.http.listen({host: settings.HOST, port: settings.PORT});
server.startJobs();

await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
await server.close();
