import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../utils/theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  /** Read out, not drawn. */
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  /** Drawn beside the box, as part of its target. */
  children?: ReactNode;
}

export function Checkbox({label, checked, onChange, disabled, children}: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.target}>
      <View style={disabled && styles.disabled}>
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          tone={checked ? 'primary' : 'muted'}
        />
      </View>
      {children}
    </Touchable>
  );
}

/** Heads a list of cards that can be ticked, while any can. */
export function ChooseAll(props: Omit<Props, 'children'>): ReactElement | null {
  return props.disabled ? null : (
    <View style={styles.aboveCards}>
      <Checkbox {...props}>
        <Text variant="chip">{props.label}</Text>
      </Checkbox>
    </View>
  );
}

const styles = StyleSheet.create({
  aboveCards: {flexDirection: 'row', paddingHorizontal: layout.gutter + 15, marginBottom: -8},
  // The target overhangs, so that the box itself lines up with the content around it.
  target: {
    minHeight: layout.target,
    paddingHorizontal: 10,
    marginHorizontal: -10,
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
  },
  disabled: {opacity: 0.4},
});
