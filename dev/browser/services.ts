import {connectivity, keyValueStore} from '../../console/browserServices';
import type {Services} from '../../src/device';
import type {PhotoPicker} from '../../src/device/photos';
import {webSockets} from '../../src/device/socket';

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
        const files = [...(input.files ?? [])].slice(0, most);
        resolve({photos: files.map(file => ({uri: URL.createObjectURL(file), file}))});
      };
      input.click();
    }),
};

export const browserServices: Services = {
  server: {url: window.location.origin},
  storage: keyValueStore(localStorage, 'app.storage.'),
  secrets: keyValueStore(localStorage, 'app.secrets.'),
  connectivity,
  photos,
  sockets: webSockets,
  linkBase: 'app',
};
