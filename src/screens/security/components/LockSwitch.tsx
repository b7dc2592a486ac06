import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider, SwitchRow} from '../../../components';
import {useToast} from '../../../context/ToastContext';
import {lockSwitched} from '../../../features/sessionSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useBiometrics} from '../../lock/useBiometrics';

export function LockSwitch(): ReactElement | null {
  const {t} = useTranslation('translation', {keyPrefix: 'security.lock'});
  const toast = useToast();
  const dispatch = useAppDispatch();
  const on = useAppSelector(state => state.session.lock);
  const {kind, icon, enrol, recognise} = useBiometrics();

  async function change(wanted: boolean): Promise<void> {
    if (await (wanted ? enrol() : recognise())) {
      dispatch(lockSwitched(wanted));
    } else {
      toast.error(t('unchanged'));
    }
  }

  return (
    kind && (
      <>
        <Divider />
        <SwitchRow
          icon={icon}
          title={t(kind)}
          subtitle={t('hint')}
          checked={on}
          onChange={change}
        />
      </>
    )
  );
}
