import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatMoment, formatTime, vietnamDay} from '../../models/time';
import {useOnline} from '../context/ConnectivityContext';
import {makeStyles} from '../context/ThemeContext';
import {layout} from '../utils/theme';
import {Icon} from './Icon';
import {Text} from './Text';

function savedTime(savedAt: number): string {
  const saved = new Date(savedAt);
  return vietnamDay(saved) === vietnamDay(new Date()) ? formatTime(saved) : formatMoment(saved);
}

export function OfflineBanner({savedAt}: {savedAt?: number}): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  if (useOnline()) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="wifi-off" size={16} tone="onFill" />
      <Text variant="caption" weight={700} tone="onFill">
        {t('common.offline')}
      </Text>
      {savedAt !== undefined && (
        <Text variant="caption" tone="onFill">
          {t('common.savedAt', {time: savedTime(savedAt)})}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors, dark}) => ({
  banner: {
    paddingHorizontal: layout.gutter,
    paddingVertical: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    backgroundColor: dark ? colors.raised : colors.text,
  },
}));
