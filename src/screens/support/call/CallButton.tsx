import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName, Text, Touchable} from '../../../components';
import {makeStyles} from '../../../context/ThemeContext';

interface Props {
  icon: IconName;
  label: string;
  /** Makes it a switch. Without it, it is the button that hangs up. */
  on?: boolean;
  onPress: () => void;
}

export function CallButton({icon, label, on, onPress}: Props): ReactElement {
  const styles = useStyles();
  const hangsUp = on === undefined;
  return (
    <Touchable
      role={hangsUp ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={on}
      onPress={onPress}
      style={styles.button}>
      <View style={[styles.disc, on && styles.on, hangsUp && styles.hangUp]}>
        <Icon name={icon} size={26} tone={on === false ? 'text' : 'onFill'} />
      </View>
      <Text center variant="caption" weight={600}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  button: {flex: 1, alignItems: 'center', gap: 6, paddingVertical: 4},
  disc: {
    width: 58,
    height: 58,
    borderRadius: 29,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
  on: {backgroundColor: colors.primaryFill},
  hangUp: {backgroundColor: colors.dangerFill},
}));
