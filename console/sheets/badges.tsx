import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {groupDigits} from '../../models/money';
import type {SheetOutcome, SheetUpload} from '../../models/operatorSheets';
import {Badge, Stack} from '../../src/components';

const tones = {
  unmapped: 'gold',
  previewed: 'gold',
  applying: 'primary',
  applied: 'success',
} as const;

export function StatusBadge({status}: Pick<SheetUpload, 'status'>): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'sheets'});
  return <Badge label={t(`status.${status}`)} tone={tones[status]} />;
}

export function OutcomeBadges({outcomes}: {outcomes: SheetOutcome[]}): ReactElement {
  return (
    <Stack row wrap gap={6}>
      {outcomes.map(({name, title, tone, count}) => (
        <Badge sentence key={name} tone={tone} label={`${title} · ${groupDigits(count)}`} />
      ))}
    </Stack>
  );
}
