import {launchCamera, launchImageLibrary, type OptionsCommon} from 'react-native-image-picker';
import {PICTURE_SIDE} from '../../../models/uploads';
import type {PhotoPicker} from '../photos';

// The server cannot read HEIC. `compatible`, with a size and a quality, makes the picker re-encode it as JPEG.
const asJpeg: OptionsCommon = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  maxWidth: PICTURE_SIDE,
  maxHeight: PICTURE_SIDE,
  quality: 0.8,
};

export const photos: PhotoPicker = {
  async pick(source, most) {
    const {assets = [], errorCode} = await (source === 'camera'
      ? launchCamera(asJpeg)
      : launchImageLibrary({...asJpeg, selectionLimit: most}));
    return {
      problem: errorCode && (errorCode === 'permission' ? 'denied' : 'unavailable'),
      // Older Android pickers ignore the limit.
      photos: assets
        .slice(0, most)
        .flatMap(({uri, type = 'image/jpeg'}) =>
          uri ? {uri, file: {uri, type, name: 'photo'}} : [],
        ),
    };
  },
};
