import type {ReactElement} from 'react';
import {Linking, StyleSheet} from 'react-native';
import {Camera} from 'react-native-camera-kit';
import type {Scanner, ViewfinderProps} from '../scanner';
import {requestCamera} from './cameraAccess';

function Viewfinder({onRead}: ViewfinderProps): ReactElement {
  return (
    <Camera
      scanBarcode
      // The carrier's barcode is on the same label.
      allowedBarcodeTypes={['qr']}
      resizeMode="cover"
      onReadCode={event => onRead(event.nativeEvent.codeStringValue)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const scanner: Scanner = {
  requestAccess: requestCamera,
  openSettings: () => Linking.openSettings(),
  Viewfinder,
};
