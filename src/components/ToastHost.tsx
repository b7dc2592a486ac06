import type {ReactElement} from 'react';
import {Animated} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles} from '../context/ThemeContext';
import {useHostedToast, useToast, type ToastMessage} from '../context/ToastContext';
import {layout} from '../utils/theme';
import {Notice} from './EventCard';
import {useEntrance} from './motion';

const WIDEST = 440;

const looks = {
  success: {icon: 'check-circle-outline', tone: 'success'},
  error: {icon: 'alert-circle-outline', tone: 'danger'},
  info: {icon: 'information-outline', tone: 'primary'},
} as const;

export function ToastHost({inSheet = false}: {inSheet?: boolean}): ReactElement | undefined {
  const message = useHostedToast(inSheet);
  const action = inSheet && message?.action?.navigates ? undefined : message?.action;
  return message && <Toast key={message.text} {...message} action={action} />;
}

/** Sits under the header, clear of the keyboard and of the buttons at the foot of a screen. */
function Toast({kind, title, text, action}: ToastMessage): ReactElement {
  const styles = useStyles();
  const {dismiss} = useToast();
  const top = useSafeAreaInsets().top + layout.header + layout.gap;
  const width = Math.min(WIDEST, useSafeAreaFrame().width - 2 * layout.gutter);
  const translateY = useEntrance(-layout.gutter);

  function act(): void {
    dismiss();
    action?.onPress();
  }

  return (
    <Animated.View
      style={[styles.toast, !action && styles.passive, {top, width, transform: [{translateY}]}]}>
      <Notice
        style={styles.raised}
        {...looks[kind]}
        title={title}
        text={text}
        action={action && {label: action.label, onPress: act}}
      />
    </Animated.View>
  );
}

const useStyles = makeStyles(({colors, dark, shadow}) => ({
  toast: {position: 'absolute', alignSelf: 'center', borderRadius: 16, boxShadow: shadow},
  raised: {minHeight: 52, backgroundColor: dark ? colors.raised : colors.card},
  passive: {pointerEvents: 'none'},
}));
