import {expect, jest, test} from '@jest/globals';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {photos} from '../../src/device/phone/photos';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

test('the picker is asked for JPEG of at most 1600 pixels, and no more photos than fit', async () => {
  const assets = ['a', 'b'].map(name => ({uri: `file:///${name}.jpg`, type: 'image/jpeg'}));
  jest.mocked(launchImageLibrary).mockResolvedValue({assets});

  const picked = await photos.pick('library', 2);

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
    quality: 0.8,
    maxWidth: 1600,
    maxHeight: 1600,
    selectionLimit: 2,
  });
  expect(picked.photos.map(photo => photo.file)).toMatchObject(assets);
});

test('a denied camera is reported and never opened', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');
  expect(await photos.pick('camera', 1)).toEqual({photos: [], problem: 'denied'});
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  [{didCancel: true}, undefined],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
] as const)('the picker’s %j gives no photo, and the problem %s', async (response, problem) => {
  jest.mocked(launchCamera).mockResolvedValue(response);
  expect(await photos.pick('camera', 1)).toEqual({photos: [], problem});
});
