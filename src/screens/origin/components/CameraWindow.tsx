import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, EventCard} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import type {ViewfinderProps} from '../../../device/scanner';
import {useDeviceAccess} from '../../../hooks/useDeviceAccess';

interface Props extends ViewfinderProps {
  /** What to do on a device with no camera. */
  withoutCamera: string;
  /** Shown under the picture. */
  children: ReactNode;
}

export function CameraWindow({withoutCamera, children, ...viewfinder}: Props): ReactElement {
  const {t} = useTranslation();
  const {scanner} = useServices();
  const focused = useIsFocused();
  const {access, openSettings} = useDeviceAccess(scanner);

  if (access === 'denied' || access === 'unavailable') {
    return (
      <EventCard
        icon="camera-off-outline"
        tone={access === 'denied' ? 'gold' : 'primary'}
        title={t(`origin.${access}`)}
        subtitle={access === 'denied' ? t('origin.deniedHint') : withoutCamera}>
        {access === 'denied' && openSettings && (
          <Button small variant="outline" label={t('origin.openSettings')} onPress={openSettings} />
        )}
      </EventCard>
    );
  }
  return (
    <>
      <View style={[styles.camera, viewfinder.barcodes && styles.low]}>
        {access && focused && <scanner.Viewfinder {...viewfinder} />}
        <View style={[styles.sight, viewfinder.barcodes && styles.wide]} />
      </View>
      {children}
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
  low: {aspectRatio: 2},
  sight: {
    height: '66%',
    aspectRatio: 1,
    borderRadius: 24,
    borderWidth: 3,
    borderColor: 'white',
    boxShadow: '0 0 0 400px rgba(0, 0, 0, 0.4)',
    pointerEvents: 'none',
  },
  wide: {aspectRatio: 2.6},
});
