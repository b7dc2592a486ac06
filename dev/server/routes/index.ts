import {fileURLToPath} from 'node:url';
import staticFiles from '@fastify/static';
import type {FastifyRequest} from 'fastify';
import {Refusal} from '../../../models/refusals';
import type {Server} from '../../../server/createServer';
import {DEMO_VIDEOS} from '../../contracts/demoVideo';
import type {StandIns} from '../../standIns';
import {billingEndpoints} from './billing';
import {controlEndpoints} from './controls';
import {loginEndpoints} from './logins';
import {parcelsEndpoint} from './parcels';
import {partnerEndpoints} from './partners';
import {paymentEndpoints} from './payments';
import {mountRelay, onAirEndpoint} from './relay';

const OWN_HOST = /^(localhost|127\.0\.0\.1)(:\d+)?$/;

/**
 * These routes hand out sessions. A web page elsewhere could reach them through the developer's
 * browser, from its own origin or under a name of its own that resolves to loopback.
 */
async function refuseOtherSites({headers: {host = '', origin}}: FastifyRequest): Promise<void> {
  if (!OWN_HOST.test(host) || (origin !== undefined && origin !== `http://${host}`)) {
    throw new Refusal('not_found');
  }
}

export async function mountDevRoutes(server: Server, standIns: StandIns): Promise<void> {
  const endpoints = [
    ...loginEndpoints,
    ...controlEndpoints(standIns, server),
    ...partnerEndpoints(standIns),
    parcelsEndpoint,
    onAirEndpoint,
    ...paymentEndpoints,
    ...billingEndpoints(standIns),
  ];
  const root = fileURLToPath(new URL('../../demo/videos', import.meta.url));
  await server.http.register(staticFiles, {root, prefix: DEMO_VIDEOS, decorateReply: false});
  await server.http.register(async own => mountRelay(own, server.context, standIns.relay));
  await server.http.register(async guarded => {
    guarded.addHook('onRequest', refuseOtherSites);
    standIns.identity.mount(guarded);
    endpoints.forEach(endpoint => endpoint.mount(guarded, server.context));
  });
}
