import {useIsFocused, useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {type LiveInput, liveInputSchema} from '../../../../../models/lives';
import {formatMoment, HOUR} from '../../../../../models/time';
import {Badge, Button, Segments, Stack} from '../../../../components';
import {useOnline} from '../../../../context/ConnectivityContext';
import {useServices} from '../../../../context/ServicesContext';
import {useToast} from '../../../../context/ToastContext';
import type {CameraProps} from '../../../../device/broadcaster';
import {useApiForm} from '../../../../hooks/useApiForm';
import {useCreateLiveMutation} from '../../../../services/livesApi';
import {FormBody} from '../../../forms/FormBody';
import {AutoReplyField, MomentField, TitleField} from './LiveFields';
import {PinsField} from './PinsField';
import {RoundButton} from './RoundButton';
import {Unfinished} from './Unfinished';

const blank: LiveInput = {title: '', pinnedProductIds: [], aiReply: true, scheduledAt: null};
const starts = ['now', 'later'] as const;

function hourAfterNext(): string {
  return new Date((Math.floor(Date.now() / HOUR) + 2) * HOUR).toISOString();
}

export function NewLiveForm(): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'goLive'});
  const navigation = useNavigation();
  const toast = useToast();
  const online = useOnline();
  const focused = useIsFocused();
  const {Camera} = useServices().broadcaster;
  const [facing, setFacing] = useState<CameraProps['facing']>('front');
  const [create] = useCreateLiveMutation();
  const form = useApiForm({
    schema: liveInputSchema,
    defaultValues: blank,
    save: values => create(values).unwrap(),
    onSaved({id, scheduledAt}): void {
      form.reset(blank);
      if (scheduledAt) {
        toast.success(t('scheduled', {moment: formatMoment(scheduledAt)}));
        navigation.navigate('MyLives');
      } else {
        navigation.navigate('Studio', {id, startWith: facing});
      }
    },
  });
  const {control} = form;
  const start = form.watch('scheduledAt') ? 'later' : 'now';
  return (
    <FormBody
      form={form}
      buttons={
        <Button
          fill
          icon={start === 'now' ? 'access-point' : 'calendar-clock-outline'}
          label={t(start === 'now' ? 'start' : 'schedule')}
          disabled={!online}
          onPress={form.submit}
        />
      }>
      <Unfinished />
      <View style={styles.preview}>
        {focused && <Camera facing={facing} />}
        <Stack row justify="space-between" style={styles.over}>
          <Badge sentence tone="onFill" icon="eye-outline" label={t('preview')} />
          <RoundButton
            icon="camera-flip-outline"
            label={t('flip')}
            onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
          />
        </Stack>
      </View>
      <TitleField control={control} />
      <PinsField control={control} />
      <AutoReplyField control={control} />
      <Segments
        label={t('form.when')}
        options={starts.map(value => ({value, label: t(`form.${value}`)}))}
        value={start}
        onChange={chosen => form.setValue('scheduledAt', chosen === 'now' ? null : hourAfterNext())}
      />
      <MomentField control={control} />
    </FormBody>
  );
}

const styles = StyleSheet.create({
  preview: {aspectRatio: 16 / 9, borderRadius: 20, overflow: 'hidden', backgroundColor: 'black'},
  over: {padding: 8, paddingLeft: 12},
});
