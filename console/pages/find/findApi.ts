import {
  lookUpRoute,
  orderFileRoute,
  userFileRoute,
  userOrdersRoute,
} from '../../../models/operatorDesk';
import {api} from '../../../src/services';
import {pagedQuery, query} from '../../../src/services/endpoints';

export const {useLazyLookUpQuery, useUserFileQuery, useUserOrdersInfiniteQuery, useOrderFileQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      lookUp: query(build, lookUpRoute),
      userFile: query(build, userFileRoute),
      userOrders: pagedQuery(build, userOrdersRoute),
      orderFile: query(build, orderFileRoute),
    }),
  });
