import {useEffect, useState} from 'react';
import {later, SECOND} from '../../models/time';
import {foregroundTicker} from '../device/paying';

export interface TimedQuery {
  currentData?: {serverTime: string};
  fulfilledTimeStamp?: number;
}

/** The time in a query's answer, ticking on. The phone's clock only measures what has passed since. */
export function useServerNow(
  {currentData, fulfilledTimeStamp}: TimedQuery,
  ticker = foregroundTicker,
): Date {
  const [ticked, setTicked] = useState(Date.now);
  useEffect(() => ticker.every(SECOND, () => setTicked(Date.now())), [ticker]);
  const passed = Math.max(0, ticked - (fulfilledTimeStamp ?? ticked));
  return later(currentData?.serverTime ?? new Date(ticked), passed);
}
