import type {ReactElement} from 'react';
import {Linking, StyleSheet} from 'react-native';
import {Camera} from 'react-native-camera-kit';
import type {Scanner, ViewfinderProps} from '../scanner';
import {requestCamera} from './cameraAccess';

function Viewfinder({barcodes, onRead}: ViewfinderProps): ReactElement {
  return (
    <Camera
      scanBarcode
      allowedBarcodeTypes={barcodes ? ['qr', 'code-128', 'code-39'] : ['qr']}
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
