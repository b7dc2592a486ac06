import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatMonth, type StatementMonths} from '../../../../../models/storeStatements';
import {Button, QueryView, RadioRow, Sheet, Skeleton, Stack, Text} from '../../../../components';
import type {Query} from '../../../../components/QueryView';
import {useAttempt} from '../../../../hooks/useAttempt';
import {useOnline} from '../../../../context/ConnectivityContext';

interface Props {
  title: string;
  query: Query<StatementMonths>;
  download: (month: string) => Promise<unknown>;
  onClose: () => void;
}

/** Picks a month, for the seller and for the console. The last one to have ended comes chosen. */
export function StatementSheet({title, query, download, onClose}: Props): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'payouts.statement'});
  const attempt = useAttempt();
  const online = useOnline();
  const [picked, setPicked] = useState<string>();
  const [running, ended] = query.currentData?.months ?? [];
  const chosen = picked ?? ended ?? running;
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        chosen && (
          <Button
            fill
            icon="file-download-outline"
            label={t('download')}
            disabled={!online}
            onPress={() => attempt(() => download(chosen), t('started'))}
          />
        )
      }>
      <Text tone="muted">{t('hint')}</Text>
      <QueryView query={query} skeleton={<Skeleton height={140} radius={14} />}>
        {({months}) => (
          <Stack role="radiogroup" aria-label={title} gap={4}>
            {months.map(month => (
              <RadioRow
                key={month}
                title={t('month', {month: formatMonth(month)})}
                subtitle={month === running ? t('running') : undefined}
                checked={month === chosen}
                onPress={() => setPicked(month)}
              />
            ))}
          </Stack>
        )}
      </QueryView>
    </Sheet>
  );
}
