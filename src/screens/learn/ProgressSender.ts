import {useEffect, useEffectEvent} from 'react';
import {MOST_PROGRESS_AT_ONCE} from '../../../models/courses';
import {SECOND} from '../../../models/time';
import {useOnline} from '../../context/ConnectivityContext';
import {progressSent} from '../../features/learningSlice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useSaveProgressMutation} from '../../services/coursesApi';

const RETRY_EVERY = 30 * SECOND;

/** Sends progress until the server has it, whichever screen is open. */
export function ProgressSender(): null {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const unsent = useAppSelector(state => state.learning.unsent);
  const [save] = useSaveProgressMutation();

  const send = useEffectEvent(async () => {
    const lessons = Object.values(unsent).slice(0, MOST_PROGRESS_AT_ONCE);
    if ((await save({lessons})).data) {
      dispatch(progressSent(lessons));
    }
  });
  useEffect(() => {
    if (!online || Object.keys(unsent).length === 0) {
      return undefined;
    }
    void send();
    const timer = setInterval(() => send(), RETRY_EVERY);
    return () => clearInterval(timer);
  }, [online, unsent]);
  return null;
}
