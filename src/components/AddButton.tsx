import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles} from '../context/ThemeContext';
import {layout} from '../utils/theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export const ADD_BUTTON_SIZE = 60;

/** Floats over the bottom corner of a list. */
export function AddButton({label, onPress}: {label: string; onPress: () => void}): ReactElement {
  const bottom = useSafeAreaInsets().bottom + layout.gutter;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[useStyles().button, {bottom}]}>
      <Icon name="plus" size={30} tone="onFill" />
    </Touchable>
  );
}

const useStyles = makeStyles(({colors, shadow}) => ({
  button: {
    position: 'absolute',
    right: layout.gutter,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryFill,
    boxShadow: shadow,
  },
}));
