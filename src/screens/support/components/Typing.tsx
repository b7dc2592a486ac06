import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, View} from 'react-native';
import {useLoop} from '../../../components/motion';
import {makeStyles} from '../../../context/ThemeContext';
import {Bubble} from './Bubble';

const PEAKS = [0.25, 0.5, 0.75];

export function Typing(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const phase = useLoop(1100);
  return (
    <Bubble author="assistant">
      <View accessible role="progressbar" aria-label={t('support.typing')} style={styles.dots}>
        {PEAKS.map(peak => {
          const opacity = phase.interpolate({
            inputRange: [peak - 0.25, peak, peak + 0.25],
            outputRange: [0.35, 1, 0.35],
            extrapolate: 'clamp',
          });
          return <Animated.View key={peak} style={[styles.dot, {opacity}]} />;
        })}
      </View>
    </Bubble>
  );
}

const useStyles = makeStyles(({colors}) => ({
  dots: {flexDirection: 'row', gap: 5, padding: 4},
  dot: {width: 8, height: 8, borderRadius: 4, backgroundColor: colors.primary},
}));
