import {useDispatch, useSelector} from 'react-redux';
import type {User} from '../../models/accounts';
import type {AppDispatch, RootState} from '../../store';
import type {Mode} from '../features/sessionSlice';
import {type Settings, settingsChanged} from '../features/settingsSlice';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** `null` for a guest. */
export function useUser(): User | null {
  return useAppSelector(state => state.session.user);
}

export function useMode(): Mode {
  return useAppSelector(state => state.session.mode);
}

export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const dispatch = useAppDispatch();
  return [useAppSelector(state => state.settings), changes => dispatch(settingsChanged(changes))];
}
