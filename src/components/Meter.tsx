import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles, useTheme} from '../context/ThemeContext';
import type {Tone} from '../utils/theme';

/** Draws a `share`, from 0 to 1, that the text beside it states. */
export function Meter({share, tone}: {share: number; tone: Tone}): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[tone];
  const percent = 100 * Math.max(0, Math.min(1, share));
  return (
    <View style={styles.track}>
      <View style={[styles.filled, {backgroundColor, width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  track: {borderRadius: 3, backgroundColor: colors.skeleton},
  filled: {height: 6, borderRadius: 3},
}));
