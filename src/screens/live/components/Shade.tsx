import {type ReactElement, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {darkTheme} from '../../../utils/theme';

const {background} = darkTheme.colors;

/** Darkens one edge of a picture, so that white text can be read on it. */
export function Shade({edge, height}: {edge: 'top' | 'bottom'; height: number}): ReactElement {
  const id = useId();
  const [from, to] = edge === 'top' ? [0, 1] : [1, 0];
  return (
    <View aria-hidden style={[styles.shade, styles[edge], {height}]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1={0} x2={0} y1={from} y2={to}>
            <Stop offset={0} stopColor={background} stopOpacity={0.92} />
            <Stop offset={0.4} stopColor={background} stopOpacity={0.64} />
            <Stop offset={0.75} stopColor={background} stopOpacity={0.15} />
            <Stop offset={1} stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  shade: {position: 'absolute', left: 0, right: 0, pointerEvents: 'none'},
  top: {top: 0},
  bottom: {bottom: 0},
});
