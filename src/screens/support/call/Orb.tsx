import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, View} from 'react-native';
import {Icon, type IconName, Touchable} from '../../../components';
import {useLoop} from '../../../components/motion';
import {makeStyles} from '../../../context/ThemeContext';
import {tint} from '../../../utils/theme';
import type {CallStatus} from './useVoiceCall';

const icons: Record<CallStatus, IconName> = {
  speaking: 'waveform',
  listening: 'microphone',
  thinking: 'creation',
  muted: 'microphone-off',
  resting: 'gesture-tap',
  offline: 'wifi-off',
};

interface Props {
  status: CallStatus;
  size: number;
  onTakeTurn: () => void;
}

/** Shows whose turn it is. Tapping it takes the turn. */
export function Orb({status, size, onTakeTurn}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const phase = useLoop(1800);
  const live = status === 'speaking' || status === 'listening';
  const off = status === 'muted' || status === 'offline';
  const scale = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [0.9, live ? 1 : 0.9, 0.9],
  });
  return (
    <Touchable
      aria-label={t('support.call.takeTurn')}
      disabled={status !== 'speaking' && status !== 'resting'}
      onPress={onTakeTurn}
      style={[styles.centred, {width: size, height: size}]}>
      <Animated.View style={[styles.ring, styles.outer, {transform: [{scale}]}]} />
      <View style={[styles.ring, styles.inner]} />
      <View style={[styles.centred, styles.core, off && styles.off]}>
        <Icon name={icons[status]} size={size / 4} tone={off ? 'text' : 'onFill'} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(theme => ({
  centred: {alignItems: 'center', justifyContent: 'center'},
  ring: {position: 'absolute', borderRadius: 999, backgroundColor: tint(theme, 'primary')},
  outer: {width: '100%', height: '100%'},
  inner: {width: '74%', height: '74%'},
  core: {width: '56%', height: '56%', borderRadius: 999, backgroundColor: theme.colors.primaryFill},
  off: {backgroundColor: theme.colors.card},
}));
