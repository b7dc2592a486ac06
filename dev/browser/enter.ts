import axios from 'axios';
import {keyValueStore} from '../../console/browserServices';
import type {DataServices} from '../../src/device';
import {settingsChanged} from '../../src/features/settingsSlice';
import {createAppStore} from '../../store';
import {entranceSchema} from '../contracts/entrance';
import {testSignInRoute} from '../contracts/logins';
import {browserServices} from './services';

const {to, phone, signOut, ...settings} = entranceSchema.parse(
  Object.fromEntries(new URLSearchParams(window.location.search)),
);

const operator = to.startsWith('/console/');
const tab = keyValueStore(sessionStorage, 'console.');
const services: DataServices = operator
  ? {...browserServices, storage: tab, secrets: tab}
  : browserServices;

// The app's own store writes what the app, or the console, will find when it starts.
const {store, client, persistor, restored} = createAppStore(services);
await restored;
store.dispatch(settingsChanged(settings));
if (signOut) {
  await client.signOut();
}
if (phone) {
  const login = {phone, operator, device: services.deviceName};
  await client.signIn((await axios.post(testSignInRoute.path, login)).data);
}
await persistor.flush();
window.location.replace(to);
