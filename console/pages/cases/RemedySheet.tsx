import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {type Case, remediesOfCase, resolveCaseRoute} from '../../../models/operatorMoney';
import {reporting} from '../../../models/problems';
import {
  Card,
  ConfirmSheet,
  ErrorNotice,
  FieldFrame,
  FormField,
  RadioRow,
} from '../../../src/components';
import {useToast} from '../../../src/context/ToastContext';
import {useApiForm} from '../../../src/hooks/useApiForm';
import {useResolveCaseMutation} from './casesApi';
import {useCaseWords} from './useCaseWords';

const schema = resolveCaseRoute.body.refine(
  ({remedy, orderCode}) => remedy !== 'match' || orderCode !== '',
  {
    ...reporting('required'),
    path: ['orderCode'],
  },
);

interface Props {
  /** As the operator saw it on choosing to resolve it. */
  subject: Case;
  visible: boolean;
  onClose: () => void;
}

export function RemedySheet({subject, ...sheet}: Props): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'cases'});
  const toast = useToast();
  const words = useCaseWords(subject);
  const [resolve] = useResolveCaseMutation();
  const {id, amountVnd, orderCode} = subject;
  const remedies = remediesOfCase[subject.kind];
  const form = useApiForm({
    schema,
    defaultValues: {
      remedy: remedies.length === 1 ? remedies[0] : undefined,
      note: '',
      orderCode: '',
      amountVnd,
    },
    save: resolution => resolve({id, ...resolution}).unwrap(),
    onSaved() {
      sheet.onClose();
      toast.success(t('resolved'));
    },
  });
  const {field, fieldState} = useController({control: form.control, name: 'remedy'});
  return (
    <ConfirmSheet
      {...sheet}
      title={orderCode ? `${words.title} · ${orderCode}` : words.title}
      message={words.story}
      confirmLabel={t('close')}
      onConfirm={form.submit}>
      <FieldFrame label={t('remedy')} error={fieldState.error && t('chooseRemedy')}>
        <Card role="radiogroup" aria-label={t('remedy')}>
          {remedies.map(remedy => (
            <RadioRow
              key={remedy}
              {...words.remedy(remedy)}
              checked={remedy === field.value}
              onPress={() => field.onChange(remedy)}
            />
          ))}
        </Card>
      </FieldFrame>
      {field.value === 'match' && (
        <FormField autoFocus control={form.control} name="orderCode" label={t('orderCode')} />
      )}
      <FormField control={form.control} name="note" label={t('note')} hint={t('noteHint')} />
      <ErrorNotice {...form.failure} />
    </ConfirmSheet>
  );
}
