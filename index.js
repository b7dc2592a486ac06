import {TANXUONG_SERVER_URL} from '@env';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {phoneServices} from './src/device/phone';

const services = phoneServices(TANXUONG_SERVER_URL);

AppRegistry.registerComponent(name, () => () => <App services={services} />);
