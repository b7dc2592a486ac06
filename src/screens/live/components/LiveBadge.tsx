import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {LiveSession} from '../../../../models/lives';
import {Badge, Text} from '../../../components';
import {makeStyles} from '../../../context/ThemeContext';

export function LiveBadge({live: {status, viewers}}: {live: LiveSession}): ReactElement {
  const {t, i18n} = useTranslation();
  const styles = useStyles();
  if (status !== 'live') {
    return <Badge tone={status === 'ended' ? 'text' : 'gold'} label={t(`live.status.${status}`)} />;
  }
  const watching =
    viewers < 1000 ? viewers : `${(Math.floor(viewers / 100) / 10).toLocaleString(i18n.language)}K`;
  return (
    <View accessible role="img" aria-label={t('live.watching', {viewers})} style={styles.hug}>
      <Text variant="tab" weight={800} tone="onFill" style={styles.badge}>
        {viewers > 0 ? `LIVE · ${watching}` : 'LIVE'}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  hug: {flexDirection: 'row'},
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.dangerFill,
  },
}));
