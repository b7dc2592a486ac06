import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {MenuAction} from '../../components';

export function useBlockedMenu(): MenuAction[] {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return [
    {
      icon: 'account-cancel-outline',
      label: t('community.blocked.title'),
      onPress: () => navigation.navigate('Blocked'),
    },
  ];
}
