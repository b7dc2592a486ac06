import {type ParamsOf, pathOf, type Route, type Sent} from '../../models/route';
import type {Request} from './http';

export interface Call {
  route: Route;
  request: Request;
}

type Part<Fields> = [Fields] extends [undefined] ? unknown : Fields;
type FieldsOf<R extends Route> = ParamsOf<R> & Part<Sent<R, 'query'>> & Part<Sent<R, 'body'>>;

/** A route's path parameters, query and body as one object, which is optional if they all are. */
export type ArgsOf<R extends Route> = {} extends FieldsOf<R> ? FieldsOf<R> | void : FieldsOf<R>;

/** Sorts `args` into the path, the query and the body that the route declares. */
export function callTo<R extends Route>(route: R, args: ArgsOf<R>): Call {
  const path: Record<string, string> = {};
  const query: Record<string, unknown> = {};
  const body: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(args ?? {})) {
    if (route.path.split('/').includes(`:${name}`)) {
      path[name] = String(value);
    } else {
      (route.query?.shape[name] ? query : body)[name] = value;
    }
  }
  const url = pathOf(route, path);
  return {route, request: {method: route.method, url, params: query, data: route.body && body}};
}
