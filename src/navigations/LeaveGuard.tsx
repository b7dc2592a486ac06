import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../components';

/** Asks before the screen is left, by any means, while it holds unsaved work. */
export function LeaveGuard({when}: {when: boolean}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({data}) => setLeaving(data.action));

  function leave(): void {
    setLeaving(undefined);
    if (leaving) {
      navigation.dispatch(leaving);
    }
  }

  return (
    <ConfirmSheet
      danger
      visible={!!leaving}
      title={t('navigation.leave.title')}
      message={t('navigation.leave.message')}
      confirmLabel={t('navigation.leave.confirm')}
      cancelLabel={t('navigation.leave.stay')}
      onConfirm={leave}
      onClose={() => setLeaving(undefined)}
    />
  );
}
