import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {maskedAccount} from '../../../models/bankAccounts';
import {formatPhone} from '../../../models/fields';
import {formatVnd} from '../../../models/money';
import type {OperatorTransfer} from '../../../models/operatorMoney';
import {formatMoment} from '../../../models/time';
import {Checkbox, Stack, Text} from '../../../src/components';
import type {Selection} from '../../../src/hooks/useSelection';

interface Props {
  transfer: OperatorTransfer;
  selection?: Selection<OperatorTransfer>;
}

export function TransferRow({transfer, selection}: Props): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'transfers'});
  const {account, status, waitingFor, note, reason, memo} = transfer;
  const phone = formatPhone(transfer.userPhone);
  const payee = transfer.storeName ?? phone;
  return (
    <Stack row align="flex-start">
      {selection && <Checkbox label={t('choose', {memo, payee})} {...selection.tickOf(transfer)} />}
      <Stack fill gap={6}>
        <Stack row wrap align="flex-start" gap={8}>
          <Stack gap={2} style={styles.column}>
            <Text selectable variant="strong">
              {payee}
            </Text>
            <Text selectable variant="caption" tone="muted">
              {transfer.storeName
                ? phone
                : [transfer.orderCode, t(`reasons.${reason}`)].filter(Boolean).join(' · ')}
            </Text>
          </Stack>
          <Stack gap={2} style={styles.column}>
            {account && (
              // Only a batch shows the whole number, so that nobody pays by hand from another list.
              <Text selectable variant="strong">
                {status === 'sending'
                  ? `${account.bankName} ${account.number}`
                  : maskedAccount(account)}
              </Text>
            )}
            <Text selectable variant="caption" tone="muted">
              {[account?.holder, memo].filter(Boolean).join(' · ')}
            </Text>
          </Stack>
          <Stack gap={2} align="flex-end" style={styles.amount}>
            <Text selectable variant="price">
              {formatVnd(transfer.amountVnd)}
            </Text>
            <Text variant="caption" tone="muted">
              {formatMoment(transfer.paidAt ?? transfer.createdAt)}
            </Text>
          </Stack>
        </Stack>
        {waitingFor && (
          <Text variant="caption" weight={600} tone="gold">
            {t(`waitingFor.${waitingFor}`)}
          </Text>
        )}
        {note !== '' && (
          <Text
            selectable
            variant="caption"
            weight={600}
            tone={status === 'paid' ? 'success' : 'danger'}>
            {t(status === 'paid' ? 'reference' : 'lastFailure', {note})}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: {flexGrow: 1, flexShrink: 1, flexBasis: 220},
  amount: {minWidth: 150, marginLeft: 'auto'},
});
