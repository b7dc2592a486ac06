import {afterAll} from 'vitest';
import {startSmtpServer} from '../../dev/standIns/smtpServer';

/** Await it at the top of a test file. */
export async function openMailServer() {
  const server = await startSmtpServer();
  afterAll(server.close);
  return server;
}
