import './app.css';
import './locales';
import {createRoot} from 'react-dom/client';
import {AppProviders} from '../src/context/AppProviders';
import type {DataServices} from '../src/device';
import {connectivity, deviceName, keyValueStore} from './browserServices';
import {Console} from './Console';

// The sign-in, and the owners' details that were fetched with it, end when the tab closes.
const tab = keyValueStore(sessionStorage, 'console.');
const services: DataServices = {
  server: {url: window.location.origin},
  storage: tab,
  secrets: tab,
  connectivity,
  deviceName,
};

createRoot(document.getElementById('root') as HTMLElement).render(
  <AppProviders services={services}>
    <Console />
  </AppProviders>,
);
