import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Logger} from 'pino';
import type {User} from '../../models/accounts';
import {parseOrRefuse, Refusal} from '../../models/refusals';
import {type AnswerOf, type ParamsOf, pathOf, type Received, type Route} from '../../models/route';
import {isSignedAndFresh} from '../partners/signedHttp';
import type {Transact} from '../platform/database';
import {answerOnce} from '../platform/firstAnswers';
import {clientOf} from '../platform/http/clientOf';
import {type Download, sendDownload} from '../platform/http/downloads';
import {
  bearerTokenOf,
  fileOf,
  idempotencyKeyOf,
  languageOf,
  paramsOf,
  queryOf,
} from '../platform/http/requests';
import {Written} from '../platform/Written';
import {authorize, onBehalfOf, sessionIdOf} from '../usecases/accounts/authorize';
import type {Context, Seller} from '../usecases/context';

const JSON_TYPE = 'application/json; charset=utf-8';

interface Callers {
  guest: undefined;
  buyer: User;
  seller: Seller;
  operator: User;
  partner: undefined;
}

/** A request that has passed its contract. */
interface Call<R extends Route> {
  context: Context;
  caller: Callers[R['access']];
  params: ParamsOf<R>;
  query: Received<R, 'query'>;
  /** For an upload, the path of its file. */
  body: R['upload'] extends true ? string : Received<R, 'body'>;
  /** The caller's address, or its network for IPv6. */
  client: () => string;
  sessionId: () => string;
  idempotencyKey: () => string | undefined;
}

type Answer<R extends Route> = R['download'] extends string
  ? Download
  : AnswerOf<R> | (R['method'] extends 'GET' ? Written<AnswerOf<R> & object> : never);

export interface Endpoint {
  contract: Route;
  mount(http: FastifyInstance, context: Context): void;
}

async function admit(
  context: Context,
  {access, path}: Route,
  request: FastifyRequest,
): Promise<User | undefined> {
  if (access === 'partner') {
    const operation = path.slice(path.lastIndexOf('/') + 1);
    const secret = context.webhookSecrets[operation];
    const message = {operation, body: request.bodyText};
    if (!secret || !isSignedAndFresh(secret, context.clock.now(), message, request.headers)) {
      throw new Refusal('bad_signature');
    }
  } else if (access !== 'guest') {
    return authorize(context, access, bearerTokenOf(request));
  }
  return undefined;
}

/** Binds a contract to its handler. Access, validation and repeats are settled here for all. */
export function serve<R extends Route>(
  contract: R,
  handle: (call: Call<R>) => Promise<Answer<R>> | Answer<R>,
): Endpoint {
  const {method, path} = contract;

  const mount: Endpoint['mount'] = (http, shared) => {
    const database =
      method === 'GET' ? {...shared.database, ...shared.database.forReaders} : shared.database;
    http.route({
      method,
      url: path,
      async handler(request, reply) {
        reply.header('cache-control', 'no-store');
        const language = languageOf(request);
        const context = {...shared, database, language, log: request.log as Logger};
        const caller = await admit(context, contract, request);
        const params = paramsOf(request);
        const query = contract.query && parseOrRefuse(contract.query, queryOf(request), language);
        const body = contract.upload
          ? await fileOf(request, contract.largestUploadMb)
          : contract.body && parseOrRefuse(contract.body, request.body ?? {}, language);

        const client = (): string => clientOf(request.ip);
        const sessionId = (): string => sessionIdOf(context, bearerTokenOf(request));
        const idempotencyKey = (): string | undefined => idempotencyKeyOf(request);
        const run = async (plain: Transact): Promise<unknown> => {
          const own = caller ? {...context, transaction: onBehalfOf(caller, plain)} : context;
          const call = {
            context: own,
            caller,
            params,
            query,
            body,
            client,
            sessionId,
            idempotencyKey,
          };
          return handle(call as Call<R>);
        };

        if (contract.download) {
          return sendDownload(reply, (await run(context.transaction)) as Download);
        }
        const key = method === 'GET' ? undefined : idempotencyKey();
        if (!caller || !key) {
          const answer = await run(context.transaction);
          return answer instanceof Written ? reply.type(JSON_TYPE).send(answer.toBuffer()) : answer;
        }
        const repeatable = {
          userId: caller.id,
          key,
          request: `${method} ${pathOf(contract, params)}`,
        };
        return answerOnce(context.database, repeatable, run);
      },
    });
  };

  return {contract, mount};
}
