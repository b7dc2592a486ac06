import {join} from 'node:path';
import staticFiles from '@fastify/static';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Site} from './buildSite';

export interface Pages {
  /** Holds a folder for each built site. */
  folder: string;
  /** Awaited before a page is served. Its failure is shown in the page's place. */
  refresh?(site: Site): Promise<void>;
}

const previewPages = {
  '/': 'panel.html',
  '/app/*': 'app.html',
  '/dev/enter': 'enter.html',
  '/dev/wallet/:paymentId': 'wallet.html',
};

function siteOpenedBy({routeOptions, url}: FastifyRequest): Site | undefined {
  if (Object.hasOwn(previewPages, routeOptions.url ?? '')) {
    return 'preview';
  }
  return /^\/console\/(\?|$)/.test(url) ? 'console' : undefined;
}

/** The console is served by the server itself, as it is in production. */
export async function servePages(http: FastifyInstance, {folder, refresh}: Pages): Promise<void> {
  http.addHook('onRequest', async (request, reply) => {
    const site = siteOpenedBy(request);
    return site && refresh?.(site).catch((error: Error) => reply.status(500).send(error.message));
  });

  const root = join(folder, 'preview');
  await http.register(staticFiles, {root, prefix: '/preview/', decorateReply: false});
  http.get('/app', (_, reply) => reply.redirect('/app/'));
  for (const [path, file] of Object.entries(previewPages)) {
    // A phone has no such policy, and this one would stop the app from showing a picked photo.
    http.get(path, (_, reply) => {
      reply.removeHeader('content-security-policy');
      return reply.sendFile(file, root);
    });
  }
}
