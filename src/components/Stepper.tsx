import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, useWindowDimensions, View} from 'react-native';
import {makeStyles} from '../context/ThemeContext';
import {fonts, layout} from '../utils/theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const DIGIT_WIDTH = 14;

interface Props {
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
  /** What the number is, when it isn't a quantity. Read out, not drawn. */
  label?: string;
  /** A number above `max` was typed, and `max` took its place. */
  onTooHigh?: () => void;
}

export function Stepper({value, onChange, min = 1, max, label, onTooHigh}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const [typed, setTyped] = useState<string>();
  // What was typed gives way when the value moves on without it, as when it is refused.
  const stands = typed === '' || (typed && Math.max(min, Number(typed)) === value);
  const shown = stands ? typed : String(value);

  function change(wanted: number): void {
    const allowed = Math.max(min, Math.min(max, wanted));
    if (allowed !== value) {
      onChange(allowed);
    }
  }

  // Each digit counts at once: tapping "Buy" doesn't take the focus away first.
  function type(text: string): void {
    const digits = text.replace(/\D/g, '');
    setTyped(Number(digits) > max ? String(max) : digits);
    if (Number(digits) > max) {
      onTooHigh?.();
    }
    if (digits !== '') {
      change(Number(digits));
    }
  }

  function step(by: 1 | -1): ReactElement {
    const atLimit = by > 0 ? value >= max : value <= min;
    return (
      <Touchable
        aria-label={t(by > 0 ? 'common.increase' : 'common.decrease')}
        disabled={atLimit}
        onPress={() => {
          setTyped(undefined);
          change(value + by);
        }}
        style={styles.target}>
        <View style={[styles.key, atLimit && styles.atLimit]}>
          <Icon name={by > 0 ? 'plus' : 'minus'} size={18} />
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.stepper}>
      {step(-1)}
      <TextInput
        aria-label={label ?? t('common.quantity')}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        value={shown}
        onChangeText={type}
        onBlur={() => setTyped(undefined)}
        style={[styles.number, {width: shown.length * DIGIT_WIDTH * fontScale}]}
      />
      {step(1)}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  stepper: {flexDirection: 'row', borderRadius: 14, backgroundColor: colors.raised},
  target: {width: layout.target, height: layout.target, padding: 4},
  key: {
    flex: 1,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  atLimit: {opacity: 0.4},
  number: {
    minWidth: layout.target,
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts[900],
    fontSize: 18,
    color: colors.text,
  },
}));
