import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';
import type {BillingService} from './billing';
import type {Biometrics} from './biometrics';
import type {Broadcaster} from './broadcaster';
import type {DayPickerProps} from './dayPicker';
import type {DocumentPicker} from './documents';
import type {Clipboard, ImageSaver, Ticker, WebPageProps} from './paying';
import type {PhotoPicker} from './photos';
import type {PushService} from './push';
import type {Scanner} from './scanner';
import type {SocketTransport} from './socket';
import type {CallAudio, Speech} from './speech';

export interface ServerAddress {
  url: string;
  /** Carries requests in place of the platform's own HTTP. */
  adapter?: AxiosAdapter;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Reports the present state and then each change, until the returned function is called. */
  watch(listener: (online: boolean) => void): () => void;
}

/** What it takes to talk to the server and remember its answers. */
export interface DataServices {
  server: ServerAddress;
  storage: KeyValueStore;
  /** Encrypted, and left out of backups. */
  secrets: KeyValueStore;
  connectivity: Connectivity;
  /** What the list of signed-in devices calls this one. */
  deviceName: string;
}

/** Everything outside the app. An entry point hands it in. */
export interface Services extends DataServices {
  photos: PhotoPicker;
  documents: DocumentPicker;
  scanner: Scanner;
  broadcaster: Broadcaster;
  biometrics: Biometrics;
  speech: Speech;
  callAudio: CallAudio;
  /** Leaves for the system's browser. */
  openBrowser(url: string): Promise<void>;
  sockets: SocketTransport;
  WebPage: ComponentType<WebPageProps>;
  DayPicker: ComponentType<DayPickerProps>;
  clipboard: Clipboard;
  images: ImageSaver;
  /** Ticks on while the buyer is in their bank's app. */
  backgroundTicker: Ticker;
  /** Without one, notifications reach the inbox, the open app and e-mail. */
  push?: PushService;
  /** Without one, a membership is paid for by bank transfer. */
  billing?: BillingService;
  /** Where a video may start by itself only in silence, whether that holds now. */
  soundNeedsTap?(): boolean;
  /** The path that every screen's link sits under, where the app does not own the whole address. */
  linkBase?: string;
}
