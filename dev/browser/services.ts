import type {Connectivity, KeyValueStore, Services} from '../../src/device';
import type {PhotoPicker} from '../../src/device/photos';

function localStore(prefix: string): KeyValueStore {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}

const connectivity: Connectivity = {
  watch(listener) {
    const watching = new AbortController();
    const report = (): void => listener(navigator.onLine);
    window.addEventListener('online', report, {signal: watching.signal});
    window.addEventListener('offline', report, {signal: watching.signal});
    report();
    return () => watching.abort();
  },
};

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
  storage: localStore('app.storage.'),
  secrets: localStore('app.secrets.'),
  connectivity,
  photos,
  linkBase: 'app',
};
