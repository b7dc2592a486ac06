import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {LeaveSheet} from '../components';

/** Asks before the screen is left, by any means, while it holds unsaved work. */
export function LeaveGuard({when}: {when: boolean}): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({data}) => setLeaving(data.action));

  function leave(): void {
    setLeaving(undefined);
    if (leaving) {
      navigation.dispatch(leaving);
    }
  }

  return <LeaveSheet visible={!!leaving} onLeave={leave} onStay={() => setLeaving(undefined)} />;
}
