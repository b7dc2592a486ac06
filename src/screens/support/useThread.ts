import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import type {ChatMessage, ChatThread} from '../../../models/chat';
import {itemsOf} from '../../components';
import type {PagedQuery} from '../../components/PagedList';
import {messageDropped, type Outgoing} from '../../features/supportSlice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useChatHistoryInfiniteQuery, useMarkChatSeenMutation} from '../../services/supportApi';

interface Thread {
  query: PagedQuery<ChatMessage> & {fulfilledTimeStamp?: number};
  thread?: ChatThread | null;
  /** Newest first. */
  messages: ChatMessage[];
  unsent: Outgoing[];
  /** The latest message, if the server has it and its answer has not come. */
  unanswered?: Outgoing;
}

/** The thread as the server has it, joined with what is still on this phone. */
export function useThread(): Thread {
  const dispatch = useAppDispatch();
  const query = useChatHistoryInfiniteQuery();
  const outbox = useAppSelector(state => state.support.outbox);
  const recent = useAppSelector(state => state.support.recent);
  const pages = query.currentData?.pages;
  const thread = pages?.[0]?.thread;

  const messages = useMemo(() => {
    const fetchedTo = pages?.[0]?.items[0]?.position ?? 0;
    const items = recent
      .filter(({position}) => position > fetchedTo)
      .sort((a, b) => b.position - a.position);
    return itemsOf([{items, nextCursor: null}, ...(pages ?? [])]);
  }, [pages, recent]);

  const placeOf = ({question}: Outgoing): number =>
    messages.findIndex(({clientId}) => clientId === question.clientId);
  // It seemed to fail, but it arrived and the thread has moved on.
  const overtaken = outbox.find(one => one.failure && placeOf(one) > 0);
  useEffect(() => {
    if (overtaken) {
      dispatch(messageDropped(overtaken.question.clientId));
    }
  }, [dispatch, overtaken]);

  const [markSeen] = useMarkChatSeenMutation();
  const unseenTo = useIsFocused() && thread?.replyUnseen && messages[0]?.position;
  useEffect(() => {
    if (unseenTo) {
      void markSeen({position: unseenTo});
    }
  }, [markSeen, unseenTo]);

  return {
    query,
    thread,
    messages,
    unsent: outbox.filter(one => placeOf(one) < 0),
    unanswered: outbox.find(one => placeOf(one) === 0),
  };
}
