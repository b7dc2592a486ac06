import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatVnd, groupDigits} from '../../models/money';
import type {SheetDetail, SheetFinding, SheetOutcome} from '../../models/operatorSheets';
import {LARGEST_PAGE} from '../../models/paging';
import {formatDate, formatMoment} from '../../models/time';
import {
  Badge,
  Card,
  ChipTabs,
  EmptyState,
  ListTop,
  PagedList,
  Stack,
  Text,
} from '../../src/components';
import {useSheetRowsInfiniteQuery} from './sheetsApi';
import {Summary} from './Summary';

export function Findings({
  sheet,
  onRemap,
}: {
  sheet: SheetDetail;
  onRemap: () => void;
}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'sheets'});
  const [chosen, setChosen] = useState<string>();
  const {id, outcomes} = sheet;
  const shown = outcomes.find(({name}) => name === chosen) ?? outcomes[0];
  return (
    <PagedList
      query={useSheetRowsInfiniteQuery({id, outcome: shown?.name, limit: LARGEST_PAGE})}
      header={
        <>
          <ListTop>
            <Summary sheet={sheet} onRemap={onRemap} />
          </ListTop>
          <ChipTabs
            options={outcomes.map(({name, title, count}) => ({value: name, label: title, count}))}
            value={shown?.name}
            onChange={setChosen}
          />
        </>
      }
      empty={<EmptyState icon="table-off" title={t('noRows')} message={t('noRowsHint')} />}
      renderItem={finding => <FindingRow finding={finding} tone={shown?.tone ?? 'text'} />}
    />
  );
}

interface RowProps {
  finding: SheetFinding;
  tone: SheetOutcome['tone'];
}

function FindingRow({finding, tone}: RowProps): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'sheets'});
  const {row, subject, at, hasTime, amountVnd, detail, note} = finding;
  return (
    <Card role="article">
      <Stack row wrap align="flex-start">
        <Stack style={styles.row}>
          <Badge sentence tone={tone} label={t('row', {row: groupDigits(row)})} />
        </Stack>
        <Stack gap={2} style={styles.words}>
          {subject !== '' && (
            <Text selectable variant="strong">
              {subject}
            </Text>
          )}
          {detail !== '' && (
            <Text selectable variant="caption" tone="muted">
              {detail}
            </Text>
          )}
          {note !== '' && (
            <Text variant="caption" weight={600} tone={tone}>
              {note}
            </Text>
          )}
        </Stack>
        <Stack gap={2} align="flex-end" style={styles.amount}>
          {amountVnd !== null && <Text variant="price">{formatVnd(amountVnd)}</Text>}
          {at && (
            <Text variant="caption" tone="muted">
              {hasTime ? formatMoment(at) : formatDate(at)}
            </Text>
          )}
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {width: 104},
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 260},
  amount: {minWidth: 150, marginLeft: 'auto'},
});
