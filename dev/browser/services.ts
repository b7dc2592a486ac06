import {
  chooseFiles,
  connectivity,
  deviceName,
  documents,
  keyValueStore,
} from '../../console/browserServices';
import type {Services} from '../../src/device';
import {foregroundTicker, type ImageSaver} from '../../src/device/paying';
import type {PhotoPicker} from '../../src/device/photos';
import {webSockets} from '../../src/device/socket';
import {biometrics} from './biometrics';
import {broadcaster} from './broadcaster';
import {DayPicker} from './DayPicker';
import {localPush} from './localPush';
import {scanner} from './scanner';
import {callAudio, speech} from './speech';
import {WebPage} from './WebPage';

const photos: PhotoPicker = {
  async pick(source, most) {
    const files = await chooseFiles('image/*', {multiple: most > 1, capture: source === 'camera'});
    return {photos: files.map(file => ({uri: URL.createObjectURL(file), file}))};
  },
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
  documents,
  scanner,
  broadcaster,
  biometrics,
  speech,
  callAudio,
  deviceName,
  openBrowser: async url => window.location.assign(url),
  sockets: webSockets,
  WebPage,
  DayPicker,
  clipboard: {copy: text => navigator.clipboard.writeText(text)},
  images,
  backgroundTicker: foregroundTicker,
  push: localPush,
  soundNeedsTap: () => !navigator.userActivation.hasBeenActive,
  linkBase: 'app',
};
