import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type OrderTab, orderTabs} from '../../../../models/orders';
import {ChipTabs} from '../../../components';

interface Props {
  value: OrderTab;
  counts?: Partial<Record<OrderTab, number>>;
  onChange: (tab: OrderTab) => void;
}

export function OrderTabs({counts, ...choice}: Props): ReactElement {
  const {t} = useTranslation();
  const options = orderTabs.map(tab => ({
    value: tab,
    label: tab === 'all' ? t('common.all') : t(`orders.status.${tab}`),
    count: counts?.[tab],
  }));
  return <ChipTabs options={options} {...choice} />;
}
