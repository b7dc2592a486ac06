import Bowser from 'bowser';
import type {Connectivity, KeyValueStore} from '../src/device';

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
