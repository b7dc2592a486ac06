import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary, type OptionsCommon} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {PICTURE_SIDE} from '../../../models/uploads';
import type {PhotoPicker} from '../photos';

// The server cannot read HEIC. A quality below 1 makes the picker re-encode it as JPEG.
const asJpeg: OptionsCommon = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  maxWidth: PICTURE_SIDE,
  maxHeight: PICTURE_SIDE,
  quality: 0.8,
};

/** On iOS the picker would open a black camera. Android's camera app needs no permission from us. */
async function cameraIsDenied(): Promise<boolean> {
  return Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED;
}

export const photos: PhotoPicker = {
  async pick(source, most) {
    if (source === 'camera' && (await cameraIsDenied())) {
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
