import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {CardSkeleton, Loading, Notice} from '../../components';
import {useServices} from '../../context/ServicesContext';
import type {ScreenProps} from '../../navigations/routes';
import {useFinishProviderSignInMutation} from '../../services/authApi';
import {ProviderButton, ProviderFailure, VERIFIER} from './components/ProviderButton';
import {SignInForm} from './components/SignInForm';
import {useLeaveOnceSignedIn} from './SignInScreen';
import {WelcomeScreen} from './WelcomeScreen';

/** Where the browser comes back to. */
export function ProviderReturnScreen({
  route,
  navigation,
}: ScreenProps<'ProviderReturn'>): ReactElement {
  const {t} = useTranslation();
  const {secrets} = useServices();
  const signedIn = useLeaveOnceSignedIn();
  const [finish, {data: firstTime, error}] = useFinishProviderSignInMutation();
  const answer = route.params;

  useEffect(() => {
    async function handOver(): Promise<void> {
      const verifier = await secrets.getItem(VERIFIER);
      if (!verifier || !answer) {
        // This app asked for no sign-in.
        navigation.replace('SignIn');
      } else if (!(await finish({answer, verifier})).error) {
        await secrets.removeItem(VERIFIER);
      }
    }
    if (!signedIn) {
      void handOver();
    }
  }, [answer, finish, navigation, secrets, signedIn]);

  if (firstTime) {
    return (
      <WelcomeScreen>
        <Notice
          icon="check-decagram"
          tone="success"
          title={firstTime.label}
          text={t('auth.provider.confirmPhone')}
        />
        <SignInForm ticket={firstTime.ticket} />
      </WelcomeScreen>
    );
  }
  return (
    <WelcomeScreen>
      <ProviderFailure error={error} />
      {error ? (
        <SignInForm alternative={<ProviderButton />} />
      ) : (
        <Loading>
          <CardSkeleton />
        </Loading>
      )}
    </WelcomeScreen>
  );
}
