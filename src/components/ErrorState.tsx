import {type ReactElement, use} from 'react';
import {useTranslation} from 'react-i18next';
import {useOnline} from '../context/ConnectivityContext';
import {WayOutContext} from '../context/WayOutContext';
import {failureText} from '../utils/failureText';
import {isGone} from '../utils/refusalOf';
import {EmptyState} from './EmptyState';
import {Notice} from './EventCard';

interface Props {
  error: unknown;
  onRetry: () => unknown;
}

/** Takes the place of content that could not be loaded. */
export function ErrorState({error, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  const action = {label: t('common.retry'), icon: 'refresh', onPress: onRetry} as const;
  const online = useOnline();
  const leave = use(WayOutContext);
  if (isGone(error)) {
    return (
      <EmptyState
        icon="file-question-outline"
        title={t('common.gone.title')}
        message={t('common.gone.hint')}
        action={leave && {label: t('common.gone.leave'), onPress: leave}}
      />
    );
  }
  return online ? (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={failureText(error)}
      action={action}
    />
  ) : (
    <EmptyState
      icon="wifi-off"
      title={t('common.loadFailed')}
      message={t('common.failure.network')}
      action={action}
    />
  );
}

/** Says why a call failed, beside content that stays on the screen. */
export function ErrorNotice({error, onRetry}: Partial<Props>): ReactElement | null {
  const {t} = useTranslation();
  return error ? (
    <Notice
      icon="alert-circle-outline"
      tone="danger"
      text={failureText(error)}
      action={onRetry && {label: t('common.retry'), onPress: onRetry}}
    />
  ) : null;
}
