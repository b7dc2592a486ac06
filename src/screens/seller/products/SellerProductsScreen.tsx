import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppScreen} from '../../../navigations/AppScreen';

export function SellerProductsScreen(): ReactElement {
  const {t} = useTranslation();
  return <AppScreen title={t('common.appName')} />;
}
