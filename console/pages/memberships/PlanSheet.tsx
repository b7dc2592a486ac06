import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatVnd} from '../../../models/money';
import {
  LOWEST_YEARLY_PRICE,
  type PlanInput,
  savePlanRoute,
} from '../../../models/operatorMemberships';
import {Card, ConfirmSheet, ErrorNotice, FormNumberField, SwitchRow} from '../../../src/components';
import {useApiForm} from '../../../src/hooks/useApiForm';
import {useSavePlanMutation} from './membershipsApi';

export function PlanSheet({plan, onClose}: {plan: PlanInput; onClose: () => void}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'memberships'});
  const [save] = useSavePlanMutation();
  const form = useApiForm({
    schema: savePlanRoute.body,
    defaultValues: plan,
    save: typed => save(typed).unwrap(),
    onSaved: onClose,
  });
  const {field} = useController({control: form.control, name: 'onSale'});
  return (
    <ConfirmSheet
      visible
      title={t('plan', {count: plan.years})}
      message={t('plans.hint')}
      confirmLabel={t('plans.save')}
      onConfirm={form.submit}
      onClose={onClose}>
      <FormNumberField
        control={form.control}
        name="priceVnd"
        label={t('plans.price')}
        hint={t('plans.lowest', {amount: formatVnd(plan.years * LOWEST_YEARLY_PRICE)})}
        suffix="₫"
      />
      <Card>
        <SwitchRow title={t('plans.onSale')} checked={field.value} onChange={field.onChange} />
      </Card>
      <ErrorNotice {...form.failure} />
    </ConfirmSheet>
  );
}
