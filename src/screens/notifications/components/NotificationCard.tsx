import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Notification} from '../../../../models/notifications';
import {Card, IconTile, Stack, Text, useStrip} from '../../../components';
import {makeStyles} from '../../../context/ThemeContext';
import {ageOf} from '../../seller/orders/ageOf';
import {lookOf} from '../lookOf';

interface Props {
  notification: Notification;
  onPress: () => void;
}

export function NotificationCard({notification, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {kind, title, body, read, createdAt} = notification;
  const {icon, tone} = lookOf(kind);
  return (
    <Card style={useStrip(tone)} onPress={onPress}>
      <Stack row align="flex-start">
        <IconTile name={icon} tone={tone} />
        <Stack fill gap={2}>
          <Text variant="strong" weight={read ? 400 : 700}>
            {title}
          </Text>
          <Text variant="chip" weight={400} tone={read ? 'muted' : 'text'}>
            {body}
          </Text>
          <Text variant="caption" tone={read ? 'muted' : 'primary'}>
            {ageOf(createdAt, t)}
          </Text>
        </Stack>
        {!read && <View role="img" aria-label={t('notifications.unread')} style={styles.dot} />}
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  dot: {width: 10, height: 10, marginTop: 5, borderRadius: 5, backgroundColor: colors.dangerFill},
}));
