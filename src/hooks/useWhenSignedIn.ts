import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useUser} from './useStore';

/** Runs an action now or, for a guest, once they have signed in. It is dropped if they back out. */
export function useWhenSignedIn(): (action: () => unknown) => unknown {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const user = useUser();
  const waiting = useRef<() => unknown>(undefined);

  const resume = useEffectEvent(() => {
    const action = waiting.current;
    waiting.current = undefined;
    if (user) {
      action?.();
    }
  });
  useEffect(() => {
    if (focused) {
      resume();
    }
  }, [focused]);

  return action => {
    if (user) {
      return action();
    }
    waiting.current = action;
    navigation.navigate('SignIn');
  };
}
