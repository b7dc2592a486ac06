import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatVnd} from '../../../../models/money';
import type {ReturnActor} from '../../../../models/returnFlow';
import type {ReturnRequest} from '../../../../models/returns';
import {formatMoment} from '../../../../models/time';
import {Card, Divider, Stack, Text} from '../../../components';
import {OrderLines} from '../../orders/components/OrderLines';
import {reasonText, StageBadge, turnOf} from './ReturnStatus';

const LINES_SHOWN = 2;

interface Props {
  request: ReturnRequest;
  reader: ReturnActor;
  onPress: () => void;
}

export function ReturnCard({request, reader, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const turn = turnOf(t, request, reader);
  const hidden = request.items.length - LINES_SHOWN;
  const refused = request.status === 'rejected';
  return (
    <Card onPress={onPress}>
      <Stack gap={2}>
        <Stack row wrap gap={4} justify="space-between">
          <Text variant="strong">{reasonText(t, request)}</Text>
          <StageBadge stage={request.stage} />
        </Stack>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {request.orderCode} ·{' '}
          {reader === 'seller' ? formatMoment(request.createdAt) : request.storeName}
        </Text>
      </Stack>
      <OrderLines items={request.items.slice(0, LINES_SHOWN)} />
      {hidden > 0 && (
        <Text variant="caption" tone="muted">
          {t('orders.moreLines', {count: hidden})}
        </Text>
      )}
      <Divider />
      <Stack row gap={8}>
        <Stack fill gap={0}>
          <Text variant="chip" tone={turn?.isMine ? 'gold' : 'text'}>
            {turn?.who ?? t('returns.refund.title')}
          </Text>
          {turn && (
            <Text variant="caption" tone={request.overdue ? 'danger' : 'muted'}>
              {turn.by}
            </Text>
          )}
        </Stack>
        <Text variant="price" tone={refused ? 'muted' : 'primary'} struck={refused}>
          {formatVnd(request.refundVnd)}
        </Text>
      </Stack>
    </Card>
  );
}
