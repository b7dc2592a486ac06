import type {
  EndpointBuilder,
  InfiniteQueryDefinition,
  MutationDefinition,
  QueryDefinition,
} from '@reduxjs/toolkit/query';
import type {z} from 'zod';
import type {Page} from '../../models/paging';
import type {AnswerOf, Route} from '../../models/route';
import type {BaseQuery} from '.';
import {type ArgsOf, callTo} from './calls';
import type {HeldPage} from './heldPages';
import type {Outcome} from './http';
import type {Cache} from './savedCache';

type Builder<Tag extends string> = EndpointBuilder<BaseQuery, Tag, 'api'>;
type PagedRoute = Route & {answer: z.ZodType<Page<unknown>>};
/** Where a page after the first begins, and its number. */
type Place = {cursor: string; at: number} | null;

type Query<R extends Route, Tag extends string> = QueryDefinition<
  ArgsOf<R>,
  BaseQuery,
  Tag,
  AnswerOf<R>,
  'api'
>;
type PagedQuery<R extends Route, Tag extends string> = InfiniteQueryDefinition<
  ArgsOf<R>,
  Place,
  BaseQuery,
  Tag,
  AnswerOf<R>,
  'api'
>;
type Mutation<R extends Route, Tag extends string> = MutationDefinition<
  ArgsOf<R>,
  BaseQuery,
  Tag,
  AnswerOf<R>,
  'api'
>;

type ReadOption = 'providesTags' | 'keepUnusedDataFor' | 'onQueryStarted';

/** A list of products needs only the start of each description, until one is opened. */
const EXCERPT = 160;

function asListed<R extends Route>(route: R, args: ArgsOf<R>): ArgsOf<R> {
  return route.query?.shape.excerpt ? {...args, excerpt: EXCERPT} : args;
}

export function query<R extends Route, Tag extends string>(
  build: Builder<Tag>,
  route: R,
  options?: NoInfer<Pick<Query<R, Tag>, ReadOption>>,
): Query<R, Tag> {
  return build.query<AnswerOf<R>, ArgsOf<R>>({
    ...options,
    query: args => callTo(route, asListed(route, args)),
  });
}

export function pagedQuery<R extends PagedRoute, Tag extends string>(
  build: Builder<Tag>,
  route: R,
  options?: NoInfer<Pick<PagedQuery<R, Tag>, ReadOption>>,
): PagedQuery<R, Tag> {
  return build.infiniteQuery<AnswerOf<R>, ArgsOf<R>, Place>({
    ...options,
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: ({nextCursor: cursor}, pages) =>
        cursor ? {cursor, at: pages.length} : null,
    },
    async queryFn({queryArg, pageParam}, {getState, queryCacheKey = ''}, _, send) {
      const list = (getState() as {api: Cache}).api.queries[queryCacheKey]?.data;
      const held = pageParam && (list as {pages: HeldPage<unknown>[]})?.pages[pageParam.at];
      const args = {...asListed(route, queryArg), ...(pageParam && {cursor: pageParam.cursor})};
      // A refetch passes over shelved pages, so it costs the same however far the user has scrolled.
      const outcome = held?.shelved ? {data: held} : await send(callTo(route, args));
      return outcome as Outcome<AnswerOf<R>>;
    },
  });
}

export function mutation<R extends Route, Tag extends string>(
  build: Builder<Tag>,
  route: R,
  options?: NoInfer<Pick<Mutation<R, Tag>, 'invalidatesTags' | 'onQueryStarted'>>,
): Mutation<R, Tag> {
  const tags = options?.invalidatesTags;
  return build.mutation<AnswerOf<R>, ArgsOf<R>>({
    ...options,
    // With no answer the network is likely down, and invalidating would drop the saved lists.
    invalidatesTags: Array.isArray(tags)
      ? (_, error) => (!error || error.kind === 'refused' ? tags : [])
      : tags,
    query: args => callTo(route, args),
  });
}
