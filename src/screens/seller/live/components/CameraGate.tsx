import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ScrollBody} from '../../../../components';
import {useServices} from '../../../../context/ServicesContext';
import {useDeviceAccess} from '../../../../hooks/useDeviceAccess';

/** Says why the camera and microphone are needed, while they are not to be had. */
export function NoCamera({access, openSettings}: ReturnType<typeof useDeviceAccess>): ReactElement {
  const {t} = useTranslation();
  const state = access === 'denied' || access === 'unavailable' ? access : 'asking';
  const toSettings = openSettings && {label: t('origin.openSettings'), onPress: openSettings};
  return (
    <ScrollBody>
      <EmptyState
        icon={state === 'asking' ? 'video-outline' : 'video-off-outline'}
        tone={state === 'denied' ? 'gold' : 'primary'}
        title={t(`goLive.access.${state}`)}
        message={t(`goLive.access.${state}Hint`)}
        action={state === 'denied' ? toSettings : undefined}
      />
    </ScrollBody>
  );
}

export function CameraGate({children}: {children: ReactNode}): ReactNode {
  const permission = useDeviceAccess(useServices().broadcaster);
  return permission.access === 'granted' ? children : <NoCamera {...permission} />;
}
