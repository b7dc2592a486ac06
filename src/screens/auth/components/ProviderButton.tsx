import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Divider, ErrorNotice, Notice, Stack, Text} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {useAboutQuery, useStartProviderSignInMutation} from '../../../services/authApi';
import {isFailure} from '../../../utils/failureText';

/** In the secret store, because the system may close the app while the browser is in front. */
export const VERIFIER = 'providerVerifier';

export function ProviderFailure({error}: {error: unknown}): ReactElement {
  const {t} = useTranslation();
  return isFailure(error) && error.kind === 'server' ? (
    <Notice icon="alert-circle-outline" tone="danger" text={t('auth.provider.down')} />
  ) : (
    <ErrorNotice error={error} />
  );
}

export function ProviderButton(): ReactElement | null {
  const {t} = useTranslation();
  const {secrets, openBrowser} = useServices();
  const name = useAboutQuery().data?.identityProvider;
  const [start] = useStartProviderSignInMutation();
  const [failure, setFailure] = useState<unknown>();

  async function leave(): Promise<void> {
    setFailure(undefined);
    const {url, verifier} = await start().unwrap();
    await secrets.setItem(VERIFIER, verifier);
    await openBrowser(url);
  }

  return name ? (
    <>
      <Stack row>
        <Stack fill>
          <Divider />
        </Stack>
        <Text variant="caption" tone="muted">
          {t('auth.provider.or')}
        </Text>
        <Stack fill>
          <Divider />
        </Stack>
      </Stack>
      <ProviderFailure error={failure} />
      <Button
        variant="outline"
        icon="account-key-outline"
        label={t('auth.provider.continue', {name})}
        onPress={() => leave().catch(setFailure)}
      />
    </>
  ) : null;
}
