import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {groupDigits} from '../../../../models/money';
import type {Origin} from '../../../../models/origin';
import {formatDate} from '../../../../models/time';
import {smallPicture} from '../../../../models/uploads';
import {
  Avatar,
  Card,
  Divider,
  EventCard,
  Icon,
  KeyValue,
  Notice,
  Picture,
  Row,
} from '../../../components';
import {Verdict} from './Verdict';

export function Proof({origin}: {origin: Origin}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {history, factory} = origin;
  const {id, name, logoUrl, suspended} = factory;
  return (
    <>
      <Verdict {...origin.standing} code={origin.code} />
      {origin.yours && (
        <Notice icon="account-check-outline" tone="success" text={t('origin.yours')} />
      )}
      <EventCard icon="history" tone={history.tone} title={history.title} subtitle={history.hint} />
      <Card>
        <Row
          leading={<Avatar name={name} uri={logoUrl} size={48} />}
          title={name}
          subtitle={t(suspended ? 'origin.suspended' : 'origin.verified')}
          trailing={
            suspended ? (
              <Icon name="store-off-outline" tone="danger" />
            ) : (
              <Icon name="check-decagram" tone="success" />
            )
          }
          onPress={suspended ? undefined : () => navigation.navigate('Factory', {id})}
        />
        <Divider />
        <KeyValue label={t('origin.regNumber')} value={factory.regNumber} />
        <KeyValue label={t('origin.province')} value={factory.province} />
        <KeyValue label={t('origin.verifiedAt')} value={formatDate(factory.verifiedAt)} />
      </Card>
      <Card label={t('origin.goods')}>
        {origin.goods.map(({title, label, qty, image}, at) => (
          <Row
            key={at}
            leading={<Picture uri={image && smallPicture(image)} size={48} />}
            title={title}
            subtitle={`${label} × ${groupDigits(qty)}`.trim()}
          />
        ))}
        <Divider />
        <KeyValue label={t('origin.packedAt')} value={formatDate(origin.packedAt)} />
      </Card>
    </>
  );
}
