import {useEffect, useState} from 'react';
import type {LiveStudio} from '../../../../models/lives';
import {SECOND} from '../../../../models/time';
import {useOnline} from '../../../context/ConnectivityContext';
import type {CameraProps} from '../../../device/broadcaster';

const PAUSE = 2 * SECOND;
const LONGEST_WITHOUT_SIGNAL = 20 * SECOND;

/** Keeps the camera sending while it is `wanted`: after a drop, and when the server hears nothing. */
export function useSending(
  {publishing, signal}: LiveStudio,
  wanted: boolean,
): Pick<CameraProps, 'publishing' | 'onDrop'> {
  const [resting, setResting] = useState(false);
  const online = useOnline();
  const sending = wanted && online && !resting;
  const unheard = sending && !signal;

  useEffect(() => {
    if (!resting && !unheard) {
      return;
    }
    const timer = setTimeout(() => setResting(!resting), resting ? PAUSE : LONGEST_WITHOUT_SIGNAL);
    return () => clearTimeout(timer);
  }, [resting, unheard]);

  return {publishing: (sending && publishing) || undefined, onDrop: () => setResting(true)};
}
