import {useEffect, useEffectEvent, useState} from 'react';
import {AppState} from 'react-native';
import type {Notification} from '../../models/notifications';
import {useOnline} from '../context/ConnectivityContext';
import type {Services} from '../device';
import {messageArrived} from '../features/supportSlice';
import {gatherNews, type News} from '../services/news';
import {refetchShown} from '../services/shown';
import {keepConnected} from '../services/socket';
import {useAppDispatch, useSettings, useUser} from './useStore';

/** An app that is `inactive`, as under a system dialog, is still in view. */
export function useInForeground(): boolean {
  const [state, setState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setState);
    return () => subscription.remove();
  }, []);
  return state !== 'background';
}

/** Keeps open screens in step with the server. The app mounts it once. */
export function useSocket(
  {sockets: transport, server}: Pick<Services, 'sockets' | 'server'>,
  onNotifications?: (arrived: Notification[]) => void,
): void {
  const dispatch = useAppDispatch();
  const [{language}] = useSettings();
  const userId = useUser()?.id;
  const online = useOnline();
  const inForeground = useInForeground();

  const take = useEffectEvent(({outdated, notifications}: News) => {
    dispatch(refetchShown(outdated));
    onNotifications?.(notifications);
  });

  useEffect(() => {
    if (!userId || !online || !inForeground) {
      return;
    }
    const news = gatherNews(gathered => take(gathered));
    const {chatLine, liveLine} = dispatch((_dispatch, _getState, client) => client);
    const disconnect = keepConnected({
      transport,
      serverUrl: server.url,
      language,
      token: refused => dispatch((_dispatch, _getState, client) => client.socketToken(refused)),
      onMessage(message, line) {
        if (message.type === 'chat.message') {
          dispatch(messageArrived(message));
        }
        chatLine.hear(message, line);
        liveLine.hear(message, line);
        news.add(message);
      },
      onHangUp() {
        chatLine.lose();
        liveLine.lose();
      },
    });
    return () => {
      disconnect();
      news.discard();
    };
  }, [dispatch, inForeground, language, online, server.url, transport, userId]);
}
