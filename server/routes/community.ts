import * as community from '../../models/community';
import * as support from '../../models/supportRequests';
import {newestFirst, pageOfAll} from '../platform/cursors';
import {readGroups} from '../records/groups';
import {readReceivedRequests, readRequestsOf} from '../records/supportRequests';
import {blockAuthor, listBlocks, unblock} from '../usecases/community/blocks';
import {listPosts, listReplies, readGroup, readThread} from '../usecases/community/readCommunity';
import {answerRequest, askForSupport} from '../usecases/community/supportRequests';
import {deletePost, joinGroup, writePost, writeReply} from '../usecases/community/takePart';
import {serve} from './endpoint';

export const communityEndpoints = [
  serve(community.groupsRoute, async ({context, caller, query}) =>
    pageOfAll(await readGroups(context.database, caller.id, context.language), query),
  ),
  serve(community.groupRoute, ({context, caller, params}) => readGroup(context, caller, params.id)),
  serve(community.joinGroupRoute, ({context, caller, params, body}) =>
    joinGroup(context, caller, params.id, body.joined),
  ),
  serve(community.postsRoute, ({context, caller, params, query}) =>
    listPosts(context, caller, params.id, query),
  ),
  serve(community.writePostRoute, ({context, caller, params, body}) =>
    writePost(context, caller, params.id, body.body),
  ),
  serve(community.postRoute, ({context, caller, params}) => readThread(context, caller, params.id)),
  serve(community.repliesRoute, ({context, caller, params, query}) =>
    listReplies(context, caller, params.id, query),
  ),
  serve(community.writeReplyRoute, ({context, caller, params, body}) =>
    writeReply(context, caller, params.id, body.body),
  ),
  serve(community.deletePostRoute, ({context, caller, params}) =>
    deletePost(context, caller, params.id),
  ),
  serve(community.blockAuthorRoute, ({context, caller, body}) =>
    blockAuthor(context, caller, body.postId),
  ),
  serve(community.blocksRoute, ({context, caller, query}) => listBlocks(context, caller, query)),
  serve(community.unblockRoute, ({context, caller, params}) => unblock(context, caller, params.id)),
  serve(support.supportRequestsRoute, ({context, caller, query}) =>
    newestFirst(query, (before, take) => readRequestsOf(context.database, caller.id, before, take)),
  ),
  serve(support.askForSupportRoute, ({context, caller, body}) =>
    askForSupport(context, caller, body),
  ),
  serve(support.receivedRequestsRoute, ({context, query}) =>
    newestFirst(query, (before, take) =>
      readReceivedRequests(context.database, query.status, before, take),
    ),
  ),
  serve(support.answerRequestRoute, ({context, caller, params, body}) =>
    answerRequest(context, caller, params.id, body.answer),
  ),
];
