import type {photos as vi} from '../vi/photos';

export const photos: typeof vi = {
  library: 'Choose from library',
  camera: 'Take a photo',
  cover: 'Cover',
  numbered: 'photo {{number}}',
  refused: 'A photo was not added. {{reason}}.',
  tooMany: 'The limit is {{most}}, so the extra photos were not added.',
  denied: 'Tận Xưởng needs access to your camera and photos to add one.',
  unavailable: 'This phone could not open that. Try the other way.',
  openSettings: 'Open settings',
};
