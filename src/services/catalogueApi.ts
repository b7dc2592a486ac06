import {LARGEST_PAGE} from '../../models/paging';
import {
  categoriesRoute,
  type ProductDetail,
  productRoute,
  productsRoute,
} from '../../models/products';
import {searchHintsRoute} from '../../models/searchHints';
import {factoryRoute} from '../../models/stores';
import {similarProductsRoute, suggestionsRoute} from '../../models/suggestions';
import type {RootState} from '../../store';
import {api} from '.';
import {pagedQuery, query} from './endpoints';

const catalogueApi = api.injectEndpoints({
  endpoints: build => ({
    categories: query(build, categoriesRoute),
    products: pagedQuery(build, productsRoute, {providesTags: ['Product']}),
    product: query(build, productRoute, {providesTags: ['Product']}),
    suggestions: pagedQuery(build, suggestionsRoute, {providesTags: ['Product', 'History']}),
    similarProducts: query(build, similarProductsRoute, {providesTags: ['Product']}),
    searchHints: query(build, searchHintsRoute, {keepUnusedDataFor: 0}),
    factory: query(build, factoryRoute, {providesTags: ['Store']}),
  }),
});

export const allCategories = {limit: LARGEST_PAGE};

export const {useCategoriesQuery, useProductsInfiniteQuery, useProductQuery, useFactoryQuery} =
  catalogueApi;
export const {useLazyProductQuery} = catalogueApi;
export const {useSuggestionsInfiniteQuery, useSimilarProductsQuery, useSearchHintsQuery} =
  catalogueApi;

/** The product that has this variant, if its page was opened lately. */
export function selectOpened(state: RootState, variantId?: string): ProductDetail | undefined {
  return catalogueApi.util
    .selectCachedArgsForQuery(state, 'product')
    .map(args => catalogueApi.endpoints.product.select(args)(state).data)
    .find(product => product?.variants.some(variant => variant.id === variantId));
}
