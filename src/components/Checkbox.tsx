import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {layout} from '../utils/theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  /** Read out, not drawn. */
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({label, checked, onChange, disabled}: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.target, disabled && styles.disabled]}>
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        tone={checked ? 'primary' : 'muted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The target overhangs, so that the box itself lines up with the content around it.
  target: {
    width: layout.target,
    height: layout.target,
    marginHorizontal: -10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: 0.4},
});
