import Bowser from 'bowser';
import type {Connectivity, KeyValueStore} from '../src/device';
import type {DocumentPicker} from '../src/device/documents';

/** The prefix keeps apart the pages that share an origin. */
export function keyValueStore(storage: Storage, prefix: string): KeyValueStore {
  return {
    getItem: async key => storage.getItem(prefix + key),
    setItem: async (key, value) => storage.setItem(prefix + key, value),
    removeItem: async key => storage.removeItem(prefix + key),
  };
}

export const connectivity: Connectivity = {
  watch(listener) {
    const watching = new AbortController();
    const report = (): void => listener(navigator.onLine);
    window.addEventListener('online', report, {signal: watching.signal});
    window.addEventListener('offline', report, {signal: watching.signal});
    report();
    return () => watching.abort();
  },
};

const {browser, os} = Bowser.parse(navigator.userAgent);
export const deviceName = [browser.name, os.name].filter(Boolean).join(' · ');

/** Hands files over untouched, for the server to check. */
export function chooseFiles(
  accept: string,
  {multiple = false, capture = false} = {},
): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept, multiple});
    input.toggleAttribute('capture', capture);
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

export const documents: DocumentPicker = {
  async pickSheet() {
    const [file] = await chooseFiles('.xlsx,.csv,.tsv,.txt');
    return file && {name: file.name, size: file.size, file};
  },
};
