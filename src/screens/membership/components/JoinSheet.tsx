import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type MyMembership, termAfter} from '../../../../models/memberships';
import {formatVnd} from '../../../../models/money';
import {formatDate} from '../../../../models/time';
import {
  Button,
  Card,
  ErrorNotice,
  FormField,
  Notice,
  RadioRow,
  Row,
  Sheet,
  Text,
} from '../../../components';
import {useOnline} from '../../../context/ConnectivityContext';
import {type JoinOptions, useJoinForm} from '../useJoinForm';
import {TransferGuide} from './TransferGuide';

interface Props extends JoinOptions {
  mine: MyMembership;
  takesCode: boolean;
  onClose: () => void;
}

const stopIcons = {
  cancelled: 'information-outline',
  repriced: 'tag-outline',
  billed: 'shield-check-outline',
} as const;

export function JoinSheet({mine, takesCode, onClose, ...options}: Props): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'membership.join'});
  const online = useOnline();
  const {form, plan: chosen, stop, transfer} = useJoinForm(options);
  const {plans, billing} = options;
  const busy = form.formState.isSubmitting;

  if (transfer) {
    return (
      <Sheet visible title={t('byTransfer')} onClose={onClose}>
        <TransferGuide transfer={transfer} />
      </Sheet>
    );
  }
  return (
    <Sheet
      visible
      title={t(mine.memberUntil ? 'renewTitle' : 'title')}
      onClose={onClose}
      footer={
        <Button
          fill
          label={
            billing
              ? t(stop === 'billed' ? 'activate' : 'pay', {amount: formatVnd(chosen.priceVnd)})
              : t('showTransfer')
          }
          busy={busy}
          disabled={!online}
          onPress={form.submit}
        />
      }>
      <Card role={plans.length > 1 ? 'radiogroup' : undefined}>
        {plans.map(({id, years, priceVnd}) => {
          const {endsAt} = termAfter(mine.memberUntil, mine.today, years);
          const row = {
            icon: 'crown',
            tone: 'gold',
            title: `${t('plan', {count: years})} · ${formatVnd(priceVnd)}`,
            subtitle: t('through', {date: formatDate(endsAt)}),
          } as const;
          return plans.length > 1 ? (
            <RadioRow
              key={id}
              {...row}
              checked={id === chosen.id}
              disabled={busy}
              onPress={() => form.setValue('plan', id)}
            />
          ) : (
            <Row key={id} {...row} />
          );
        })}
      </Card>
      {takesCode && (
        <FormField
          control={form.control}
          name="referralCode"
          label={t('code')}
          icon="ticket-confirmation-outline"
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          readOnly={stop === 'billed'}
        />
      )}
      {stop && !busy && <Notice icon={stopIcons[stop]} tone="gold" text={t(stop)} />}
      <ErrorNotice {...form.failure} />
      <Text variant="caption" tone="muted">
        {t(billing ? 'once' : 'onceByTransfer')}
      </Text>
    </Sheet>
  );
}
