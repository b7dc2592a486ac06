import {
  factoryReviewsRoute,
  orderReviewsRoute,
  productReviewsRoute,
  replyToReviewRoute,
  sellerReviewCountsRoute,
  sellerReviewsRoute,
  writeReviewRoute,
} from '../../models/reviews';
import {api} from '.';
import {mutation, pagedQuery, query} from './endpoints';

export const {
  useProductReviewsInfiniteQuery,
  useFactoryReviewsInfiniteQuery,
  useOrderReviewsQuery,
  useWriteReviewMutation,
  useSellerReviewsInfiniteQuery,
  useSellerReviewCountsQuery,
  useReplyToReviewMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    productReviews: pagedQuery(build, productReviewsRoute, {providesTags: ['Review']}),
    factoryReviews: pagedQuery(build, factoryReviewsRoute, {providesTags: ['Review']}),
    orderReviews: query(build, orderReviewsRoute, {providesTags: ['Review']}),
    writeReview: mutation(build, writeReviewRoute, {invalidatesTags: ['Review', 'Product']}),
    sellerReviews: pagedQuery(build, sellerReviewsRoute, {providesTags: ['Review']}),
    sellerReviewCounts: query(build, sellerReviewCountsRoute, {providesTags: ['Review']}),
    replyToReview: mutation(build, replyToReviewRoute, {invalidatesTags: ['Review']}),
  }),
});
