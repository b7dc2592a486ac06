import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useEffect, useRef} from 'react';
import {SECOND} from '../../../models/time';
import {type Shown, useLinks} from '../../hooks/useLinks';

/** A form closes as it saves, so the notice of that save arrives just after its screen has gone. */
export function useJustLeft(): (link: string) => boolean {
  const container = useContext(NavigationContainerRefContext);
  const {isOpen} = useLinks();
  const left = useRef<{screen?: Shown; at: number}>({at: 0});

  useEffect(() => {
    let shown = container?.getCurrentRoute();
    return container?.addListener('state', () => {
      left.current = {screen: shown, at: Date.now()};
      shown = container.getCurrentRoute();
    });
  }, [container]);

  return link => Date.now() - left.current.at < SECOND && isOpen(link, left.current.screen);
}
