import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles} from '../context/ThemeContext';
import {layout, lightTheme} from '../utils/theme';
import {withCount, type Choice} from './Chip';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<Value> extends Choice<Value> {
  /** Read out, not drawn. */
  label: string;
  /** On an indigo ground, like the drawer's head. */
  onFill?: boolean;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  onFill,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, onFill && styles.trackOnFill]}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View
              style={[styles.segment, chosen && (onFill ? styles.chosenOnFill : styles.chosen)]}>
              <Text
                center
                variant="chip"
                weight={700}
                tone={chosen || onFill ? 'onFill' : 'muted'}
                style={chosen && onFill && styles.labelOnWhite}>
                {withCount(option.label, option.count)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  trackOnFill: {borderColor: colors.primaryDeep, backgroundColor: colors.primaryDeep},
  target: {flex: 1, minHeight: layout.target, padding: 3},
  segment: {flexGrow: 1, padding: 4, borderRadius: 12, justifyContent: 'center'},
  chosen: {backgroundColor: colors.primaryFill},
  chosenOnFill: {backgroundColor: colors.onFill},
  labelOnWhite: {color: lightTheme.colors.primary},
}));
