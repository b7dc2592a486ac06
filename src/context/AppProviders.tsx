import {
  type ComponentType,
  Fragment,
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import {AppState} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {createAppStore} from '../../store';
import {Overlays} from '../components';
import type {DataServices} from '../device';
import {connectionChanged} from '../features/connectionSlice';
import {useAppSelector, useSettings, useUser} from '../hooks/useStore';
import {authApi} from '../services/authApi';
import {refetchShown} from '../services/shown';
import {ConnectivityProvider} from './ConnectivityContext';
import {ThemeProvider} from './ThemeContext';

interface Props {
  services: DataServices;
  /** Wraps all that is drawn, toasts and menus included. */
  Frame?: ComponentType<{children: ReactNode}>;
  children: ReactNode;
}

/** The store, and the theme, connection state and overlays that follow it. The console uses it too. */
export function AppProviders({services, ...drawn}: Props): ReactElement {
  const [{store, persistor}] = useState(() => createAppStore(services));

  useEffect(
    () => services.connectivity.watch(online => store.dispatch(connectionChanged(online))),
    [services, store],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        void persistor.flush();
      } else if (store.getState().connection.online) {
        store.dispatch(refetchShown());
      }
    });
    return () => subscription.remove();
  }, [persistor, store]);

  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>
        <FollowingStore {...drawn} />
      </PersistGate>
    </Provider>
  );
}

function FollowingStore({Frame = Fragment, children}: Omit<Props, 'services'>): ReactElement {
  const [{theme}] = useSettings();
  const online = useAppSelector(state => state.connection.online);
  // Keeps the saved user's roles and membership up to date.
  authApi.endpoints.me.useQuerySubscription(undefined, {skip: !useUser()});
  return (
    <SafeAreaProvider>
      <ThemeProvider preference={theme}>
        <ConnectivityProvider online={online}>
          <Frame>
            <Overlays>{children}</Overlays>
          </Frame>
        </ConnectivityProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
