import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {OrderTab} from '../../../../../models/orders';
import {EmptyState} from '../../../../components';
import {useOpenTab} from '../../../../hooks/useOpenTab';

interface Props {
  tab: OrderTab;
  searched: boolean;
  onSeeAll: () => void;
}

export function NoOrders({tab, searched, onSeeAll}: Props): ReactElement {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const seeAll = tab === 'all' ? undefined : {label: t('orders.seeAll'), onPress: onSeeAll};
  if (searched) {
    return <EmptyState icon="magnify" title={t('sellerOrders.noMatch')} action={seeAll} />;
  }
  return seeAll ? (
    <EmptyState
      icon="package-variant-closed-check"
      title={t(tab === 'pending' ? 'sellerOrders.nonePending' : 'orders.noneInTab')}
      action={seeAll}
    />
  ) : (
    <EmptyState
      icon="package-variant"
      title={t('sellerOrders.none')}
      message={t('sellerOrders.noneHint')}
      action={{label: t('sellerOrders.toProducts'), onPress: () => openTab('SellerProducts')}}
    />
  );
}
