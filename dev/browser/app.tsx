import '../../console/app.css';
import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {i18n} from '../../src/locales';
import {withLocalBilling} from '../device/localBilling';
import {withAirplaneMode} from './airplaneMode';
import {browserServices} from './services';

i18n.on('languageChanged', language => (document.documentElement.lang = language));

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={withLocalBilling(withAirplaneMode(browserServices))} />,
);
