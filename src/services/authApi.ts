import {
  confirmEmailRoute,
  editMeRoute,
  meRoute,
  removeEmailRoute,
  requestCodeRoute,
  requestEmailCodeRoute,
  type SignIn,
  verifyCodeRoute,
} from '../../models/accounts';
import {finishProviderSignInRoute, startProviderSignInRoute} from '../../models/identities';
import type {AnswerOf, Route} from '../../models/route';
import {aboutRoute} from '../../models/system';
import {api} from '.';
import {type ArgsOf, callTo} from './calls';
import type {ApiClient} from './client';
import {mutation, query} from './endpoints';
import type {Outcome} from './http';

type Unfinished<R extends Route> = Exclude<AnswerOf<R>, SignIn> | null;

/** Hands a sign-in to the client and answers null, which keeps the tokens out of the Redux state. */
function signingIn<R extends Route>(
  route: R,
): {
  queryFn(args: ArgsOf<R>, thunk: {extra: unknown}): Promise<Outcome<Unfinished<R>>>;
} {
  return {
    async queryFn(args, {extra}) {
      const client = extra as ApiClient;
      const call = callTo(route, {...args, device: client.deviceName});
      const {data, error} = await client.send(call, 'mutation');
      if (error) {
        return {error};
      }
      if ((data as Partial<SignIn>).accessToken === undefined) {
        return {data: data as Unfinished<R>};
      }
      await client.signIn(data as SignIn);
      return {data: null};
    },
  };
}

export const authApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: mutation(build, requestCodeRoute),
    verifyCode: build.mutation(signingIn(verifyCodeRoute)),
    about: query(build, aboutRoute),
    startProviderSignIn: mutation(build, startProviderSignInRoute),
    finishProviderSignIn: build.mutation(signingIn(finishProviderSignInRoute)),
    me: query(build, meRoute, {providesTags: ['Me']}),
    editMe: mutation(build, editMeRoute),
    requestEmailCode: mutation(build, requestEmailCodeRoute),
    confirmEmail: mutation(build, confirmEmailRoute),
    removeEmail: mutation(build, removeEmailRoute),
  }),
});

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useAboutQuery,
  useStartProviderSignInMutation,
  useFinishProviderSignInMutation,
  useEditMeMutation,
  useRequestEmailCodeMutation,
  useConfirmEmailMutation,
  useRemoveEmailMutation,
} = authApi;

export function signOut(): (
  dispatch: unknown,
  getState: unknown,
  client: ApiClient,
) => Promise<void> {
  return (_dispatch, _getState, client) => client.signOut();
}
