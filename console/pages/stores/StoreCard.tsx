import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatPhone} from '../../../models/fields';
import type {ReviewedStore} from '../../../models/operator';
import {formatPlace} from '../../../models/places';
import {isPersonalNumber} from '../../../models/stores';
import {formatDate, formatMoment} from '../../../models/time';
import {
  Avatar,
  Badge,
  Button,
  Card,
  Divider,
  KeyValue,
  Label,
  Notice,
  Stack,
  Text,
  type BadgeTone,
} from '../../../src/components';
import {decisionsFor, letsSell, standingOf, type Decision, type Standing} from './decisions';
import {StoreStatements} from './StoreStatements';

const tones: Record<Standing, BadgeTone> = {
  pending: 'gold',
  approved: 'success',
  suspended: 'danger',
  turnedDown: 'danger',
};

interface Props {
  store: ReviewedStore;
  onDecide: (decision: Decision) => void;
}

export function StoreCard({store, onDecide}: Props): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'stores'});
  const standing = standingOf(store);
  const {pickup} = store;
  return (
    <Card role="article" aria-label={store.name} style={styles.card}>
      <Stack row>
        <Avatar name={store.name} uri={store.logoUrl} size={56} />
        <Stack fill gap={2}>
          <Stack row wrap gap={6} justify="space-between">
            <Text selectable role="heading" variant="heading" style={styles.name}>
              {store.name}
            </Text>
            <Badge label={t(`standing.${standing}`)} tone={tones[standing]} />
          </Stack>
          <Text variant="caption" tone="muted">
            {t('openedAt', {moment: formatMoment(store.createdAt)})}
          </Text>
        </Stack>
      </Stack>
      <Divider />
      <KeyValue
        label={t(isPersonalNumber(store.regNumber) ? 'personalNumber' : 'taxCode')}
        value={store.regNumber}
      />
      <KeyValue label={t('ownerPhone')} value={formatPhone(store.ownerPhone)} />
      {store.verifiedAt && (
        <KeyValue label={t('verifiedAt')} value={formatDate(store.verifiedAt)} />
      )}
      <Paragraph
        label={t('pickup')}
        text={`${pickup.recipient} · ${formatPhone(pickup.phone)}\n${formatPlace(pickup)}`}
      />
      {store.about !== '' && <Paragraph label={t('about')} text={store.about} />}
      {store.sameRegNumber > 0 && (
        <Notice
          icon="alert-outline"
          tone="gold"
          text={t('sameNumber', {count: store.sameRegNumber})}
        />
      )}
      {store.statusReason ? (
        <Notice
          icon="message-alert-outline"
          tone="muted"
          text={t('because', {reason: store.statusReason})}
        />
      ) : null}
      <Stack row wrap justify="flex-end" style={styles.actions}>
        {store.verifiedAt && <StoreStatements id={store.id} name={store.name} />}
        {decisionsFor[standing].map(decision => (
          <Button
            key={decision}
            small
            fill
            variant={letsSell(decision) ? 'main' : 'dangerOutline'}
            label={t(`${decision}.action`)}
            onPress={() => onDecide(decision)}
            style={styles.action}
          />
        ))}
      </Stack>
    </Card>
  );
}

function Paragraph({label, text}: {label: string; text: string}): ReactElement {
  return (
    <Stack gap={4}>
      <Label>{label}</Label>
      <Text selectable>{text}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, padding: 18},
  name: {flexShrink: 1},
  actions: {marginTop: 'auto', paddingTop: 6},
  action: {minWidth: 110, maxWidth: 170},
});
