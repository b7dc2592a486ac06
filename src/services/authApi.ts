import {
  confirmEmailRoute,
  editMeRoute,
  meRoute,
  removeEmailRoute,
  requestCodeRoute,
  requestEmailCodeRoute,
  type SignIn,
  type User,
  verifyCodeRoute,
} from '../../models/accounts';
import {api} from '.';
import {type ArgsOf, callTo} from './calls';
import type {ApiClient} from './client';
import {mutation, query} from './endpoints';

export const authApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: mutation(build, requestCodeRoute),
    // Answers with the user alone, which keeps the tokens out of the Redux state.
    verifyCode: build.mutation<User, ArgsOf<typeof verifyCodeRoute>>({
      async queryFn(args, {extra}, _, send) {
        const {data, error} = await send(callTo(verifyCodeRoute, args));
        if (error) {
          return {error};
        }
        const answer = data as SignIn;
        await (extra as ApiClient).signIn(answer);
        return {data: answer.user};
      },
    }),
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
