import type {Agent, Dispatcher, request} from 'undici';
import {once} from '../platform/once';

type Options = Pick<NonNullable<Parameters<typeof request>[1]>, 'headers' | 'body' | 'signal'>;
type Post = (url: string, options: Options) => Promise<Dispatcher.ResponseData>;

/** Keeps its own connections. The library is loaded by the first call. */
export function httpPoster(limits: Agent.Options = {}): Post {
  const open = once(async () => {
    const undici = await import('undici');
    return {send: undici.request, dispatcher: new undici.Agent(limits)};
  });
  return async (url, {headers, body, signal}) => {
    const {send, dispatcher} = await open();
    return send(url, {method: 'POST', headers, body, signal, dispatcher});
  };
}
