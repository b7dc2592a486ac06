import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TransferOrder} from '../../../../models/memberships';
import {formatVnd} from '../../../../models/money';
import {Card, IconButton, Label, Stack, Text} from '../../../components';
import {useCopy} from '../../../hooks/useCopy';
import {QrCode} from './QrCode';

export function TransferGuide({transfer}: {transfer: TransferOrder}): ReactElement {
  const {t} = useTranslation();
  const copy = useCopy();
  const {account, amountVnd, memo, qr} = transfer;
  const facts = [
    {label: `${account.bankName} · ${account.holder}`, text: account.number},
    {label: t('membership.transfer.amount'), text: String(amountVnd), shown: formatVnd(amountVnd)},
    {label: t('membership.transfer.memo'), text: memo},
  ];
  return (
    <>
      <Text tone="muted">{t('membership.transfer.how')}</Text>
      <QrCode image={qr} label={t('membership.transfer.qr')} fileName={memo} />
      <Card>
        {facts.map(({label, text, shown = text}) => (
          <Stack row key={label} gap={0}>
            <Stack fill gap={2}>
              <Label>{label}</Label>
              <Text selectable variant="price">
                {shown}
              </Text>
            </Stack>
            <IconButton
              icon="content-copy"
              size={20}
              tone="primary"
              label={t('pay.copy', {label, text})}
              onPress={() => copy(text)}
            />
          </Stack>
        ))}
      </Card>
    </>
  );
}
