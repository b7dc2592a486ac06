import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {AppProviders} from './src/context/AppProviders';
import {ServicesContext} from './src/context/ServicesContext';
import type {Services} from './src/device';
import {RootStack} from './src/navigations/RootStack';
import {AppLock} from './src/screens/lock/AppLock';

export function App({services}: {services: Services}): ReactElement {
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="light-content" />
      <ServicesContext value={services}>
        <AppProviders services={services} Frame={AppLock}>
          <RootStack />
        </AppProviders>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
