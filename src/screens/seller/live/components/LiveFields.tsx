import type {ReactElement} from 'react';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {type LiveInput, MOST_DAYS_AHEAD} from '../../../../../models/lives';
import {
  addDays,
  DAY,
  formatDate,
  formatTime,
  later,
  MINUTE,
  vietnamDay,
} from '../../../../../models/time';
import {Card, FieldError, FormField, SelectField, Stack, SwitchRow} from '../../../../components';
import {FieldAnchor} from '../../../forms/FieldAnchor';

const STEP = 15 * MINUTE;

export interface LiveFieldProps {
  control: Control<LiveInput, unknown, LiveInput>;
}

/** The quarter hours of a day in Vietnam that are still to come. */
function slotsOf(day: string): string[] {
  return Array.from({length: DAY / STEP}, (_, at) => later(`${day}T00:00:00+07:00`, at * STEP))
    .filter(slot => slot > new Date())
    .map(slot => slot.toISOString());
}

export function TitleField({control}: LiveFieldProps): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'goLive.form'});
  return (
    <FormField control={control} name="title" label={t('title')} placeholder={t('titleHint')} />
  );
}

export function AutoReplyField({control}: LiveFieldProps): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'goLive.form'});
  const {field} = useController({control, name: 'aiReply'});
  return (
    <Card>
      <SwitchRow
        icon="creation"
        title={t('autoReply')}
        subtitle={t('autoReplyHint')}
        checked={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}

/** Takes no room for a stream that starts now. */
export function MomentField({control}: LiveFieldProps): ReactElement | null {
  const {t} = useTranslation('translation', {keyPrefix: 'goLive.form'});
  const {field, fieldState} = useController({control, name: 'scheduledAt'});
  const moment = field.value;
  if (!moment) {
    return null;
  }
  const today = vietnamDay(new Date());
  const days = Array.from({length: MOST_DAYS_AHEAD}, (_, ahead) => {
    const value = addDays(today, ahead);
    return {value, label: [t('today'), t('tomorrow')][ahead] ?? formatDate(value)};
  }).slice(slotsOf(today).length > 0 ? 0 : 1);
  const moveTo = (day: string): void =>
    field.onChange(slotsOf(day).find(slot => formatTime(slot) >= formatTime(moment)) ?? moment);
  return (
    <FieldAnchor ref={field.ref}>
      <Stack gap={6}>
        <Stack row align="flex-start">
          <Stack fill>
            <SelectField
              label={t('day')}
              options={days}
              value={vietnamDay(moment)}
              onChange={moveTo}
            />
          </Stack>
          <Stack fill>
            <SelectField
              label={t('time')}
              options={slotsOf(vietnamDay(moment)).map(value => ({
                value,
                label: formatTime(value),
              }))}
              value={moment}
              onChange={field.onChange}
            />
          </Stack>
        </Stack>
        <FieldError error={fieldState.error?.message} />
      </Stack>
    </FieldAnchor>
  );
}
