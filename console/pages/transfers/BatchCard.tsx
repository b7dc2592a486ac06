import {Fragment, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MOST_TRANSFERS_AT_ONCE, type OperatorTransfer} from '../../../models/operatorMoney';
import {Button, Card, Checkbox, ConfirmSheet, Divider, Stack, Text} from '../../../src/components';
import {useSelection} from '../../../src/hooks/useSelection';
import type {Recording} from './OutcomeSheet';
import {totalsOf} from './totals';
import {TransferRow} from './TransferRow';
import {batchName, useWorkbook} from './useWorkbook';

interface Props {
  id: string;
  transfers: OperatorTransfer[];
  onRecord: (recording: Recording) => void;
}

export function BatchCard({id, transfers, onRecord}: Props): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'transfers'});
  const download = useWorkbook();
  const selection = useSelection(transfers, MOST_TRANSFERS_AT_ONCE);
  const [downloading, setDownloading] = useState(false);
  const name = batchName(id);
  return (
    <Card role="article" aria-label={t('batch', {name})}>
      <Stack row wrap justify="space-between">
        <Checkbox label={t('chooseBatch', {name})} {...selection.tickAll}>
          <Stack gap={0}>
            <Text variant="heading">{t('batch', {name})}</Text>
            <Text variant="caption" tone="muted">
              {t('batchTotal', totalsOf(transfers))}
            </Text>
          </Stack>
        </Checkbox>
        <Stack row wrap style={styles.actions}>
          <Button
            small
            variant="link"
            icon="file-download-outline"
            label={t('again.action')}
            onPress={() => setDownloading(true)}
          />
          {(['failed', 'paid'] as const).map(outcome => (
            <Button
              key={outcome}
              small
              variant={outcome === 'paid' ? 'main' : 'dangerOutline'}
              label={t(`${outcome}.action`)}
              disabled={selection.chosen.length === 0}
              onPress={() => onRecord({outcome, transfers: selection.chosen})}
            />
          ))}
        </Stack>
      </Stack>
      {transfers.map(transfer => (
        <Fragment key={transfer.id}>
          <Divider />
          <TransferRow transfer={transfer} selection={selection} />
        </Fragment>
      ))}
      <ConfirmSheet
        danger
        visible={downloading}
        title={t('again.question', {name})}
        message={t('again.consequences')}
        confirmLabel={t('again.action')}
        onConfirm={() => download(id).then(() => setDownloading(false))}
        onClose={() => setDownloading(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({actions: {flexShrink: 1}});
