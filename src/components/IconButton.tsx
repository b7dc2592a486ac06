import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles} from '../context/ThemeContext';
import {layout, type Tone} from '../utils/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const HIGHEST_COUNT = 99;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  size?: number;
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  size = 24,
  count = 0,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled]}>
      <Icon name={icon} size={size} tone={tone} />
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="tab" tone="onFill" weight={800} maxFontSizeMultiplier={1.2}>
            {count > HIGHEST_COUNT ? `${HIGHEST_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  button: {
    width: layout.target,
    height: layout.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: 0.4},
  count: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    borderRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.dangerFill,
  },
}));
