import notifee, {AndroidImportance, type Event, EventType} from '@notifee/react-native';
import {DevSettings} from 'react-native';
import type {PushMessage, PushService} from '../../src/device/push';
import {testNotification} from '../contracts/testNotification';

async function fireTestNotification(): Promise<void> {
  const {title, body, link} = testNotification;
  const channelId = await notifee.createChannel({
    id: 'test',
    name: 'Test notifications',
    importance: AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
    title,
    body,
    data: {link},
    android: {channelId, pressAction: {id: 'default'}},
  });
}

/** Call it as the bundle loads: notifee reports a press that starts the app before anything is drawn. */
export function localPush(): PushService {
  let listener: ((message: PushMessage) => void) | undefined;
  const unheard: PushMessage[] = [];

  async function take({type, detail}: Event): Promise<void> {
    const link = detail.notification?.data?.link;
    if (typeof link !== 'string' || ![EventType.PRESS, EventType.DELIVERED].includes(type)) {
      return;
    }
    const message = {link, pressed: type === EventType.PRESS};
    if (listener) {
      listener(message);
    } else {
      unheard.push(message);
    }
  }

  notifee.onForegroundEvent(take);
  notifee.onBackgroundEvent(take);
  DevSettings.addMenuItem('Fire a test notification', fireTestNotification);

  return {
    async register() {
      await notifee.requestPermission();
    },
    onMessage(next) {
      listener = next;
      unheard.splice(0).forEach(next);
      return () => (listener = undefined);
    },
  };
}
