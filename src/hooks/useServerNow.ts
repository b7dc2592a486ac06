import {useEffect, useState} from 'react';
import {later, SECOND} from '../../models/time';

export interface TimedQuery {
  currentData?: {serverTime: string};
  fulfilledTimeStamp?: number;
}

/** The time in a query's answer, ticking on. The phone's clock only measures what has passed since. */
export function useServerNow({currentData, fulfilledTimeStamp}: TimedQuery): Date {
  const [ticked, setTicked] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTicked(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);
  const passed = Math.max(0, ticked - (fulfilledTimeStamp ?? ticked));
  return later(currentData?.serverTime ?? new Date(ticked), passed);
}
