import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {Notification} from '../../../models/notifications';
import {SECOND} from '../../../models/time';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import type {PushMessage} from '../../device/push';
import {useLinks} from '../../hooks/useLinks';
import {useSocket} from '../../hooks/useSocket';
import {useAppDispatch, useUser} from '../../hooks/useStore';
import {refetchShown} from '../../services/shown';
import {useJustLeft} from './useJustLeft';
import {useOutbox} from '../support/useOutbox';
import {useOpenNotification} from './useOpenNotification';

const INBOX = 'notifications';
const BURST_GAP = 3 * SECOND;
const PAYING_NEWS = ['paid', 'payment_failed', 'payment_short', 'payment_expired'];
// These screens tell this news themselves, and a toast would cover a countdown or the mute button.
const TOLD_BY: Record<string, string[]> = {
  Pay: PAYING_NEWS,
  OrderPlaced: PAYING_NEWS,
  Studio: ['new_order'],
};

/** Talks with the server behind the screens. It is mounted once the navigator is ready. */
export function Announcer(): null {
  useSocket(useServices(), useToasts());
  useOutbox();
  usePush();
  return null;
}

/** One notification speaks for itself. Those of a burst are only counted. */
function useToasts(): (arrived: Notification[]) => void {
  const {t} = useTranslation();
  const toast = useToast();
  const {isOpen} = useLinks();
  const justLeft = useJustLeft();
  const open = useOpenNotification();
  const container = useContext(NavigationContainerRefContext);
  const burst = useRef({count: 0, endsAt: 0});

  return arrived => {
    const told = TOLD_BY[container?.getCurrentRoute()?.name ?? ''];
    const unseen = arrived
      .filter(({kind}) => !told?.includes(kind))
      .filter(({link}) => !isOpen(link) && !justLeft(link) && !isOpen(INBOX));
    const [first] = unseen;
    if (!first) {
      return;
    }
    const count = unseen.length + (Date.now() < burst.current.endsAt ? burst.current.count : 0);
    burst.current = {count, endsAt: Date.now() + BURST_GAP};
    const words =
      count > 1
        ? {text: t('notifications.arrived', {count})}
        : {title: first.title, text: first.body};
    const action = {
      label: t('notifications.open'),
      navigates: true,
      onPress: () => open(count > 1 ? {link: INBOX} : first),
    };
    toast.show({kind: 'info', ...words, action});
  };
}

function usePush(): void {
  const {push} = useServices();
  const dispatch = useAppDispatch();
  const userId = useUser()?.id;
  const open = useOpenNotification();
  const take = useEffectEvent((message: PushMessage) =>
    message.pressed ? open(message) : dispatch(refetchShown(['Inbox'])),
  );

  useEffect(() => push?.onMessage(message => take(message)), [push]);
  useEffect(() => {
    if (userId) {
      void push?.register();
    }
  }, [push, userId]);
}
