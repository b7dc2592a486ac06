import type {ReactElement} from 'react';
import {DoneSheet} from '../../src/components/DoneSheet';
import {useTheme} from '../../src/context/ThemeContext';
import type {DayPickerProps} from '../../src/device/dayPicker';
import {fonts} from '../../src/utils/theme';

export function DayPicker({label, day, earliest, onPick, onClose}: DayPickerProps): ReactElement {
  const {dark, colors} = useTheme();
  const look = {
    padding: 16,
    font: `15px ${fonts[400]}`,
    color: colors.text,
    background: colors.card,
    border: `1px solid ${colors.border}`,
    borderRadius: 12,
    colorScheme: dark ? 'dark' : 'light',
  };
  return (
    <DoneSheet title={label} onClose={onClose}>
      <input
        type="date"
        aria-label={label}
        defaultValue={day}
        min={earliest}
        max="9999-12-31"
        onChange={({target}) => target.value && onPick(target.value)}
        style={look}
      />
    </DoneSheet>
  );
}
