import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../src/context/ThemeContext';
import {useUser} from '../src/hooks/useStore';
import {Entrance} from './frame/Entrance';
import {Workspace} from './frame/Workspace';

export function Console(): ReactElement {
  const {t, i18n} = useTranslation(['translation', 'console']);
  const {dark} = useTheme();
  const user = useUser();

  useEffect(() => {
    document.title = `${t('console:name')} · ${t('common.appName')}`;
    document.documentElement.lang = i18n.language;
    document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
  }, [t, i18n.language, dark]);

  return user?.roles.includes('operator') ? <Workspace operator={user} /> : <Entrance />;
}
