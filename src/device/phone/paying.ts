import SystemClipboard from '@react-native-clipboard/clipboard';
import BackgroundTimer from 'react-native-background-timer';
import Share from 'react-native-share';
import type {Clipboard, ImageSaver, Ticker} from '../paying';

export const clipboard: Clipboard = {copy: async text => SystemClipboard.setString(text)};

export const images: ImageSaver = {
  async save(url, filename) {
    await Share.open({
      url,
      filename,
      type: 'image/png',
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};

export const backgroundTicker: Ticker = {
  every(milliseconds, tick) {
    const timer = BackgroundTimer.setInterval(tick, milliseconds);
    return () => BackgroundTimer.clearInterval(timer);
  },
};
