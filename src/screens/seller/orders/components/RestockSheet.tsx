import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {sumOf} from '../../../../../models/money';
import type {Order} from '../../../../../models/orders';
import {Card, ConfirmSheet, ErrorNotice, RadioRow} from '../../../../components';
import {useToast} from '../../../../context/ToastContext';
import {useRestockOrderMutation} from '../../../../services/sellerOrdersApi';

const answers = ['yes', 'no'] as const;

export function RestockSheet({order, onClose}: {order: Order; onClose: () => void}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'sellerOrders.restock'});
  const toast = useToast();
  const [restock, {error}] = useRestockOrderMutation();
  const [answer, setAnswer] = useState<(typeof answers)[number]>('yes');

  async function confirm(): Promise<void> {
    if ((await restock({id: order.id, restock: answer === 'yes'})).data) {
      onClose();
      toast.success(t(`${answer}.done`));
    }
  }

  return (
    <ConfirmSheet
      visible
      title={t('question')}
      message={t('message')}
      confirmLabel={t('confirm')}
      onConfirm={confirm}
      onClose={onClose}>
      <Card role="radiogroup">
        {answers.map(option => (
          <RadioRow
            key={option}
            title={t(`${option}.title`)}
            subtitle={t(`${option}.result`, {units: sumOf(order.items, line => line.qty)})}
            checked={option === answer}
            onPress={() => setAnswer(option)}
          />
        ))}
      </Card>
      <ErrorNotice error={error} />
    </ConfirmSheet>
  );
}
