import type {ReactElement, ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {makeStyles} from '../context/ThemeContext';
import {Label} from './Headings';
import {Touchable} from './Touchable';

interface Props extends Pick<ViewProps, 'style' | 'role' | 'aria-label' | 'testID'> {
  /** A small uppercase label at the top. */
  label?: string;
  /** For grids: tighter corners and no padding, so that a picture can reach the edges. */
  grid?: boolean;
  onPress?: () => void;
  children: ReactNode;
}

export function Card({label, grid, onPress, style, children, ...props}: Props): ReactElement {
  const styles = useStyles();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...props}
      onPress={onPress}
      style={[styles.card, grid ? styles.grid : styles.list, style]}>
      {label ? <Label>{label}</Label> : null}
      {children}
    </Frame>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles(({colors}) => ({
  card: {borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card},
  list: {padding: 14, gap: 10, borderRadius: 20},
  grid: {borderRadius: 16, overflow: 'hidden'},
  divider: {height: 1, backgroundColor: colors.border},
}));
