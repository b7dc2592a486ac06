import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {declineOrderRoute, type Order} from '../../../../../models/orders';
import {Chip, ChipWrap, ConfirmSheet, ErrorNotice, FormField} from '../../../../components';
import {useToast} from '../../../../context/ToastContext';
import {useApiForm} from '../../../../hooks/useApiForm';
import {useDeclineOrderMutation} from '../../../../services/sellerOrdersApi';

const quickReasons = ['soldOut', 'late', 'unreachable', 'asked'] as const;

export function DeclineSheet({
  order: {id, code},
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const [decline] = useDeclineOrderMutation();
  const form = useApiForm({
    schema: declineOrderRoute.body,
    defaultValues: {reason: ''},
    save: ({reason}) => decline({id, reason}).unwrap(),
    onSaved() {
      onClose();
      toast.success(t('sellerOrders.declined', {code}));
    },
  });
  const reason = form.watch('reason');
  return (
    <ConfirmSheet
      visible
      danger
      title={t('sellerOrders.declineTitle', {code})}
      message={t('sellerOrders.declineMessage')}
      confirmLabel={t('sellerOrders.declineConfirm')}
      cancelLabel={t('orders.cancel.keep')}
      onConfirm={form.submit}
      onClose={onClose}>
      <ChipWrap role="radiogroup">
        {quickReasons
          .map(name => t(`sellerOrders.reasons.${name}`))
          .map(text => (
            <Chip
              key={text}
              role="radio"
              label={text}
              selected={reason === text}
              onPress={() => form.setValue('reason', text, {shouldValidate: true})}
            />
          ))}
      </ChipWrap>
      <FormField
        control={form.control}
        name="reason"
        label={t('sellerOrders.reason')}
        placeholder={t('sellerOrders.reasonPlaceholder')}
        hint={t('sellerOrders.reasonHint')}
      />
      <ErrorNotice error={form.failure.error} />
    </ConfirmSheet>
  );
}
