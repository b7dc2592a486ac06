import {type Queues, queuesRoute} from '../../models/operatorMoney';
import {SECOND} from '../../models/time';
import type {Query} from '../../src/components/QueryView';
import {api} from '../../src/services';
import {query} from '../../src/services/endpoints';

export const keptFresh = {pollingInterval: 30 * SECOND};

const {useQueuesQuery} = api.injectEndpoints({
  endpoints: build => ({
    queues: query(build, queuesRoute, {
      providesTags: ['Store', 'Money', 'Report', 'SupportRequest', 'Chat'],
    }),
  }),
});

export function useQueues(): Query<Queues> {
  return useQueuesQuery(undefined, keptFresh);
}
