import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {originCodeIn} from '../../../../models/origin';
import {Button, EventCard, Notice, Text} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {useDeviceAccess} from '../../../hooks/useDeviceAccess';

/** Reads our own labels. Whatever another QR holds is neither shown nor followed. */
export function CameraBox({onCode}: {onCode: (code: string) => void}): ReactElement {
  const {t} = useTranslation();
  const {scanner, server} = useServices();
  const focused = useIsFocused();
  const {access, openSettings} = useDeviceAccess(scanner);
  const [sawForeignQr, setSawForeignQr] = useState(false);

  function read(text: string): void {
    const code = originCodeIn(text, server.url);
    setSawForeignQr(!code);
    if (code) {
      onCode(code);
    }
  }

  if (access === 'denied' || access === 'unavailable') {
    return (
      <EventCard
        icon="camera-off-outline"
        tone={access === 'denied' ? 'gold' : 'primary'}
        title={t(`origin.${access}`)}
        subtitle={t(`origin.${access}Hint`)}>
        {access === 'denied' && openSettings && (
          <Button small variant="outline" label={t('origin.openSettings')} onPress={openSettings} />
        )}
      </EventCard>
    );
  }
  return (
    <>
      <View style={styles.camera}>
        {access && focused && <scanner.Viewfinder onRead={read} />}
        <View style={styles.sight} />
      </View>
      {sawForeignQr ? (
        <Notice icon="qrcode-remove" tone="danger" text={t('origin.notOurs')} />
      ) : (
        <Text center tone="muted">
          {t('origin.aim')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  camera: {
    aspectRatio: 1.1,
    borderRadius: 20,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'black',
  },
  sight: {
    height: '66%',
    aspectRatio: 1,
    borderRadius: 24,
    borderWidth: 3,
    borderColor: 'white',
    boxShadow: '0 0 0 400px rgba(0, 0, 0, 0.4)',
    pointerEvents: 'none',
  },
});
