import type {ReactElement} from 'react';
import {makeStyles} from '../context/ThemeContext';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  /** Left out while there is nothing to send. */
  onPress?: () => void;
}

/** Stands beside the box in which a message is typed. */
export function SendButton({label, onPress}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={!onPress}
      onPress={() => onPress?.()}
      style={[styles.button, !onPress && styles.disabled]}>
      <Icon name="send" size={22} tone="onFill" />
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  button: {
    width: 48,
    height: 48,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryFill,
  },
  disabled: {opacity: 0.45},
}));
