import {createSigner, createVerifier} from 'fast-jwt';
import {MINUTE, SECOND} from '../../models/time';
import type {Clock} from './clock';
import {sameSecretText, type Sign} from './signing';

const ACCESS_LIFETIME = 15 * MINUTE;

export interface AccessClaims {
  sub: string;
  /** The session's id. */
  sid: string;
  exp: number;
}

export interface RefreshClaims {
  sessionId: string;
  generation: number;
}

export interface Tokens {
  access(userId: string, sessionId: string): string;
  readAccess(token: string): AccessClaims | undefined;
  refresh(claims: RefreshClaims): string;
  readRefresh(token: string): RefreshClaims | undefined;
}

export function createTokens(sign: Sign, clock: Clock): Tokens {
  const key = sign('access tokens', '');
  const signAccess = createSigner({key, algorithm: 'HS256', expiresIn: ACCESS_LIFETIME});
  // Expiry is judged below, by the clock that was handed in.
  const verifyAccess = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    // Only the signature's check is remembered. The session is looked up on every request.
    cache: 5000,
  });

  const refresh: Tokens['refresh'] = ({sessionId, generation}) =>
    `${sessionId}.${generation}.${sign('refresh token', `${sessionId}.${generation}`)}`;

  return {
    access: (sub, sid) => signAccess({sub, sid, iat: Math.floor(clock.now().getTime() / SECOND)}),
    readAccess(token) {
      try {
        const claims: AccessClaims = verifyAccess(token);
        return claims.exp * SECOND > clock.now().getTime() ? claims : undefined;
      } catch {
        return undefined;
      }
    },
    refresh,
    readRefresh(token) {
      const [sessionId = '', generation] = token.split('.');
      const claims = {sessionId, generation: Number(generation)};
      return sameSecretText(refresh(claims), token) ? claims : undefined;
    },
  };
}
