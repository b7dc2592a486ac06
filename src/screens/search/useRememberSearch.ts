import {searched} from '../../features/recentSearchesSlice';
import {useAppDispatch} from '../../hooks/useStore';
import {useHistoryChoices} from '../suggestions/useHistory';

export function useRememberSearch(): (query?: string) => void {
  const dispatch = useAppDispatch();
  const turnedOff = useHistoryChoices()?.personal === false;
  return (query = '') => {
    if (query.trim() && !turnedOff) {
      dispatch(searched(query.trim()));
    }
  };
}
