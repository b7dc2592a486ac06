import {expect} from 'vitest';
import {smsRoute} from '../../dev/contracts/controls';
import {refreshRoute, type SignIn} from '../../models/accounts';
import type {Language} from '../../models/language';
import {type RefusalBody, refusalSchema} from '../../models/refusals';
import {type AnswerOf, type ParamsOf, pathOf, type Route, type Sent} from '../../models/route';

type Part<Value> = Value extends undefined ? unknown : Value;

/** A route's path parameters, query and body as one flat object. */
export type Args<R extends Route> = ParamsOf<R> &
  Part<Sent<R, 'query'>> &
  Part<Sent<R, 'body'>> &
  (R['upload'] extends true ? {file: Blob} : unknown);

export interface CallOptions {
  /** The Idempotency-Key. */
  key?: string;
  language?: Language;
  headers?: Record<string, string>;
  /** Sent as it is, in place of the body that the arguments make. */
  rawBody?: string | Buffer;
}

export interface Reply {
  status: number;
  headers: Headers;
  body: any;
}

function split(route: Route, args: Record<string, any>) {
  const query = new URLSearchParams();
  const body = {};
  for (const [name, value] of Object.entries(args)) {
    if (value === undefined || route.path.split('/').includes(`:${name}`)) {
      continue;
    }
    if (route.method === 'GET' || name in (route.query?.shape ?? {})) {
      query.set(name, String(value));
    } else {
      body[name] = value;
    }
  }
  return {path: pathOf(route, args) + (query.size > 0 ? `?${query}` : ''), body};
}

function encode(route: Route, body: Record<string, any>) {
  if (!route.upload) {
    return route.body && JSON.stringify(body);
  }
  const form = new FormData();
  Object.entries(body).forEach(([name, value]) => form.set(name, value));
  return form;
}

/** Every answer must fit its contract, with no field that the contract leaves out. */
async function read(route: Route, response: Response) {
  if (response.ok && route.download) {
    return Buffer.from(await response.arrayBuffer());
  }
  const body = await response.json();
  const declared = (response.ok ? route.answer : refusalSchema).parse(body);
  expect(body, `the answer to ${route.method} ${route.path}`).toEqual(declared);
  return body;
}

/** Calls the API over real HTTP, as a guest or with one access token. */
export class Client {
  constructor(
    readonly url: string,
    public accessToken?: string,
  ) {}

  /** Whatever the server says. */
  async send<R extends Route>(route: R, args?: Args<R>, options: CallOptions = {}): Promise<Reply> {
    const {path, body} = split(route, args ?? {});
    const sent = options.rawBody ?? encode(route, body);
    const response = await fetch(this.url + path, {
      method: route.method,
      body: sent,
      headers: {
        ...(sent !== undefined && !route.upload && {'content-type': 'application/json'}),
        ...(this.accessToken && {authorization: `Bearer ${this.accessToken}`}),
        ...(options.key && {'idempotency-key': options.key}),
        ...(options.language && {'accept-language': options.language}),
        ...options.headers,
      },
    });
    return {status: response.status, headers: response.headers, body: await read(route, response)};
  }

  /** The answer. A refusal fails the test. */
  async call<R extends Route>(route: R, args?: Args<R>, options?: CallOptions) {
    const {status, body} = await this.send(route, args, options);
    if (status >= 300) {
      throw new Error(`${route.method} ${route.path} got ${status} ${JSON.stringify(body)}`);
    }
    return body as AnswerOf<R>;
  }

  /** A list's items from all of its pages. */
  async everyItem<R extends Route>(route: R, args?: Args<R>, cursor?: string) {
    const {items, nextCursor} = await this.call(route, {...args, cursor});
    return nextCursor ? [...items, ...(await this.everyItem(route, args, nextCursor))] : items;
  }

  async codeSentTo(phone: string) {
    const {items} = await this.call(smsRoute, {phone});
    return items[0].text.match(/\d{6}/)[0];
  }

  /** The 4xx refusal. Anything else fails the test. */
  async refusal<R extends Route>(route: R, args?: Args<R>, options?: CallOptions) {
    const {status, body} = await this.send(route, args, options);
    if (status < 400 || status >= 500) {
      throw new Error(`${route.method} ${route.path} was not refused: it got ${status}`);
    }
    return {status, ...(body as RefusalBody)};
  }
}

/** A signed-in user, who refreshes the token as the app does when the clock has outrun it. */
export class Person extends Client {
  readonly id: string;
  readonly phone: string;
  private refreshToken: string;

  constructor(url: string, {accessToken, refreshToken, user}: SignIn) {
    super(url, accessToken);
    this.id = user.id;
    this.phone = user.phone;
    this.refreshToken = refreshToken;
  }

  override async send<R extends Route>(route: R, args?: Args<R>, options?: CallOptions) {
    const reply = await super.send(route, args, options);
    if (reply.body.code !== 'signed_out') {
      return reply;
    }
    const renewed = await new Client(this.url).call(refreshRoute, {
      refreshToken: this.refreshToken,
    });
    this.accessToken = renewed.accessToken;
    this.refreshToken = renewed.refreshToken;
    return super.send(route, args, options);
  }
}
