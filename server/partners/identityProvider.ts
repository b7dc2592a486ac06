import type * as OpenId from 'openid-client';
import {reportedText} from '../../models/fields';

const TIME_OUT_SECONDS = 4;
const shownText = reportedText(60).catch('');

export interface Identity {
  issuer: string;
  subject: string;
  name: string;
  /** What its owner would know it by. */
  label: string;
}

/** What ties a provider's answer to the request that asked for it. */
export interface Attempt {
  verifier: string;
  state: string;
  nonce: string;
  returnUrl: string;
}

/** Its calls throw while the provider cannot be reached. */
export interface IdentityProvider {
  name: string;
  pageFor(attempt: Attempt, language: string): Promise<string>;
  /** Nothing when the answer is not a good one for this attempt. */
  identify(attempt: Attempt, answer: URLSearchParams): Promise<Identity | undefined>;
}

export interface ProviderLink {
  name: string;
  issuer: string;
  clientId: string;
  clientSecret: string;
  /** Adjustments that openid-client runs on its configuration. */
  execute?: OpenId.DiscoveryRequestOptions['execute'];
}

const wrongAnswerCodes = ['OAUTH_INVALID_RESPONSE', 'OAUTH_JWT_CLAIM_COMPARISON_FAILED'];

function isWrongAnswer(openId: typeof OpenId, error: unknown): boolean {
  return (
    error instanceof openId.AuthorizationResponseError ||
    (error instanceof openId.ResponseBodyError && error.error === 'invalid_grant') ||
    (error instanceof openId.ClientError && wrongAnswerCodes.includes(error.code ?? ''))
  );
}

export function openIdProvider(link: ProviderLink): IdentityProvider {
  // Asked each time, so that nobody is sent to a page that is down.
  const discover = (openId: typeof OpenId): Promise<OpenId.Configuration> =>
    openId.discovery(
      new URL(link.issuer),
      link.clientId,
      undefined,
      openId.ClientSecretBasic(link.clientSecret),
      {timeout: TIME_OUT_SECONDS, execute: link.execute},
    );

  return {
    name: link.name,
    async pageFor({verifier, state, nonce, returnUrl}, language) {
      const openId = await import('openid-client');
      return openId.buildAuthorizationUrl(await discover(openId), {
        redirect_uri: returnUrl,
        scope: 'openid profile email',
        code_challenge: await openId.calculatePKCECodeChallenge(verifier),
        code_challenge_method: 'S256',
        state,
        nonce,
        // Any app can claim our link, so none may be signed in without the user seeing it.
        prompt: 'login',
        ui_locales: language,
      }).href;
    },
    async identify({verifier, state, nonce, returnUrl}, answer) {
      const openId = await import('openid-client');
      const provider = await discover(openId);
      try {
        const tokens = await openId.authorizationCodeGrant(
          provider,
          new URL(`${returnUrl}?${answer}`),
          {pkceCodeVerifier: verifier, expectedState: state, expectedNonce: nonce},
        );
        const claims = tokens.claims();
        return (
          claims && {
            issuer: claims.iss,
            subject: claims.sub,
            name: shownText.parse(claims.name),
            label: shownText.parse(claims.email ?? claims.name),
          }
        );
      } catch (error) {
        if (isWrongAnswer(openId, error)) {
          return undefined;
        }
        throw error;
      }
    },
  };
}
