import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import type {CameraAccess} from '../../device/scanner';

/** Asks for the camera, and again on coming back from the settings. */
export function useCameraAccess(): {access?: CameraAccess; openSettings?: () => Promise<void>} {
  const {scanner} = useServices();
  const {openSettings} = scanner;
  const [access, setAccess] = useState<CameraAccess>();
  const [inSettings, setInSettings] = useState(false);

  // Not on every return: Android's own question leaves the foreground too, and would loop.
  useEffect(() => {
    if (!inSettings) {
      void scanner.requestAccess().then(setAccess);
      return undefined;
    }
    const watch = AppState.addEventListener('change', state => setInSettings(state !== 'active'));
    return () => watch.remove();
  }, [scanner, inSettings]);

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
