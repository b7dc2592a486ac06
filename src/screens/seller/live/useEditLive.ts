import type {LiveInput} from '../../../../models/lives';
import {useAppDispatch} from '../../../hooks/useStore';
import {showInLive, useEditLiveMutation} from '../../../services/livesApi';

/** Settles once the change is on show, so that the next one builds on it. */
export function useEditLive(id: string): (changes: Partial<LiveInput>) => Promise<void> {
  const dispatch = useAppDispatch();
  const [edit] = useEditLiveMutation();
  return async changes => dispatch(showInLive(id, await edit({id, ...changes}).unwrap()));
}
