import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {LiveComment, LiveEvent} from '../../../models/liveComments';
import {SECOND} from '../../../models/time';
import {useAppDispatch} from '../../hooks/useStore';
import {showInLive, useReadLiveCommentsMutation} from '../../services/livesApi';
import {refetchShown} from '../../services/shown';
import {keptComments} from './keptComments';

const DRAW_EVERY = SECOND / 4;
const ASK_EVERY = 10 * SECOND;

export interface Room {
  comments: LiveComment[];
  /** The socket was in the room, and is on its way back. */
  lost: boolean;
  /** For the stream's query, which must ask for itself without a socket, as for a guest. */
  pollingInterval: number;
  show: (comment: LiveComment) => void;
}

/** Follows a stream while its screen is in front. However fast comments come, they are drawn in batches. */
export function useRoom(id: string): Room {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const [read] = useReadLiveCommentsMutation();
  const [comments, setComments] = useState<LiveComment[]>([]);
  const [seat, setSeat] = useState<'none' | 'joined' | 'lost'>('none');

  useEffect(() => {
    if (!focused) {
      return;
    }
    let arrived: LiveComment[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;
    const hidden = new Set<string>();

    function draw(stays: (held: LiveComment) => boolean = () => true): void {
      const batch = arrived;
      arrived = [];
      clearTimeout(timer);
      timer = undefined;
      setComments(held =>
        keptComments([...held.filter(stays), ...batch].filter(one => !hidden.has(one.id))),
      );
    }

    async function catchUp(): Promise<void> {
      dispatch(refetchShown(['LiveRoom', 'Studio']));
      const items = (await read({id})).data?.items ?? [];
      const [newest = '', oldest = ''] = [items[0]?.id, items.at(-1)?.id];
      arrived.unshift(...items);
      // One that is missing from the page's own span was hidden meanwhile.
      draw(held => held.id > newest || held.id < oldest);
    }

    function onEvent(event: LiveEvent): void {
      if (event.type === 'live.comment' || event.type === 'live.answer') {
        arrived.push(event);
        timer ??= setTimeout(() => draw(), DRAW_EVERY);
      } else if (event.type === 'live.hide') {
        event.commentIds.forEach(commentId => hidden.add(commentId));
        draw();
      } else if (event.type === 'live.joined') {
        setSeat('joined');
        void catchUp();
      } else if (event.type === 'live.refused') {
        setSeat('none');
      } else {
        dispatch(showInLive(id, event));
      }
    }

    const {liveLine} = dispatch((_dispatch, _getState, client) => client);
    return liveLine.enter({liveId: id, onEvent, onLost: () => setSeat('lost')});
  }, [dispatch, focused, id, read]);

  return {
    comments,
    lost: seat === 'lost',
    pollingInterval: focused && seat !== 'joined' ? ASK_EVERY : 0,
    show: comment => setComments(held => keptComments([...held, comment])),
  };
}
