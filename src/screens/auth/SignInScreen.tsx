import {type ReactElement, useEffect} from 'react';
import {useUser} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigations/routes';
import {WelcomeScreen} from './WelcomeScreen';

/** Welcome on top of another screen, to which it returns. */
export function SignInScreen({navigation}: ScreenProps<'SignIn'>): ReactElement {
  const signedIn = useUser() !== null;
  useEffect(() => {
    if (signedIn) {
      navigation.goBack();
    }
  }, [navigation, signedIn]);
  return <WelcomeScreen />;
}
