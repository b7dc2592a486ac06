import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LiveStudio, LiveSummary} from '../../../../../models/lives';
import {formatVnd, groupDigits} from '../../../../../models/money';
import {formatTime, MINUTE} from '../../../../../models/time';
import {Button, Card, Notice, Row, ScrollBody, Stack, StatCard, Text} from '../../../../components';
import {useOpenTab} from '../../../../hooks/useOpenTab';
import {LiveCard} from '../../../live/components/LiveCard';

interface OrdersProps {
  summary: LiveSummary;
  onOpen?: (id: string) => void;
}

export function LatestOrders({summary: {latestOrders}, onOpen}: OrdersProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card label={t('goLive.results.latest')}>
      {latestOrders.length === 0 && <Text tone="muted">{t('goLive.results.noOrders')}</Text>}
      {latestOrders.map(({id, code, buyerName, subtotal, createdAt}) => (
        <Row
          key={id}
          title={buyerName || t('live.nameless')}
          subtitle={`${code} · ${formatTime(createdAt)}`}
          trailing={<Text variant="price">{formatVnd(subtotal)}</Text>}
          onPress={onOpen && (() => onOpen(id))}
        />
      ))}
    </Card>
  );
}

export function Results({
  live,
  onRefresh,
}: {
  live: LiveStudio;
  onRefresh: () => unknown;
}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'goLive.results'});
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const {summary, startedAt, endedAt, endedBy} = live;
  const length = startedAt && endedAt ? Date.parse(endedAt) - Date.parse(startedAt) : 0;
  return (
    <ScrollBody onRefresh={onRefresh}>
      <LiveCard live={live} />
      {endedBy && endedBy !== 'seller' && (
        <Notice icon="alert-circle-outline" tone="gold" text={t(`endedBy.${endedBy}`)} />
      )}
      <Stack row>
        <StatCard
          icon="cash-multiple"
          tone="success"
          label={t('revenue')}
          value={formatVnd(summary.revenueVnd)}
          footer={{label: t('orders'), value: groupDigits(summary.orders)}}
        />
        <StatCard
          icon="eye-outline"
          label={t('viewers')}
          value={groupDigits(summary.viewers)}
          footer={{label: t('peak'), value: groupDigits(summary.peakViewers)}}
        />
      </Stack>
      <Stack row>
        <StatCard
          icon="comment-outline"
          label={t('comments')}
          value={groupDigits(summary.comments)}
        />
        <StatCard
          icon="timer-outline"
          tone="gold"
          label={t('length')}
          value={t('minutes', {minutes: Math.ceil(length / MINUTE)})}
        />
      </Stack>
      <LatestOrders summary={summary} onOpen={id => navigation.navigate('SellerOrder', {id})} />
      {summary.orders > 0 && <Button label={t('handle')} onPress={() => openTab('SellerOrders')} />}
    </ScrollBody>
  );
}
