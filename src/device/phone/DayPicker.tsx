import DateTimePicker from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {later, MINUTE} from '../../../models/time';
import {DoneSheet} from '../../components/DoneSheet';
import {useTheme} from '../../context/ThemeContext';
import type {DayPickerProps} from '../dayPicker';

// The system's calendar works in the phone's own time zone.
function noonOf(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

function dayOf(moment: Date): string {
  return later(moment, -moment.getTimezoneOffset() * MINUTE)
    .toISOString()
    .slice(0, 10);
}

export function DayPicker({label, day, earliest, onPick, onClose}: DayPickerProps): ReactElement {
  const {i18n} = useTranslation();
  const {dark, colors} = useTheme();
  const days = {value: noonOf(day), minimumDate: noonOf(earliest)};
  return Platform.OS === 'android' ? (
    <DateTimePicker
      {...days}
      onDismiss={onClose}
      onValueChange={(_, picked) => {
        onClose();
        onPick(dayOf(picked));
      }}
    />
  ) : (
    <DoneSheet title={label} onClose={onClose}>
      <DateTimePicker
        {...days}
        display="inline"
        locale={i18n.language}
        themeVariant={dark ? 'dark' : 'light'}
        accentColor={colors.primary}
        onValueChange={(_, picked) => onPick(dayOf(picked))}
      />
    </DoneSheet>
  );
}
