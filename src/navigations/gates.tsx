import {createElement, type ReactElement} from 'react';
import {useAppSelector, useUser} from '../hooks/useStore';
import {lazyScreens} from './lazyScreens';

// A gate shows the missing step in its screen's place, so the user carries on where they were going.

interface Props {
  children: ReactElement;
}

function AfterWelcome({children}: Props): ReactElement {
  return useAppSelector(state => state.session.welcomed)
    ? children
    : createElement(lazyScreens.Welcome());
}

function AfterSignIn({children}: Props): ReactElement {
  return useUser() ? children : createElement(lazyScreens.Welcome());
}

function AfterStoreSetup({children}: Props): ReactElement {
  return useUser()?.roles.includes('seller') ? children : createElement(lazyScreens.StoreSetup());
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
