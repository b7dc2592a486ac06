import {type ReactElement, type ReactNode, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Platform, ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, Mark, Stack, Text, Touchable} from '../../components';
import {makeStyles} from '../../context/ThemeContext';
import {ToastProvider} from '../../context/ToastContext';
import {layout} from '../../utils/theme';
import {SignOutSheet} from '../profile/components/SignOutSheet';
import {useBiometrics} from './useBiometrics';

/** Alone, it is what the system's list of open apps shows. */
export function Cover({text, children}: {text?: string; children?: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <ScrollView
      bounces={false}
      style={[StyleSheet.absoluteFill, styles.ground]}
      contentContainerStyle={[styles.page, {paddingTop: top, paddingBottom: bottom + 16}]}>
      <Stack align="center" justify="center" style={styles.brand}>
        <Mark onFill size={112} />
        <Text variant="display" tone="onFill">
          {t('common.appName')}
        </Text>
        <Text center role="status" tone="onFill">
          {text}
        </Text>
      </Stack>
      {children}
    </ScrollView>
  );
}

export function LockScreen({onUnlock}: {onUnlock: () => void}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'security.lock'});
  const styles = useStyles();
  const {icon, recognise} = useBiometrics();
  const [refused, setRefused] = useState(false);
  const [signingOut, setSigningOut] = useState(false);

  async function unlock(): Promise<void> {
    return (await recognise()) ? onUnlock() : setRefused(true);
  }

  const askAtOnce = useEffectEvent(unlock);
  useEffect(() => {
    void askAtOnce();
  }, []);

  // Otherwise Android's Back would close the screens hidden beneath.
  useEffect(() => {
    if (Platform.OS === 'web') {
      return;
    }
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <ToastProvider>
      <Cover text={t(refused ? 'refused' : 'locked')}>
        <Button icon={icon} label={t('unlock')} onPress={unlock} style={styles.unlock} />
        <Touchable onPress={() => setSigningOut(true)} style={styles.leave}>
          <Text center variant="strong" tone="onFill">
            {t('signOut')}
          </Text>
        </Touchable>
      </Cover>
      <SignOutSheet visible={signingOut} onClose={() => setSigningOut(false)} />
    </ToastProvider>
  );
}

const useStyles = makeStyles(({colors}) => ({
  ground: {backgroundColor: colors.primaryFill},
  page: {flexGrow: 1, paddingHorizontal: 32, gap: 8},
  brand: {flexGrow: 1, paddingVertical: 24},
  unlock: {backgroundColor: colors.primaryDeep},
  leave: {minHeight: layout.target, justifyContent: 'center'},
}));
