import {editStoreRoute, myStoreRoute, openStoreRoute} from '../../models/stores';
import {api} from '.';
import {mutation, query} from './endpoints';

export const {useMyStoreQuery, useOpenStoreMutation, useEditStoreMutation} = api.injectEndpoints({
  endpoints: build => ({
    myStore: query(build, myStoreRoute, {providesTags: ['Store']}),
    // After a failure the store may exist all the same, and the user's roles tell.
    openStore: mutation(build, openStoreRoute, {
      invalidatesTags: store => [store ? 'Store' : 'Me'],
    }),
    editStore: mutation(build, editStoreRoute, {invalidatesTags: ['Store', 'Product']}),
  }),
});
