import './localPush.css';
import type {PushService} from '../../src/device/push';
import {FIRE_TEST_NOTIFICATION, testNotification} from '../contracts/testNotification';

/** Draws the banner that a phone's system would, so the browser needs no permission. */
export const localPush: PushService = {
  async register() {},
  onMessage(listener) {
    function fire(): void {
      const {title, body, link} = testNotification;
      const banner = Object.assign(document.createElement('button'), {className: 'push'});
      banner.append(Object.assign(document.createElement('b'), {textContent: title}), body);
      banner.onanimationend = () => banner.remove();
      banner.onclick = () => {
        banner.remove();
        listener({link, pressed: true});
      };
      document.body.append(banner);
      listener({link, pressed: false});
    }
    window.addEventListener(FIRE_TEST_NOTIFICATION, fire);
    return () => window.removeEventListener(FIRE_TEST_NOTIFICATION, fire);
  },
};
