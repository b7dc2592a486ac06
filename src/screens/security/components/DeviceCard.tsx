import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Device} from '../../../../models/security';
import {formatMoment} from '../../../../models/time';
import {Badge, Button, Card, Divider, KeyValue, Row} from '../../../components';

export function DeviceCard({
  device,
  onSignOut,
}: {
  device: Device;
  onSignOut: () => void;
}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'security.devices'});
  const {current, createdAt, seenAt} = device;
  const name = device.name || t('unnamed');
  return (
    <Card>
      <Row
        icon={/Android|iOS/.test(name) ? 'cellphone' : 'monitor'}
        tone={current ? 'success' : 'primary'}
        title={name}
        trailing={current && <Badge tone="success" label={t('current')} />}
      />
      <Divider />
      <KeyValue label={t('firstSeen')} value={formatMoment(createdAt)} />
      <KeyValue label={t('lastSeen')} value={current ? t('now') : formatMoment(seenAt)} />
      {!current && (
        <Button
          small
          variant="outline"
          label={t('signOut')}
          aria-label={t('signOutOne', {name})}
          onPress={onSignOut}
        />
      )}
    </Card>
  );
}
