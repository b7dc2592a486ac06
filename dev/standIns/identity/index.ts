import type {RequestListener} from 'node:http';
import type {FastifyInstance} from 'fastify';
import {allowInsecureRequests} from 'openid-client';
import {providerReturnRoute} from '../../../models/identities';
import {type IdentityProvider, openIdProvider} from '../../../server/partners/identityProvider';
import type {PartnerSetup} from '../signedPartner';

const PATH = '/dev/identity';

export interface IdentityStandIn {
  /** The production client. */
  client: IdentityProvider;
  mount(http: FastifyInstance): void;
}

/** It sits on the server's own address, so its issuer outlasts a restart and the panel can frame it. */
export function createIdentityProvider({serverUrl, secret, isDown}: PartnerSetup): IdentityStandIn {
  const link = {
    name: 'Local ID',
    issuer: serverUrl + PATH,
    clientId: 'tan-xuong',
    clientSecret: secret,
    execute: [allowInsecureRequests],
  };
  let listener: Promise<RequestListener> | undefined;
  // Loaded on first use, which spares every test and benchmark that never signs in here.
  const open = (): Promise<RequestListener> =>
    (listener ??= import('./provider').then(({openProvider}) =>
      openProvider(link, serverUrl + providerReturnRoute.path),
    ));
  const client = openIdProvider(link);

  return {
    // Loading must not count against the client's time-out.
    client: {...client, pageFor: (...asked) => open().then(() => client.pageFor(...asked))},
    mount(http) {
      http.register(async scope => {
        // The provider reads the body itself.
        scope.addContentTypeParser('application/x-www-form-urlencoded', async () => undefined);
        scope.route({
          method: ['GET', 'POST'],
          url: `${PATH}/*`,
          async handler({raw, url}, reply) {
            if (isDown()) {
              return reply.status(503).send();
            }
            const answer = await open();
            answer(
              Object.assign(raw, {originalUrl: url, url: url.slice(PATH.length)}),
              reply.hijack().raw,
            );
          },
        });
      });
    },
  };
}
