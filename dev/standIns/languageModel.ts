import Fastify from 'fastify';
import type {ModelLink} from '../../server/partners/languageModel';

export interface ModelStandIn {
  link: ModelLink;
  close(): Promise<void>;
}

/** A model that calls no tool, which leaves every answer to the built-in assistant, or is down. */
export async function startLanguageModel(isDown: () => boolean): Promise<ModelStandIn> {
  const http = Fastify({forceCloseConnections: true});
  http.post('/v1/chat/completions', (_, reply) =>
    isDown()
      ? reply.status(503).send()
      : reply.send({choices: [{message: {role: 'assistant', content: ''}, finish_reason: 'stop'}]}),
  );
  const url = await http.listen({host: '127.0.0.1', port: 0});
  return {link: {url: `${url}/v1`, model: 'stand-in'}, close: () => http.close()};
}
