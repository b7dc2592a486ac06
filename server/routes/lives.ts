import * as comments from '../../models/liveComments';
import * as lives from '../../models/lives';
import {readReminders} from '../records/liveAudience';
import {endLive, stopLive} from '../usecases/lives/endLive';
import {undoComment} from '../usecases/lives/fillCart';
import {banAuthor, hideComment} from '../usecases/lives/moderate';
import {createLive, editLive} from '../usecases/lives/planLive';
import {postComment} from '../usecases/lives/postComment';
import {setReminder} from '../usecases/lives/reminders';
import {listComments} from '../usecases/lives/showComments';
import {
  listLives,
  listPublicLives,
  showRoom,
  showStudio,
  visibleLive,
} from '../usecases/lives/showLives';
import {admitToMedia} from '../usecases/lives/watchStreams';
import {serve} from './endpoint';

export const liveEndpoints = [
  serve(lives.livesRoute, ({context, query}) => listPublicLives(context, query)),
  serve(lives.liveRoute, async ({context, params}) =>
    showRoom(context, context.database, await visibleLive(context.database, params.id)),
  ),
  serve(lives.liveRemindersRoute, ({context, caller}) =>
    readReminders(context.database, caller.id),
  ),
  serve(lives.setLiveReminderRoute, ({context, caller, params, body}) =>
    setReminder(context, caller, params.id, body.on),
  ),
  serve(comments.liveCommentsRoute, ({context, caller, params, query}) =>
    listComments(context, caller, params.id, query),
  ),
  serve(comments.postLiveCommentRoute, ({context, caller, params, body}) =>
    postComment(context, caller, params.id, body),
  ),
  serve(comments.undoLiveCommentRoute, ({context, caller, params}) =>
    undoComment(context, caller, params.id),
  ),

  serve(lives.myLivesRoute, ({context, caller, query}) =>
    listLives(context, query, caller.storeId),
  ),
  serve(lives.createLiveRoute, ({context, caller, body}) => createLive(context, caller, body)),
  serve(lives.myLiveRoute, ({context, caller, params}) =>
    showStudio(context, context.database, caller, params.id),
  ),
  serve(lives.editLiveRoute, ({context, caller, params, body}) =>
    editLive(context, caller, params.id, body),
  ),
  serve(lives.endLiveRoute, ({context, caller, params}) => endLive(context, caller, params.id)),
  serve(comments.hideLiveCommentRoute, ({context, caller, params}) =>
    hideComment(context, caller, params.id),
  ),
  serve(comments.banLiveViewerRoute, ({context, caller, params}) =>
    banAuthor(context, caller, params.id),
  ),

  serve(lives.operatorLivesRoute, ({context, query}) => listLives(context, query)),
  serve(lives.stopLiveRoute, ({context, caller, params, body}) =>
    stopLive(context, caller, params.id, body.reason),
  ),
  serve(lives.mediaAuthRoute, ({context, body}) => admitToMedia(context, body)),
];
