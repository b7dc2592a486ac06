import {
  createProductRoute,
  deleteProductRoute,
  editProductRoute,
  myProductRoute,
  myProductsRoute,
} from '../../models/sellerProducts';
import {api} from '.';
import {mutation, pagedQuery} from './endpoints';

export const {
  useMyProductsInfiniteQuery,
  useReadMyProductMutation,
  useCreateProductMutation,
  useEditProductMutation,
  useDeleteProductMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    myProducts: pagedQuery(build, myProductsRoute, {providesTags: ['Product']}),
    // A mutation is never cached or refetched: a form opens on the stock of that moment, and keeps it.
    readMyProduct: mutation(build, myProductRoute),
    createProduct: mutation(build, createProductRoute, {invalidatesTags: ['Product']}),
    editProduct: mutation(build, editProductRoute, {invalidatesTags: ['Product']}),
    deleteProduct: mutation(build, deleteProductRoute, {invalidatesTags: ['Product']}),
  }),
});
