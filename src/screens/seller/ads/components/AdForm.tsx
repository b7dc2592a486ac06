import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type AdCampaign,
  type CampaignInput,
  campaignInputSchema,
  LEAST_BUDGET,
  LONGEST_COPY,
  viewsAllowedBy,
} from '../../../../../models/ads';
import {formatVnd, groupDigits} from '../../../../../models/money';
import {addDays, vietnamDay} from '../../../../../models/time';
import {
  Button,
  EventCard,
  FormField,
  FormNumberField,
  Stack,
  useNarrow,
} from '../../../../components';
import {useToast} from '../../../../context/ToastContext';
import {useApiForm} from '../../../../hooks/useApiForm';
import {useCreateCampaignMutation, useEditCampaignMutation} from '../../../../services/adsApi';
import {DayField} from '../../../forms/DayField';
import {FormBody} from '../../../forms/FormBody';
import {Drafts} from './Drafts';
import {ProductField} from './ProductField';

const USUAL_DAYS = 7;

/** Edits `from` if it is a draft, and otherwise starts a new campaign like it. */
export function AdForm({from}: {from?: AdCampaign}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'ads'});
  const navigation = useNavigation();
  const toast = useToast();
  const narrow = useNarrow();
  const [create] = useCreateCampaignMutation();
  const [edit] = useEditCampaignMutation();
  const today = vietnamDay(new Date());
  const draft = from?.status === 'draft' ? from : undefined;
  const form = useApiForm({
    schema: campaignInputSchema,
    defaultValues: {
      productId: from?.productId ?? '',
      copy: from?.copy ?? '',
      budgetVnd: from?.budgetVnd ?? LEAST_BUDGET,
      startsAt: draft?.startsAt ?? today,
      endsAt: draft?.endsAt ?? addDays(today, USUAL_DAYS - 1),
      status: 'draft',
    },
    save: input => (draft ? edit({...input, id: draft.id}) : create(input)).unwrap(),
    onSaved({status, stoppedFor}) {
      toast.success(t(status === 'draft' ? 'saved' : stoppedFor ? 'scheduled' : 'started'));
      navigation.goBack();
    },
  });
  const [copy, budget, startsAt] = form.watch(['copy', 'budgetVnd', 'startsAt']);

  function saveAs(status: CampaignInput['status']): Promise<void> {
    form.setValue('status', status);
    return form.submit();
  }

  return (
    <FormBody
      form={form}
      buttons={
        <>
          <Button fill variant="outline" label={t('saveDraft')} onPress={() => saveAs('draft')} />
          <Button fill label={t('start')} onPress={() => saveAs('running')} />
        </>
      }>
      <ProductField firstTitle={from?.productTitle} />
      <FormField
        multiline
        control={form.control}
        name="copy"
        label={t('copy')}
        hint={t('copyHint', {length: copy.length, limit: LONGEST_COPY})}
      />
      <Drafts />
      <FormNumberField
        control={form.control}
        name="budgetVnd"
        suffix="₫"
        label={t('budget')}
        hint={
          budget >= LEAST_BUDGET
            ? t('budgetHint', {views: groupDigits(viewsAllowedBy(budget))})
            : t('leastBudget', {amount: formatVnd(LEAST_BUDGET)})
        }
      />
      <Stack row={!narrow} align={narrow ? undefined : 'flex-start'}>
        <Stack fill={!narrow}>
          <DayField name="startsAt" label={t('startsAt')} earliest={today} />
        </Stack>
        <Stack fill={!narrow}>
          <DayField name="endsAt" label={t('endsAt')} earliest={startsAt} />
        </Stack>
      </Stack>
      <EventCard
        icon="hand-coin-outline"
        tone="success"
        title={`${t('fee')} ${formatVnd(0)}`}
        subtitle={t('feeHint')}
      />
    </FormBody>
  );
}
