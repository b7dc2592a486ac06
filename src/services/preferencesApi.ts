import {preferencesRoute, preferPaymentRoute, switchNoticesRoute} from '../../models/preferences';
import {api} from '.';
import {mutation, query} from './endpoints';

export const {usePreferencesQuery, usePreferPaymentMutation, useSwitchNoticesMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      preferences: query(build, preferencesRoute, {providesTags: ['Preferences']}),
      preferPayment: mutation(build, preferPaymentRoute, {invalidatesTags: ['Preferences']}),
      switchNotices: mutation(build, switchNoticesRoute, {invalidatesTags: ['Preferences']}),
    }),
  });
