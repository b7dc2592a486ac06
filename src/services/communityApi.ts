import * as community from '../../models/community';
import {askForSupportRoute, supportRequestsRoute} from '../../models/supportRequests';
import {api} from '.';
import {mutation, pagedQuery, query} from './endpoints';

export const {
  useGroupsInfiniteQuery,
  useGroupQuery,
  useJoinGroupMutation,
  usePostsInfiniteQuery,
  usePostQuery,
  useRepliesInfiniteQuery,
  useWritePostMutation,
  useWriteReplyMutation,
  useDeletePostMutation,
  useBlocksInfiniteQuery,
  useBlockAuthorMutation,
  useUnblockMutation,
  useSupportRequestsInfiniteQuery,
  useAskForSupportMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    groups: pagedQuery(build, community.groupsRoute, {providesTags: ['Group']}),
    group: query(build, community.groupRoute, {providesTags: ['Group']}),
    joinGroup: mutation(build, community.joinGroupRoute, {invalidatesTags: ['Group']}),
    posts: pagedQuery(build, community.postsRoute, {providesTags: ['Post']}),
    post: query(build, community.postRoute, {providesTags: ['Post', 'Group']}),
    replies: pagedQuery(build, community.repliesRoute, {providesTags: ['Post']}),
    writePost: mutation(build, community.writePostRoute, {invalidatesTags: ['Post']}),
    writeReply: mutation(build, community.writeReplyRoute, {invalidatesTags: ['Post']}),
    deletePost: mutation(build, community.deletePostRoute, {invalidatesTags: ['Post']}),
    blocks: pagedQuery(build, community.blocksRoute, {providesTags: ['Post']}),
    blockAuthor: mutation(build, community.blockAuthorRoute, {invalidatesTags: ['Post']}),
    unblock: mutation(build, community.unblockRoute, {invalidatesTags: ['Post']}),
    supportRequests: pagedQuery(build, supportRequestsRoute, {providesTags: ['SupportRequest']}),
    askForSupport: mutation(build, askForSupportRoute, {invalidatesTags: ['SupportRequest']}),
  }),
});
