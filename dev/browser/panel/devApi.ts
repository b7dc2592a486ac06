import {createApi, type FetchArgs, fetchBaseQuery} from '@reduxjs/toolkit/query/react';
import {refusalSchema} from '../../../models/refusals';
import type {AnswerOf, Route, Sent} from '../../../models/route';
import {SECOND} from '../../../models/time';

export const devApi = createApi({
  baseQuery: fetchBaseQuery({headers: {'Accept-Language': 'en'}}),
  tagTypes: ['Everything'],
  endpoints: build => ({
    read: build.query<unknown, string>({query: path => path, providesTags: ['Everything']}),
    send: build.mutation<unknown, FetchArgs>({
      query: call => call,
      invalidatesTags: ['Everything'],
    }),
  }),
});

/** A GET route's answer, kept current. */
export function useLive<R extends Route>({path}: R): {data?: AnswerOf<R>; failed: boolean} {
  const {data, error} = devApi.useReadQuery(path, {pollingInterval: SECOND});
  return {data: data as AnswerOf<R> | undefined, failed: error !== undefined};
}

interface Control<R extends Route> {
  send(body: Sent<R, 'body'>): void;
  busy: boolean;
  failure?: string;
}

export function useControl<R extends Route>({method, path: url}: R): Control<R> {
  const [send, {isLoading, error}] = devApi.useSendMutation();
  const refusal = refusalSchema.safeParse(error && 'data' in error && error.data).data;
  return {
    send: body => send({method, url, body}),
    busy: isLoading,
    failure: error && (refusal?.message ?? 'The server did not answer.'),
  };
}
