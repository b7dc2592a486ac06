import {createAppStore} from '../../../store';
import {createServer} from './handlers';
import {addUser} from './handlers/accounts';
import {saveSignIn} from './saveSignIn';
import {TestPhone} from './TestPhone';

/** The app's store and API client without any screen, on a phone where a user is signed in. */
export async function openStore() {
  const server = createServer();
  const user = addUser(server);
  const phone = new TestPhone(server);
  await saveSignIn(phone, server.issueTokens(user));

  async function reopen() {
    const app = createAppStore(phone);
    await app.restored;
    return app;
  }

  return {server, user, phone, reopen, ...(await reopen())};
}
