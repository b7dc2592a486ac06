import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {AppState, Keyboard, StyleSheet, View} from 'react-native';
import {MINUTE} from '../../../models/time';
import {CoveredContext} from '../../context/CoveredContext';
import {useAppSelector} from '../../hooks/useStore';
import {Cover, LockScreen} from './LockScreen';

const LOCKS_AFTER = MINUTE;

/** Hides the app without closing it, so that a half-filled form is still there after unlocking. */
export function AppLock({children}: {children: ReactNode}): ReactElement {
  const on = useAppSelector(state => state.session.lock);
  const [unproven, setUnproven] = useState(on);
  const [away, setAway] = useState(false);

  useEffect(() => {
    if (!on) {
      setUnproven(false);
      setAway(false);
      return;
    }
    let leftAt: number | undefined;
    const subscription = AppState.addEventListener('change', state => {
      setAway(state !== 'active');
      if (state === 'background') {
        leftAt ??= Date.now();
      } else if (state === 'active' && leftAt !== undefined) {
        const absence = Date.now() - leftAt;
        leftAt = undefined;
        // Below zero, someone has turned the clock back.
        if (absence < 0 || absence >= LOCKS_AFTER) {
          Keyboard.dismiss();
          setUnproven(true);
        }
      }
    });
    return () => subscription.remove();
  }, [on]);

  return (
    <>
      <View aria-hidden={unproven} style={unproven ? styles.hidden : styles.app}>
        <CoveredContext value={unproven}>{children}</CoveredContext>
      </View>
      {unproven ? <LockScreen onUnlock={() => setUnproven(false)} /> : away && <Cover />}
    </>
  );
}

const styles = StyleSheet.create({app: {flex: 1}, hidden: {display: 'none'}});
