import {useEffect} from 'react';
import {useOnline} from '../context/ConnectivityContext';
import {useEditMeMutation} from '../services/authApi';
import {useSettings, useUser} from './useStore';

/** Tells the server which language to write to the user in, also if it was chosen as a guest or offline. */
export function useLanguageOnServer(): void {
  const [editMe] = useEditMeMutation();
  const [{language}] = useSettings();
  const known = useUser()?.language;
  const online = useOnline();
  useEffect(() => {
    if (online && known && known !== language) {
      void editMe({language});
    }
  }, [editMe, known, language, online]);
}
