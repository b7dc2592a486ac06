import {generateKeyPairSync} from 'node:crypto';
import {readFileSync} from 'node:fs';
import type {RequestListener} from 'node:http';
import Provider, {type InteractionResults} from 'oidc-provider';
import type {ProviderLink} from '../../../server/partners/identityProvider';

const LIFETIME_SECONDS = 600;
const page = readFileSync(new URL('signIn.html', import.meta.url), 'utf8');

/** A real OpenID provider, which believes whatever e-mail address and name are typed into it. */
export function openProvider(link: ProviderLink, returnUrl: string): RequestListener {
  const {issuer, clientId, clientSecret} = link;
  const names = new Map<string, string>();
  const {privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});
  const provider = new Provider(issuer, {
    clients: [{client_id: clientId, client_secret: clientSecret, redirect_uris: [returnUrl]}],
    jwks: {keys: [privateKey.export({format: 'jwk'})]},
    cookies: {keys: [clientSecret]},
    pkce: {required: () => true},
    claims: {profile: ['name'], email: ['email']},
    conformIdTokenClaims: false,
    findAccount: (_, email) => ({
      accountId: email,
      claims: () => ({sub: email, email, name: names.get(email)}),
    }),
    features: {devInteractions: {enabled: false}},
    interactions: {url: (_, {uid}) => `${issuer}/sign-in/${uid}`},
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map(kind => [
        kind,
        LIFETIME_SECONDS,
      ]),
    ),
  });

  async function outcomeOf(form: URLSearchParams): Promise<InteractionResults> {
    const accountId = form.get('email');
    if (!accountId || form.has('refuse')) {
      return {error: 'access_denied'};
    }
    names.set(accountId, form.get('name') ?? '');
    const grant = new provider.Grant({accountId, clientId});
    grant.addOIDCScope('openid profile email');
    return {login: {accountId}, consent: {grantId: await grant.save()}};
  }

  provider.use(async (call, next) => {
    if (!call.path.startsWith('/sign-in/')) {
      await next();
    } else if (call.querystring) {
      const outcome = await outcomeOf(new URLSearchParams(call.querystring));
      call.redirect(await provider.interactionResult(call.req, call.res, outcome));
    } else {
      call.body = page;
    }
  });
  return provider.callback();
}
