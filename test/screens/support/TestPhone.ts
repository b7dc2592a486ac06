import {jest} from '@jest/globals';
import {createElement} from 'react';
import {View} from 'react-native';
import type {KeyValueStore, Services} from '../../../src/device';
import type {Biometrics} from '../../../src/device/biometrics';
import type {Broadcaster, CameraProps} from '../../../src/device/broadcaster';
import {
  type Clipboard,
  foregroundTicker,
  type ImageSaver,
  type WebPageProps,
} from '../../../src/device/paying';
import type {DayPickerProps} from '../../../src/device/dayPicker';
import type {PhotoPicker} from '../../../src/device/photos';
import type {Scanner, ViewfinderProps} from '../../../src/device/scanner';
import type {MemoryServer} from './MemoryServer';
import {TestSpeech} from './TestSpeech';

function memoryStore(): KeyValueStore & {values: Map<string, string>} {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}

/** Stand-ins for everything that a phone gives the app. It outlives the app being closed. */
export class TestPhone implements Services {
  readonly server;
  readonly sockets;
  push?: Services['push'];
  billing?: Services['billing'];
  readonly storage = memoryStore();
  readonly secrets = memoryStore();
  readonly photos = {
    pick: jest.fn<PhotoPicker['pick']>(async () => {
      const uri = `file:///photo-${this.photos.pick.mock.calls.length}.jpg`;
      return {photos: [{uri, file: {uri, name: 'photo', type: 'image/jpeg'}}]};
    }),
  };
  readonly documents = {
    pickSheet: jest.fn<Services['documents']['pickSheet']>(async () => ({
      name: 'hang.csv',
      size: 2000,
      file: {uri: 'file:///hang.csv', name: 'sheet', type: 'text/csv'},
    })),
  };
  /** A test plays the page through this view's props. */
  readonly WebPage = (props: WebPageProps) =>
    createElement(View, {...props, 'aria-label': props.title});
  readonly DayPicker = jest.fn((_: DayPickerProps) => null);
  readonly clipboard = {copy: jest.fn<Clipboard['copy']>(async () => {})};
  readonly images = {save: jest.fn<ImageSaver['save']>(async () => {})};
  readonly backgroundTicker = foregroundTicker;
  readonly scanner = {
    requestAccess: jest.fn<Scanner['requestAccess']>(async () => 'granted'),
    openSettings: jest.fn(async () => {}),
    Viewfinder: jest.fn((_: ViewfinderProps) => null),
  };
  readonly broadcaster = {
    requestAccess: jest.fn<Broadcaster['requestAccess']>(async () => 'granted'),
    openSettings: jest.fn(async () => {}),
    Camera: (_: CameraProps) => null,
  };
  readonly deviceName = 'Test phone';
  readonly openBrowser = jest.fn<Services['openBrowser']>(async () => {});
  readonly biometrics = {
    kind: jest.fn<Biometrics['kind']>(async () => 'fingerprint'),
    enrol: jest.fn<Biometrics['enrol']>(async () => true),
    recognise: jest.fn<Biometrics['recognise']>(async () => true),
  };
  readonly speech = new TestSpeech();
  readonly callAudio = {
    held: false,
    hold() {
      this.held = true;
      return () => (this.held = false);
    },
    setSpeaker: jest.fn(),
  };
  readonly connectivity = {
    watch: (listener: (online: boolean) => void) => {
      this.listener = listener;
      listener(this.memoryServer.reachable);
      return () => (this.listener = undefined);
    },
  };
  private listener?: (online: boolean) => void;

  constructor(private readonly memoryServer: MemoryServer) {
    this.server = {url: 'https://market.test', adapter: memoryServer.adapter};
    this.sockets = memoryServer.sockets;
  }

  setOnline(online: boolean) {
    this.memoryServer.reachable = online;
    this.listener?.(online);
  }
}
