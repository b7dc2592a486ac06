import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {makeStyles} from '../context/ThemeContext';
import {Icon} from './Icon';
import type {MenuAction} from './MoreMenu';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  /** Offer the same actions in a ⋮ menu: that is where screen readers and keyboards find them. */
  actions: MenuAction[];
  children: ReactNode;
}

export function SwipeRow({actions, children}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={styles.cover}
      renderRightActions={(_progress, _translation, row) => (
        <View aria-hidden style={styles.actions}>
          {actions.map(({label, icon, danger, onPress}) => (
            <Touchable
              key={label}
              tabIndex={-1}
              onPress={() => {
                row.close();
                onPress();
              }}
              style={[styles.action, danger && styles.danger]}>
              <Icon name={icon} size={22} tone="onFill" />
              <Text center variant="caption" weight={700} tone="onFill">
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}>
      {children}
    </Swipeable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  // Keeps the actions from showing at the card's corners, or through it while it is pressed.
  cover: {backgroundColor: colors.background},
  actions: {flexDirection: 'row', gap: 8, paddingLeft: 8},
  action: {
    width: 76,
    gap: 4,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryFill,
  },
  danger: {backgroundColor: colors.dangerFill},
}));
