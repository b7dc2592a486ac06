import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatPhone} from '../../../models/fields';
import {formatVnd} from '../../../models/money';
import type {SoldMembership} from '../../../models/operatorMemberships';
import {formatDate, formatMoment} from '../../../models/time';
import {Button, Card, Divider, KeyValue, Row, Stack, Text} from '../../../src/components';

export function SoldCard({
  sold,
  onRefund,
}: {
  sold: SoldMembership;
  onRefund: () => void;
}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'memberships'});
  const {refundedAt, referrerPhone, commissionVnd} = sold;
  const phone = formatPhone(sold.userPhone);
  return (
    <Card role="article" aria-label={phone} style={styles.card}>
      <Row
        icon="crown"
        tone={refundedAt ? 'muted' : 'gold'}
        title={[phone, sold.userName].filter(Boolean).join(' · ')}
        subtitle={formatMoment(sold.createdAt)}
        trailing={
          <Text variant="price" struck={!!refundedAt}>
            {formatVnd(sold.priceVnd)}
          </Text>
        }
      />
      <Divider />
      <Stack gap={6}>
        {refundedAt ? (
          <KeyValue label={t('refundedAt')} value={formatMoment(refundedAt)} tone="danger" />
        ) : (
          <KeyValue
            label={t('plan', {count: sold.years})}
            value={`${formatDate(sold.startsAt)} – ${formatDate(sold.endsAt)}`}
          />
        )}
        <KeyValue label={t(`channels.${sold.channel}`)} value={sold.reference} />
        {referrerPhone && (
          <KeyValue
            label={t('referrer')}
            value={`${formatPhone(referrerPhone)} · ${formatVnd(commissionVnd ?? 0)}`}
          />
        )}
      </Stack>
      {!refundedAt && (
        <Button
          small
          variant="dangerOutline"
          label={t('refund.action')}
          onPress={onRefund}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, padding: 18},
  button: {marginTop: 'auto', alignSelf: 'flex-end', minWidth: 130},
});
