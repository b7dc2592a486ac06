import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import type {DeviceAccess, Guarded} from '../device/access';

/** Asks for a part of the device, and again on coming back from the settings. */
export function useDeviceAccess(part: Guarded): {
  access?: DeviceAccess;
  openSettings?: () => Promise<void>;
} {
  const {openSettings} = part;
  const [access, setAccess] = useState<DeviceAccess>();
  const [inSettings, setInSettings] = useState(false);

  // Not on every return: Android's own question leaves the foreground too, and would loop.
  useEffect(() => {
    if (!inSettings) {
      void part.requestAccess().then(setAccess);
      return undefined;
    }
    const watch = AppState.addEventListener('change', state => setInSettings(state !== 'active'));
    return () => watch.remove();
  }, [part, inSettings]);

  return {
    access,
    openSettings:
      openSettings &&
      (() => {
        setInSettings(true);
        return openSettings();
      }),
  };
}
