import '../../console/app.css';
import axios from 'axios';
import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {i18n} from '../../src/locales';
import {saveSignIn} from './saveSignIn';
import {browserServices} from './services';

// `?signInAs=PHONE` on any link is the one-tap test login.
const address = new URL(window.location.href);
const phone = address.searchParams.get('signInAs');
if (phone) {
  const {data} = await axios.post(`${browserServices.server.url}/dev/sign-in`, {phone});
  await saveSignIn(browserServices, data);
  address.searchParams.delete('signInAs');
  window.history.replaceState(null, '', address);
}

i18n.on('languageChanged', language => (document.documentElement.lang = language));

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={browserServices} />,
);
