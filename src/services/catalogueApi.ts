import {LARGEST_PAGE} from '../../models/paging';
import {categoriesRoute, productRoute, productsRoute} from '../../models/products';
import {factoryRoute} from '../../models/stores';
import {api} from '.';
import {pagedQuery, query} from './endpoints';

export const catalogueApi = api.injectEndpoints({
  endpoints: build => ({
    categories: query(build, categoriesRoute),
    products: pagedQuery(build, productsRoute, {providesTags: ['Product']}),
    product: query(build, productRoute, {providesTags: ['Product']}),
    factory: query(build, factoryRoute, {providesTags: ['Store']}),
  }),
});

export const allCategories = {limit: LARGEST_PAGE};

export const {useCategoriesQuery, useProductsInfiniteQuery, useProductQuery, useFactoryQuery} =
  catalogueApi;
