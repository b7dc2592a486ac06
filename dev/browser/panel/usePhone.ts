import {type RefObject, useEffect, useRef, useState} from 'react';
import {type Entrance, entranceLink} from '../../contracts/entrance';

const APP = '/app/';
const FOLLOW_EVERY_MS = 200;

/** The app in its frame. */
export interface Phone {
  frame: RefObject<HTMLIFrameElement | null>;
  /** Restarts the app on a screen, such as `seller/orders`. */
  open(link: string, how?: Omit<Entrance, 'to'>): void;
  airplaneMode: boolean;
  setAirplaneMode(on: boolean): void;
}

export function usePhone(): Phone {
  const frame = useRef<HTMLIFrameElement>(null);
  const [airplaneMode, setAirplaneMode] = useState(false);

  // `/#/cart` in the address bar is `/app/cart` in the frame, and each follows the other.
  useEffect(() => {
    const app = frame.current?.contentWindow as Window;
    const lead = (): void => app.location.replace(APP + window.location.hash.slice('#/'.length));
    let followed = '';
    const follow = (): void => {
      const shown = app.location.pathname + app.location.search;
      if (shown !== followed && shown.startsWith(APP)) {
        window.history.replaceState(null, '', `#/${shown.slice(APP.length)}`);
      }
      followed = shown;
    };
    lead();
    window.addEventListener('hashchange', lead);
    // A frame's pushState fires no event.
    const timer = setInterval(follow, FOLLOW_EVERY_MS);
    return () => {
      window.removeEventListener('hashchange', lead);
      clearInterval(timer);
    };
  }, []);

  return {
    frame,
    open: (link, how) =>
      frame.current?.contentWindow?.location.replace(entranceLink({...how, to: APP + link})),
    airplaneMode,
    setAirplaneMode,
  };
}
