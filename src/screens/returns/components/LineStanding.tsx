import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {returnWindowEnd} from '../../../../models/orderFlow';
import {formatDate} from '../../../../models/time';
import {Badge, Stack} from '../../../components';
import type {BoughtLine} from '../returnWindow';
import {timeLeft} from '../timeLeft';

interface Props {
  line: BoughtLine;
  deliveredAt: string | null;
  now: Date;
}

/** How much of a line has come back or is being returned, and the time left for the rest. */
export function LineStanding({line, deliveredAt, now}: Props): ReactElement | null {
  const {t} = useTranslation();
  if (!deliveredAt) {
    return null;
  }
  const end = returnWindowEnd(deliveredAt, line.returnDays);
  const underWay = line.claimedQty - line.returnedQty - line.refusedQty;
  const window =
    now > end ? t('returns.line.ended', {date: formatDate(end)}) : timeLeft(t, end, now);
  return (
    <Stack row wrap gap={4}>
      {line.returnedQty > 0 && (
        <Badge
          sentence
          tone="success"
          label={t('returns.line.returned', {qty: line.returnedQty})}
        />
      )}
      {underWay > 0 && (
        <Badge sentence tone="gold" label={t('returns.line.underWay', {qty: underWay})} />
      )}
      {line.refusedQty > 0 && (
        <Badge sentence tone="danger" label={t('returns.line.refused', {qty: line.refusedQty})} />
      )}
      {line.claimedQty < line.qty && (
        <Badge sentence tone="text" icon="backup-restore" label={window} />
      )}
    </Stack>
  );
}
