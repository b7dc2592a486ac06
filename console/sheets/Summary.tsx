import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatVnd, groupDigits} from '../../models/money';
import type {SheetDetail} from '../../models/operatorSheets';
import {formatDate} from '../../models/time';
import {
  Button,
  Card,
  ConfirmSheet,
  Divider,
  ErrorNotice,
  Notice,
  Stack,
  Text,
} from '../../src/components';
import {Column} from '../frame/parts';
import {OutcomeBadges} from './badges';
import {useApplySheetMutation} from './sheetsApi';

/** What a sheet comes to, and the way to apply it. */
export function Summary({sheet, onRemap}: {sheet: SheetDetail; onRemap: () => void}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'sheets'});
  const [apply, {error}] = useApplySheetMutation();
  const [asking, setAsking] = useState(false);
  const {id, status, outcomes, firstAt, lastAt, toApply} = sheet;
  const problems = outcomes.find(({name}) => name === 'problem')?.count ?? 0;
  const days = new Set([firstAt, lastAt].flatMap(at => (at ? formatDate(at) : [])));
  const warning = sheet.warning && <Notice tone="gold" icon="alert-outline" text={sheet.warning} />;

  return (
    <Stack>
      {outcomes.length > 0 && (
        <Card
          label={[t(status === 'applied' ? 'result' : 'preview'), [...days].join(' – ')]
            .filter(Boolean)
            .join(' · ')}>
          {outcomes.map(({name, title, tone, count, totalVnd}, at) => (
            <Stack key={name} gap={10}>
              {at > 0 && <Divider />}
              <Stack row wrap>
                <Stack fill>
                  <Text weight={600} tone={tone}>
                    {title}
                  </Text>
                </Stack>
                <Text tone="muted">{t('rows', {count, rows: groupDigits(count)})}</Text>
                {totalVnd !== null && <Text variant="strong">{formatVnd(totalVnd)}</Text>}
              </Stack>
            </Stack>
          ))}
        </Card>
      )}
      {status === 'applying' && (
        <Notice icon="progress-clock" text={t('applying', {rows: groupDigits(toApply)})} />
      )}
      {status === 'previewed' && warning}
      {status === 'previewed' && (
        <Stack row wrap justify="flex-end">
          <Column>
            <Text variant="caption" tone="muted">
              {t('nothingChanged')}
            </Text>
          </Column>
          <Button variant="outline" icon="table-column" label={t('remap')} onPress={onRemap} />
          <Button icon="check" label={t('apply')} onPress={() => setAsking(true)} />
        </Stack>
      )}
      <ConfirmSheet
        visible={asking && status === 'previewed'}
        title={t('question', {count: toApply, rows: groupDigits(toApply)})}
        message={t('consequences')}
        confirmLabel={t('apply')}
        onConfirm={() => apply({id})}
        onClose={() => setAsking(false)}>
        <OutcomeBadges outcomes={outcomes} />
        {warning}
        {problems > 0 && <Notice tone="gold" icon="alert-outline" text={t('problemsLeftOut')} />}
        <ErrorNotice error={error} />
      </ConfirmSheet>
    </Stack>
  );
}
