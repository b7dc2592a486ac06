import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {BankDesk} from '../../../models/operatorBank';
import {type Shift, staffedHoursSchema} from '../../../models/staffedHours';
import {addDays, formatDate, vietnamDay} from '../../../models/time';
import {
  Button,
  Card,
  Divider,
  ErrorNotice,
  ScrollBody,
  SelectField,
  Stack,
  SwitchRow,
  Text,
} from '../../../src/components';
import {useToast} from '../../../src/context/ToastContext';
import {useApiForm} from '../../../src/hooks/useApiForm';
import {useSaveStaffedHoursMutation} from './bankApi';
import {OfferNotice} from './OfferNotice';

const LONGEST_HOLIDAY = 30;
const weekdays = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
const office: Shift = {from: '08:00', to: '17:00'};
const clocks = Array.from({length: 49}, (_, half) => {
  const value = `${String(Math.floor(half / 2)).padStart(2, '0')}:${half % 2 ? '30' : '00'}`;
  return {value, label: value};
});

export function HoursForm({desk}: {desk: BankDesk}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'bank.hours'});
  const toast = useToast();
  const [save] = useSaveStaffedHoursMutation();
  const today = vietnamDay(desk.serverTime);
  const {week, closedThrough} = desk.hours ?? {};
  const form = useApiForm({
    schema: staffedHoursSchema,
    defaultValues: {
      week: week ?? weekdays.map((_, day) => (day < 5 ? office : null)),
      closedThrough: closedThrough && closedThrough >= today ? closedThrough : null,
    },
    save: hours => save(hours).unwrap(),
    onSaved: () => toast.success(t('saved')),
  });
  const holidays = Array.from({length: LONGEST_HOLIDAY}, (_, ahead) => addDays(today, ahead));

  return (
    <ScrollBody>
      <OfferNotice desk={desk} />
      <Card label={t('week')}>
        <Text tone="muted">{t('hint')}</Text>
        <Controller
          control={form.control}
          name="week"
          render={({field: {value, onChange}, formState: {errors}}) => (
            <>
              {weekdays.map((name, day) => (
                <ShiftRow
                  key={name}
                  day={t(`days.${name}`)}
                  shift={value[day] ?? null}
                  error={errors.week?.[day]?.to?.message}
                  onChange={shift => onChange(value.map((old, at) => (at === day ? shift : old)))}
                />
              ))}
            </>
          )}
        />
      </Card>
      <Card>
        <Controller
          control={form.control}
          name="closedThrough"
          render={({field: {value, onChange}}) => (
            <SelectField
              label={t('holiday')}
              hint={t('holidayHint')}
              options={[
                {value: '', label: t('noHoliday')},
                ...holidays.map(day => ({value: day, label: formatDate(day)})),
              ]}
              value={value ?? ''}
              onChange={day => onChange(day || null)}
            />
          )}
        />
      </Card>
      <ErrorNotice {...form.failure} />
      <Stack row justify="flex-end">
        <Button icon="check" label={t('save')} onPress={form.submit} />
      </Stack>
    </ScrollBody>
  );
}

interface RowProps {
  day: string;
  shift: Shift | null;
  error?: string;
  onChange: (shift: Shift | null) => void;
}

function ShiftRow({day, shift, error, onChange}: RowProps): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'bank.hours'});
  return (
    <>
      <Divider />
      <Stack row wrap role="group" aria-label={day} gap={16}>
        <Stack style={styles.day}>
          <SwitchRow
            title={day}
            subtitle={t(shift ? 'staffed' : 'off')}
            checked={shift !== null}
            onChange={on => onChange(on ? office : null)}
          />
        </Stack>
        {shift &&
          (['from', 'to'] as const).map(end => (
            <Stack key={end} style={styles.clock}>
              <SelectField
                label={t(end)}
                error={end === 'to' ? error : undefined}
                options={clocks}
                value={shift[end]}
                onChange={clock => onChange({...shift, [end]: clock})}
              />
            </Stack>
          ))}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  day: {flexGrow: 1, flexBasis: 240, maxWidth: 360},
  clock: {flexGrow: 1, flexBasis: 120, maxWidth: 220},
});
