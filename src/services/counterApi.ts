import {counterRoute} from '../../models/priceList';
import {handInOrderRoute, handInReturnRoute} from '../../models/shipping';
import {api} from '.';
import {mutation, query} from './endpoints';

export const {useCounterQuery, useHandInOrderMutation, useHandInReturnMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      counter: query(build, counterRoute),
      handInOrder: mutation(build, handInOrderRoute, {invalidatesTags: ['Order']}),
      handInReturn: mutation(build, handInReturnRoute, {invalidatesTags: ['Return']}),
    }),
  });
