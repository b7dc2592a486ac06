import {originTexts} from '../../../models/originTexts';
import type {origin as vi} from '../vi/origin';

export const origin: typeof vi = {
  ...originTexts.en,
  screen: 'Origin',
  scanHint: 'Scan the code on the parcel',
  aim: 'Point the camera at the QR on the label',
  notOurs: 'This QR is not from Tận Xưởng, so it was not opened.',
  denied: 'The camera is not allowed',
  deniedHint: 'Allow the camera in your settings to scan, or type the code below.',
  unavailable: 'This device has no camera',
  unavailableHint: 'Type the code to see which factory the parcel came from.',
  openSettings: 'Open settings',
  yours: 'This is the parcel that was sent to you.',
};
