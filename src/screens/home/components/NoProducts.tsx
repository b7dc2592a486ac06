import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components';
import {useOpenTab} from '../../../hooks/useOpenTab';

/** What a market shows before any factory has published a product. */
export function NoProducts(): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'catalogue.home'});
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon="factory"
      title={t('empty')}
      message={t('emptyHint')}
      action={{label: t('sell'), onPress: () => openTab('SellerProducts')}}
    />
  );
}
