import {AppRegistry} from 'react-native';
import {App} from '../../App';
import {name} from '../../app.json';
import {phoneServices} from '../../src/device/phone';
import {withLocalBilling} from '../device/localBilling';
import {localPush} from './localPush';

// `npm run dev`. Android reaches it, and its pictures, through `adb reverse tcp:4000 tcp:4000`.
const services = withLocalBilling({...phoneServices('http://127.0.0.1:4000'), push: localPush()});

AppRegistry.registerComponent(name, () => () => <App services={services} />);
