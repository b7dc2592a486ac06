import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PaymentChoices} from '../../../../models/checkout';
import type {PaymentMethod} from '../../../../models/orderFlow';
import {formatDate, formatTime} from '../../../../models/time';
import {Card, type IconName, RadioRow, Row} from '../../../components';
import type {Accent} from '../../../utils/theme';

const looks: Record<PaymentMethod, {icon: IconName; tone: Accent}> = {
  bank: {icon: 'bank-outline', tone: 'primary'},
  ewallet: {icon: 'wallet-outline', tone: 'danger'},
  cod: {icon: 'cash', tone: 'success'},
};

interface Props extends PaymentChoices {
  value?: PaymentMethod;
  disabled: boolean;
  onChange: (method: PaymentMethod) => void;
}

export function PaymentMethods({methods, paused, value, disabled, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Card role="radiogroup" aria-label={t('checkout.method')} label={t('checkout.method')}>
      {methods.map(method => (
        <RadioRow
          key={method}
          {...looks[method]}
          title={t(`orders.method.${method}`)}
          subtitle={t(`checkout.methodHint.${method}`)}
          checked={method === value}
          disabled={disabled}
          onPress={() => onChange(method)}
        />
      ))}
      {paused?.map(({method, opensAt}) => (
        <Row
          key={method}
          icon="clock-outline"
          tone="muted"
          title={t(`orders.method.${method}`)}
          subtitle={t('checkout.paused', {time: formatTime(opensAt), date: formatDate(opensAt)})}
        />
      ))}
      {!methods.includes('cod') && (
        <Row
          icon="cash-off"
          tone="muted"
          title={t('checkout.mustPrepay.title')}
          subtitle={t('checkout.mustPrepay.why')}
        />
      )}
    </Card>
  );
}
