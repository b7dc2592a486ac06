import {connectivity, deviceName, keyValueStore} from '../../console/browserServices';
import type {Services} from '../../src/device';
import {foregroundTicker, type ImageSaver} from '../../src/device/paying';
import type {PhotoPicker} from '../../src/device/photos';
import {webSockets} from '../../src/device/socket';
import {biometrics} from './biometrics';
import {localPush} from './localPush';
import {scanner} from './scanner';
import {callAudio, speech} from './speech';
import {WebPage} from './WebPage';

/** Hands files over untouched, so that the server's own checks can be tried from the preview. */
const photos: PhotoPicker = {
  pick: (source, most) =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: most > 1,
      });
      input.toggleAttribute('capture', source === 'camera');
      input.onchange = input.oncancel = () => {
        const files = [...(input.files ?? [])];
        resolve({photos: files.map(file => ({uri: URL.createObjectURL(file), file}))});
      };
      input.click();
    }),
};

const images: ImageSaver = {
  save: async (href, name) =>
    Object.assign(document.createElement('a'), {href, download: `${name}.png`}).click(),
};

export const browserServices: Services = {
  server: {url: window.location.origin},
  storage: keyValueStore(localStorage, 'app.storage.'),
  secrets: keyValueStore(localStorage, 'app.secrets.'),
  connectivity,
  photos,
  scanner,
  biometrics,
  speech,
  callAudio,
  deviceName,
  openBrowser: async url => window.location.assign(url),
  sockets: webSockets,
  WebPage,
  clipboard: {copy: text => navigator.clipboard.writeText(text)},
  images,
  backgroundTicker: foregroundTicker,
  push: localPush,
  linkBase: 'app',
};
