import type {ReactElement} from 'react';
import {useAppSelector, useUser} from '../hooks/useStore';
import {WelcomeScreen} from '../screens/auth/WelcomeScreen';
import {StoreSetupScreen} from '../screens/seller/store/StoreSetupScreen';

// A gate shows the missing step in its screen's place, so the user carries on where they were going.

interface Props {
  children: ReactElement;
}

function AfterWelcome({children}: Props): ReactElement {
  return useAppSelector(state => state.session.welcomed) ? children : <WelcomeScreen />;
}

function AfterSignIn({children}: Props): ReactElement {
  return useUser() ? children : <WelcomeScreen />;
}

function AfterStoreSetup({children}: Props): ReactElement {
  return useUser()?.roles.includes('seller') ? children : <StoreSetupScreen />;
}

export function afterWelcome(props: Props): ReactElement {
  return <AfterWelcome {...props} />;
}

export function afterSignIn(props: Props): ReactElement {
  return <AfterSignIn {...props} />;
}

export function afterStoreSetup(props: Props): ReactElement {
  return afterSignIn({children: <AfterStoreSetup {...props} />});
}
