import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {checkOriginRoute} from '../../../models/origin';
import {BottomBar, Button, FormField, ScrollBody} from '../../components';
import {useApiForm} from '../../hooks/useApiForm';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {CameraBox} from './components/CameraBox';

const schema = checkOriginRoute.body.pick({code: true});
// A Telex keyboard would turn AS into Á.
const lettersAsTyped = Platform.select({
  ios: 'ascii-capable',
  android: 'visible-password',
} as const);

export function ScanScreen({navigation}: ScreenProps<'Scan'>): ReactElement {
  const {t} = useTranslation();
  const check = (code: string): void => navigation.navigate('Origin', {code});
  const form = useApiForm({schema, defaultValues: {code: ''}, save: async ({code}) => check(code)});
  return (
    <AppScreen
      title={t('origin.screen')}
      footer={
        <BottomBar>
          <Button fill label={t('origin.check')} onPress={form.submit} />
        </BottomBar>
      }>
      <ScrollBody>
        <CameraBox onCode={check} />
        <FormField
          control={form.control}
          name="code"
          label={t('origin.code')}
          hint={t('origin.codeHint')}
          placeholder="XXXX-XXXX-XXXX"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType={lettersAsTyped}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
      </ScrollBody>
    </AppScreen>
  );
}
