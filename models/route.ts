import type {z} from 'zod';

/**
 * Who may call a route. `buyer` is anyone signed in, `seller` is the owner of a store, and
 * `partner` is whoever holds the secret of the partner that the path ends in.
 */
export type Access = 'guest' | 'buyer' | 'seller' | 'operator' | 'partner';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is one multipart part named `file`. */
  upload?: true;
  /** Where it is not a picture's. */
  largestUploadMb?: number;
  answer: z.ZodType;
  /** The answer is a file of this media type instead of JSON. */
  download?: string;
}

export function route<const R extends Route>(contract: R): R {
  return contract;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<R extends Route> = Record<ParamNames<R['path']>, string>;

/** What a client sends as a route's `query` or `body`. */
export type Sent<R extends Route, Part extends 'query' | 'body'> = R[Part] extends z.ZodType
  ? z.input<R[Part]>
  : undefined;

/** The same after validation, with defaults filled in. */
export type Received<R extends Route, Part extends 'query' | 'body'> = R[Part] extends z.ZodType
  ? z.output<R[Part]>
  : undefined;

export type AnswerOf<R extends Route> = z.output<R['answer']>;

export function pathOf(contract: Route, params: Record<string, string> = {}): string {
  return contract.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
}
