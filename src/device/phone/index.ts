// Hermes has no `crypto.getRandomValues`, which uuid needs.
import 'react-native-get-random-values';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Linking} from 'react-native';
import type {Services} from '..';
import {webSockets} from '../socket';
import {biometrics} from './biometrics';
import {broadcaster} from './broadcaster';
import {connectivityTo} from './connectivity';
import {DayPicker} from './DayPicker';
import {deviceName} from './deviceName';
import {documents} from './documents';
import {keychain} from './keychain';
import {backgroundTicker, clipboard, images} from './paying';
import {photos} from './photos';
import {scanner} from './scanner';
import {callAudio, speech} from './speech';
import {WebPage} from './WebPage';

export function phoneServices(serverUrl: string): Services {
  return {
    server: {url: serverUrl},
    storage: createAsyncStorage('tanxuong'),
    secrets: keychain,
    connectivity: connectivityTo(serverUrl),
    photos,
    documents,
    scanner,
    broadcaster,
    biometrics,
    speech,
    callAudio,
    deviceName: deviceName(),
    openBrowser: url => Linking.openURL(url),
    sockets: webSockets,
    WebPage,
    DayPicker,
    clipboard,
    images,
    backgroundTicker,
  };
}
