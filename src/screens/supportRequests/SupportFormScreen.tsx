import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {askForSupportRoute, supportKinds} from '../../../models/supportRequests';
import {Button, Card, FormField, RadioRow} from '../../components';
import {useToast} from '../../context/ToastContext';
import {useApiForm} from '../../hooks/useApiForm';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {useAskForSupportMutation} from '../../services/communityApi';
import {FormBody} from '../forms/FormBody';
import {kindLooks} from './RequestCard';

export function SupportFormScreen({navigation}: ScreenProps<'SupportForm'>): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'supportRequests'});
  const toast = useToast();
  const [ask] = useAskForSupportMutation();
  const form = useApiForm({
    schema: askForSupportRoute.body,
    defaultValues: {kind: 'media', note: ''},
    save: request => ask(request).unwrap(),
    onSaved() {
      navigation.popTo('SupportRequests');
      toast.success(t('sent'));
    },
  });
  const {field} = useController({control: form.control, name: 'kind'});
  return (
    <AppScreen title={t('new')}>
      <FormBody form={form} buttons={<Button fill label={t('send')} onPress={form.submit} />}>
        <Card role="radiogroup" aria-label={t('kind')} label={t('kind')}>
          {supportKinds.map(kind => (
            <RadioRow
              key={kind}
              {...kindLooks[kind]}
              title={t(`kinds.${kind}.title`)}
              subtitle={t(`kinds.${kind}.about`)}
              checked={kind === field.value}
              onPress={() => field.onChange(kind)}
            />
          ))}
        </Card>
        <FormField
          multiline
          control={form.control}
          name="note"
          label={t('note')}
          placeholder={t(`kinds.${field.value}.example`)}
          hint={t('private')}
          style={styles.note}
        />
      </FormBody>
    </AppScreen>
  );
}

const styles = StyleSheet.create({note: {minHeight: 170}});
