import {
  restockVariantRoute,
  stockCountsRoute,
  stockMovesRoute,
  stockRoute,
  variantStockRoute,
} from '../../models/stock';
import {api} from '.';
import {mutation, pagedQuery, query} from './endpoints';

const movedBySales = {providesTags: ['Product', 'Order']} as const;

export const {
  useStockInfiniteQuery,
  useStockCountsQuery,
  useVariantStockQuery,
  useStockMovesInfiniteQuery,
  useRestockVariantMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    stock: pagedQuery(build, stockRoute, movedBySales),
    stockCounts: query(build, stockCountsRoute, movedBySales),
    variantStock: query(build, variantStockRoute, movedBySales),
    stockMoves: pagedQuery(build, stockMovesRoute, movedBySales),
    restockVariant: mutation(build, restockVariantRoute, {invalidatesTags: ['Product']}),
  }),
});
