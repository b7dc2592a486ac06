import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatPhone} from '../../../models/fields';
import type {Case, CaseKind} from '../../../models/operatorMoney';
import {formatMoment} from '../../../models/time';
import {
  Button,
  Card,
  Divider,
  type IconName,
  KeyValue,
  Notice,
  Row,
  Stack,
  Text,
} from '../../../src/components';
import type {Accent} from '../../../src/utils/theme';
import {goTo} from '../../frame/address';
import {MembershipHint} from '../memberships/MembershipHint';
import {useCaseWords} from './useCaseWords';

const looks: Record<CaseKind, {icon: IconName; tone: Accent}> = {
  short_payment: {icon: 'cash-minus', tone: 'gold'},
  unmatched_payment: {icon: 'help-circle-outline', tone: 'gold'},
  carrier_balance: {icon: 'truck-alert-outline', tone: 'danger'},
  silent_parcel: {icon: 'map-marker-question-outline', tone: 'primary'},
  unscanned_parcel: {icon: 'barcode-off', tone: 'primary'},
  contradicting_event: {icon: 'swap-horizontal', tone: 'primary'},
};

export function CaseCard({
  subject,
  onResolve,
}: {
  subject: Case;
  onResolve: () => void;
}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'cases'});
  const words = useCaseWords(subject);
  const {kind, buyerPhone, closedAt, remedy, orderId} = subject;
  const facts = [
    ['order', subject.orderCode],
    ['tracking', subject.trackingCode],
    ['store', subject.storeName],
    ['buyer', buyerPhone && formatPhone(buyerPhone)],
    ['memo', kind === 'unmatched_payment' ? subject.detail || t('noMemo') : null],
  ] as const;
  return (
    <Card role="article" aria-label={words.title} style={styles.card}>
      <Row
        {...looks[kind]}
        title={words.title}
        subtitle={formatMoment(subject.createdAt)}
        trailing={subject.amountVnd !== 0 && <Text variant="price">{words.amount}</Text>}
      />
      {!closedAt && <Text>{words.story}</Text>}
      <Divider />
      <Stack gap={6}>
        {facts.map(([name, value]) =>
          value ? <KeyValue key={name} label={t(`facts.${name}`)} value={value} /> : null,
        )}
      </Stack>
      {orderId && (
        <Row
          icon="text-box-search-outline"
          title={t('openOrder')}
          onPress={() => goTo('find', 'order', orderId)}
        />
      )}
      {!closedAt && kind === 'unmatched_payment' && <MembershipHint memo={subject.detail} />}
      {closedAt ? (
        <Notice
          icon="check-circle-outline"
          tone="success"
          text={`${remedy ? `${words.remedy(remedy).title}: ${subject.note}` : t('mended')}\n${formatMoment(closedAt)}`}
          style={styles.last}
        />
      ) : (
        <Button
          small
          label={t('resolve')}
          onPress={onResolve}
          style={[styles.last, styles.button]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, padding: 18},
  last: {marginTop: 'auto'},
  button: {alignSelf: 'flex-end', minWidth: 150},
});
