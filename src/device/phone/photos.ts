import {launchCamera, launchImageLibrary, type OptionsCommon} from 'react-native-image-picker';
import {PICTURE_SIDE} from '../../../models/uploads';
import type {PhotoPicker} from '../photos';
import {requestCamera} from './cameraAccess';

// The server cannot read HEIC. A quality below 1 makes the picker re-encode it as JPEG.
const asJpeg: OptionsCommon = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  maxWidth: PICTURE_SIDE,
  maxHeight: PICTURE_SIDE,
  quality: 0.8,
};

export const photos: PhotoPicker = {
  async pick(source, most) {
    // Without the permission, iOS would open a black camera and Android none.
    if (source === 'camera' && (await requestCamera()) === 'denied') {
      return {photos: [], problem: 'denied'};
    }
    const {assets = [], errorCode} = await (source === 'camera'
      ? launchCamera(asJpeg)
      : launchImageLibrary({...asJpeg, selectionLimit: most}));
    return {
      problem: errorCode && (errorCode === 'permission' ? 'denied' : 'unavailable'),
      photos: assets.flatMap(({uri, type = 'image/jpeg'}) =>
        uri ? {uri, file: {uri, type, name: 'photo'}} : [],
      ),
    };
  },
};
