import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {receiveReturnRoute} from '../../../../../models/sellerReturns';
import {Card, ConfirmSheet, ErrorNotice, FieldFrame, RadioRow} from '../../../../components';
import {useApiForm} from '../../../../hooks/useApiForm';
import {
  useReceiveReturnMutation,
  useRestockReturnMutation,
} from '../../../../services/sellerReturnsApi';
import type {ActionProps} from '../../../returns/components/ReturnActions';

const answers = [
  {name: 'yes', restock: true, icon: 'archive-arrow-down-outline', tone: 'success'},
  {name: 'no', restock: false, icon: 'archive-off-outline', tone: 'danger'},
] as const;

export function ReceiveSheet({id, sheet, follow}: ActionProps): ReactElement {
  const [receive] = useReceiveReturnMutation();
  return <StockQuestion sheet={sheet} send={restock => follow(receive({id, restock}))} />;
}

export function RestockSheet({id, sheet, follow}: ActionProps): ReactElement {
  const [answer] = useRestockReturnMutation();
  return <StockQuestion sheet={sheet} send={restock => follow(answer({id, restock}))} />;
}

interface QuestionProps extends Pick<ActionProps, 'sheet'> {
  send: (restock: boolean) => Promise<void>;
}

/** Neither answer is chosen beforehand: a broken item must not go on sale by a slip. */
function StockQuestion({sheet, send}: QuestionProps): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'sellerReturns.restock'});
  const form = useApiForm({
    schema: receiveReturnRoute.body,
    defaultValues: {},
    save: ({restock}) => send(restock),
  });
  const {field, fieldState} = useController({control: form.control, name: 'restock'});
  return (
    <ConfirmSheet {...sheet} onConfirm={form.submit}>
      <FieldFrame label={t('question')} error={fieldState.error && t('unanswered')}>
        <Card role="radiogroup" aria-label={t('question')}>
          {answers.map(({name, restock, ...look}) => (
            <RadioRow
              key={name}
              {...look}
              title={t(name)}
              subtitle={t(`${name}Hint`)}
              checked={field.value === restock}
              onPress={() => field.onChange(restock)}
            />
          ))}
        </Card>
      </FieldFrame>
      <ErrorNotice error={form.failure.error} />
    </ConfirmSheet>
  );
}
