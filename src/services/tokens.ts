import {jwtDecode} from 'jwt-decode';
import type {SignIn} from '../../models/accounts';
import {SECOND} from '../../models/time';
import type {KeyValueStore} from '../device';

const REFRESH_TOKEN = 'refreshToken';
const USED_SHARE_OF_LIFETIME = 0.9;

/** Holds the access token in memory and the refresh token in the secret store, and nowhere else. */
export class Tokens {
  private access?: {token: string; goodUntil: number};

  constructor(private readonly secrets: KeyValueStore) {}

  /** Nothing once it is about to expire. */
  accessToken(): string | undefined {
    return this.access && Date.now() < this.access.goodUntil ? this.access.token : undefined;
  }

  refreshToken(): Promise<string | null> {
    return this.secrets.getItem(REFRESH_TOKEN);
  }

  keep({accessToken, refreshToken}: SignIn): Promise<void> {
    // The phone's clock may be wrong, so the lifetime is counted from now, not up to `exp`.
    const {exp, iat} = jwtDecode<{exp: number; iat: number}>(accessToken);
    const goodUntil = Date.now() + (exp - iat) * SECOND * USED_SHARE_OF_LIFETIME;
    this.access = {token: accessToken, goodUntil};
    return this.secrets.setItem(REFRESH_TOKEN, refreshToken);
  }

  forget(): Promise<void> {
    this.access = undefined;
    return this.secrets.removeItem(REFRESH_TOKEN);
  }
}
