import type {ReactElement, Ref} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It is a button unless given another role, and dims while pressed. */
export function Touchable({role = 'button', style, ...props}: Props): ReactElement {
  return (
    <Pressable {...props} role={role} style={({pressed}) => [style, pressed && styles.pressed]} />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.65}});
