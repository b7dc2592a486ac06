import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components';
import {useCounterQuery} from '../../services/counterApi';

/** Where to take a parcel, and what the operator wants said there. */
export function CounterRow(): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'counter'});
  const counter = useCounterQuery().data?.counter;
  return (
    <Row
      icon="store-marker-outline"
      title={counter ? t('takeTo', {carrier: counter.carrierName}) : t('takeToCarrier')}
      subtitle={[counter?.counterNote, t('keepReceipt')].filter(Boolean).join('\n')}
    />
  );
}
