import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../components';
import {useServices} from '../../context/ServicesContext';
import type {BiometricKind} from '../../device/biometrics';

interface Sensor {
  kind: BiometricKind | null;
  icon: IconName;
  enrol(): Promise<boolean>;
  recognise(): Promise<boolean>;
}

export function useBiometrics(): Sensor {
  const {t} = useTranslation();
  const {biometrics} = useServices();
  const [kind, setKind] = useState<BiometricKind | null>(null);
  useEffect(() => {
    void biometrics.kind().then(setKind);
  }, [biometrics]);

  const prompt = {title: t('security.lock.prompt'), cancel: t('common.cancel')};
  return {
    kind,
    icon: kind === 'face' ? 'face-recognition' : 'fingerprint',
    enrol: () => biometrics.enrol(prompt),
    recognise: () => biometrics.recognise(prompt),
  };
}
