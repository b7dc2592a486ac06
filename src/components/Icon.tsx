import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {tint, type Tone} from '../utils/theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({name, size = 20, tone = 'text'}: Props): ReactElement {
  const {colors} = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[tone]} />;
}

/** An icon on a rounded tint of its own colour. */
export function IconTile({name, size = 40, tone = 'primary'}: Props): ReactElement {
  const backgroundColor = tint(useTheme(), tone);
  return (
    <View
      style={[styles.tile, {width: size, height: size, borderRadius: size * 0.3, backgroundColor}]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({tile: {alignItems: 'center', justifyContent: 'center'}});
