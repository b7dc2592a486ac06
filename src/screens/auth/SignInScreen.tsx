import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';
import {useUser} from '../../hooks/useStore';
import {WelcomeScreen} from './WelcomeScreen';

/** Also says whether that has happened. */
export function useLeaveOnceSignedIn(): boolean {
  const navigation = useNavigation();
  const signedIn = useUser() !== null;
  useEffect(() => {
    if (signedIn) {
      navigation.goBack();
    }
  }, [navigation, signedIn]);
  return signedIn;
}

/** Welcome on top of another screen, to which it returns. */
export function SignInScreen(): ReactElement {
  useLeaveOnceSignedIn();
  return <WelcomeScreen />;
}
