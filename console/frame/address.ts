import {useSyncExternalStore} from 'react';

function subscribe(onChange: () => void): () => void {
  window.addEventListener('hashchange', onChange);
  return () => window.removeEventListener('hashchange', onChange);
}

/** The parts of the address: `#/stores/approved` is `['stores', 'approved']`. */
export function useAddress(): string[] {
  return useSyncExternalStore(subscribe, () => window.location.hash)
    .split('/')
    .slice(1);
}

export function goTo(...parts: string[]): void {
  window.location.hash = `/${parts.join('/')}`;
}
