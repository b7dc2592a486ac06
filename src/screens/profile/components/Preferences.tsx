import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {languages} from '../../../../models/language';
import {Card, Label, Segments} from '../../../components';
import {useSettings} from '../../../hooks/useStore';

const themes = ['dark', 'light', 'system'] as const;

export function Preferences(): ReactElement {
  const {t} = useTranslation();
  const [settings, changeSettings] = useSettings();
  return (
    <Card>
      <Label>{t('profile.language')}</Label>
      <Segments
        label={t('profile.language')}
        options={languages.map(value => ({value, label: t(`profile.languages.${value}`)}))}
        value={settings.language}
        onChange={language => changeSettings({language})}
      />
      <Label>{t('profile.theme')}</Label>
      <Segments
        label={t('profile.theme')}
        options={themes.map(value => ({value, label: t(`profile.themes.${value}`)}))}
        value={settings.theme}
        onChange={theme => changeSettings({theme})}
      />
    </Card>
  );
}
