import {editStoreRoute, myStoreRoute, openStoreRoute} from '../../models/stores';
import {api} from '.';
import {mutation, query} from './endpoints';

export const {useMyStoreQuery, useOpenStoreMutation, useEditStoreMutation} = api.injectEndpoints({
  endpoints: build => ({
    myStore: query(build, myStoreRoute, {providesTags: ['Store']}),
    openStore: mutation(build, openStoreRoute, {invalidatesTags: ['Me', 'Store']}),
    editStore: mutation(build, editStoreRoute, {invalidatesTags: ['Store', 'Product']}),
  }),
});
