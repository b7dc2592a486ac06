import {useTranslation} from 'react-i18next';
import type {MenuAction} from '../components';
import {useSettings} from './useStore';

/** The action that switches language, labelled in the language that it switches to. */
export function useOtherLanguage(): MenuAction {
  const {t} = useTranslation();
  const [settings, changeSettings] = useSettings();
  const language = settings.language === 'vi' ? 'en' : 'vi';
  return {
    icon: 'translate',
    label: t(`profile.languages.${language}`),
    onPress: () => changeSettings({language}),
  };
}
