import {AxiosError, type AxiosResponse, type InternalAxiosRequestConfig as Config} from 'axios';
import {randomUUID} from 'node:crypto';
import type {SignIn, User} from '../../../models/accounts';
import type {Language} from '../../../models/language';
import {found, parseOrRefuse, Refusal} from '../../../models/refusals';
import type {AnswerOf, ParamsOf, Received, Route} from '../../../models/route';
import {SocketEmitter} from './SocketEmitter';
import {emptyTables} from './tables';

type Handler<R extends Route> = (request: {
  params: ParamsOf<R>;
  query: Received<R, 'query'>;
  body: Received<R, 'body'>;
  user: R['access'] extends 'guest' ? undefined : User;
  language: Language;
}) => AnswerOf<R>;

interface Answer {
  status: number;
  data: string;
}
type Fault = (config: Config, answer: () => Answer) => Answer | Promise<Answer>;

const TOKEN_SECONDS = 900;

function languageOf(config: Config) {
  return config.headers['Accept-Language'] as Language;
}

function refused(refusal: Refusal, config: Config): Answer {
  return {status: refusal.status, data: JSON.stringify(refusal.bodyIn(languageOf(config)))};
}

/** The server, in memory, as an axios adapter. The contracts in models/ check both directions. */
export class MemoryServer {
  readonly db = emptyTables();
  readonly refreshTokens = new Map<string, User>();
  readonly sockets = new SocketEmitter(token => this.accessTokens.get(`Bearer ${token}`));
  reachable = true;
  private readonly accessTokens = new Map<string, User>();
  private readonly handlers = new Map<Route, Handler<any>>();
  private readonly faults = new Map<Route, Fault>();
  private readonly firstAnswers = new Map<string, Answer>();
  private readonly calls: {route?: Route; body: any; query: any; headers: Config['headers']}[] = [];

  /** Serves a route, in place of any earlier handler. A handler refuses by throwing a `Refusal`. */
  on<R extends Route>(route: R, handler: Handler<R>) {
    this.handlers.set(route, handler);
  }

  serves(route: Route) {
    return this.handlers.has(route);
  }

  callsTo(route: Route) {
    return this.calls.filter(call => call.route === route);
  }

  /** Until `heal`, the route answers with this refusal, or a 500. */
  fail(route: Route, refusal = new Refusal('server_error')) {
    this.faults.set(route, config => refused(refusal, config));
  }

  /** The route does its work once more, and then the proxy answers in its place. */
  dieDuring(route: Route) {
    this.faults.set(route, async (_, answer) => {
      this.heal(route);
      await answer();
      return {status: 502, data: '<html>502 Bad Gateway</html>'};
    });
  }

  /** The route does its work, but its answers wait for the returned function, or time out. */
  hang(route: Route) {
    const waiting: (() => void)[] = [];
    this.faults.set(route, (config, answer) => {
      const late = answer();
      return new Promise((resolve, reject) => {
        waiting.push(() => resolve(late));
        if (config.timeout) {
          setTimeout(
            () => reject(new AxiosError('', AxiosError.ETIMEDOUT, config)),
            config.timeout,
          );
        }
      });
    });
    return () => waiting.forEach(release => release());
  }

  /** The route's next call does its work, and then the connection drops. */
  loseAnswer(route: Route) {
    this.faults.set(route, (config, answer) => {
      this.heal(route);
      answer();
      throw new AxiosError('', AxiosError.ERR_NETWORK, config);
    });
  }

  heal(route: Route) {
    this.faults.delete(route);
  }

  expireAccessTokens() {
    this.accessTokens.clear();
  }

  /** Its clock stands at 1970, so an app that trusted `exp` against its own would fail every test. */
  issueTokens(user: User): SignIn {
    const claims = JSON.stringify({iat: 0, exp: TOKEN_SECONDS, jti: randomUUID()});
    const accessToken = `header.${Buffer.from(claims).toString('base64url')}.signature`;
    const refreshToken = randomUUID();
    this.accessTokens.set(`Bearer ${accessToken}`, user);
    this.refreshTokens.set(refreshToken, user);
    return {accessToken, refreshToken, user: {...user, roles: [...user.roles]}};
  }

  readonly adapter = async (config: Config): Promise<AxiosResponse> => {
    if (!this.reachable) {
      throw new AxiosError('', AxiosError.ERR_NETWORK, config);
    }
    const {route, params} = this.match(config) ?? {};
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const query = Object.fromEntries(
      Object.entries(config.params ?? {}).flatMap(([name, value]) =>
        value === null || value === undefined ? [] : [[name, String(value)]],
      ),
    );
    this.calls.push({route, body, query, headers: config.headers});
    const answer = () => this.answer(route, {params, query, body}, config);
    const fault = route && this.faults.get(route);
    const response = {
      ...(await (fault ? fault(config, answer) : answer())),
      statusText: '',
      headers: {},
      config,
    };
    if (response.status >= 400) {
      throw new AxiosError('', AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    }
    return response;
  };

  private match({method, url}: Config) {
    return [...this.handlers.keys()]
      .filter(route => route.method === method?.toUpperCase())
      .flatMap(route => {
        const matched = url?.match(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
        return matched ? {route, params: {...matched.groups}} : [];
      })
      .sort((a, b) => Object.keys(a.params).length - Object.keys(b.params).length)[0];
  }

  private answer(matched: Route | undefined, sent: Record<string, any>, config: Config): Answer {
    try {
      const route = found(matched);
      const language = languageOf(config);
      const user = this.caller(route, config);
      const key = config.headers['Idempotency-Key'] ?? randomUUID();
      if (!this.firstAnswers.has(key)) {
        const query = route.query && parseOrRefuse(route.query, sent.query, language);
        const body = route.body ? parseOrRefuse(route.body, sent.body, language) : sent.body;
        const answer = this.handlers.get(route)!({
          params: sent.params,
          query,
          body,
          user,
          language,
        });
        this.firstAnswers.set(key, {status: 200, data: JSON.stringify(route.answer.parse(answer))});
      }
      return this.firstAnswers.get(key)!;
    } catch (error) {
      if (error instanceof Refusal) {
        return refused(error, config);
      }
      throw error;
    }
  }

  private caller({access}: Route, {headers}: Config) {
    const user = this.accessTokens.get(String(headers.Authorization));
    if (access !== 'guest' && !user?.roles.includes(access)) {
      throw new Refusal(user ? 'sellers_only' : 'signed_out');
    }
    return user;
  }
}
