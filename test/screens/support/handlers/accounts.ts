import {randomInt, randomUUID} from 'node:crypto';
import {
  editMeRoute,
  meRoute,
  refreshRoute,
  requestCodeRoute,
  signOutRoute,
  type User,
  verifyCodeRoute,
} from '../../../../models/accounts';
import {Refusal} from '../../../../models/refusals';
import type {MemoryServer} from '../MemoryServer';

export function addUser({db}: MemoryServer, fields: Partial<User> = {}): User {
  const user: User = {
    id: randomUUID(),
    phone: `+84${912_000_001 + db.users.length}`,
    displayName: '',
    roles: ['buyer'],
    memberUntil: null,
    email: null,
    referralCode: 'K7M2QD',
    language: 'vi',
    createdAt: new Date().toISOString(),
    ...fields,
  };
  db.users.push(user);
  return user;
}

export function sendCode({db}: MemoryServer, phone: string) {
  db.codes.unshift({phone, code: String(randomInt(100_000, 1_000_000)), triesLeft: 5});
  return {expiresInSeconds: 300, resendInSeconds: 30};
}

export function spendCode({db}: MemoryServer, phone: string, code: string) {
  const sent = db.codes.find(row => row.phone === phone);
  if (!sent?.triesLeft) {
    throw new Refusal('code_expired', {field: 'code'});
  }
  if (sent.code !== code) {
    throw new Refusal('wrong_code', {field: 'code', values: {tries: --sent.triesLeft}});
  }
  sent.triesLeft = 0;
}

export function serveAccounts(server: MemoryServer) {
  const {db, refreshTokens} = server;

  server.on(requestCodeRoute, ({body: {phone}}) => sendCode(server, phone));

  server.on(verifyCodeRoute, ({body: {phone, code}, language}) => {
    spendCode(server, phone, code);
    return server.issueTokens(
      db.users.find(user => user.phone === phone) ?? addUser(server, {phone, language}),
    );
  });

  server.on(refreshRoute, ({body}) => {
    const user = refreshTokens.get(body.refreshToken);
    if (!user) {
      throw new Refusal('signed_out');
    }
    return server.issueTokens(user);
  });

  server.on(signOutRoute, ({body}) => {
    refreshTokens.delete(body.refreshToken);
    return {};
  });

  server.on(meRoute, ({user}) => user);
  server.on(editMeRoute, ({user, body}) => Object.assign(user, body));
}
