import {useRef, useState} from 'react';

/** Runs an action and, if it returns a promise, ignores further calls until that settles. */
export function usePending(action?: () => unknown): [pending: boolean, run: () => void] {
  const [pending, setPending] = useState(false);
  // State alone would let a second tap in before the next render.
  const running = useRef(false);

  function mark(value: boolean): void {
    running.current = value;
    setPending(value);
  }

  function run(): void {
    if (running.current) {
      return;
    }
    const result = action?.();
    if (result instanceof Promise) {
      mark(true);
      void result.finally(() => mark(false));
    }
  }

  return [pending, run];
}
