import type {ReactElement} from 'react';
import {StyleSheet, View, type FlexStyle, type ViewProps} from 'react-native';
import {layout} from '../utils/theme';

interface Props extends ViewProps {
  row?: boolean;
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

/** Lays its children out in a column or a row, with a gap between them. */
export function Stack({
  row,
  gap = layout.gap,
  align = row ? 'center' : 'stretch',
  justify,
  wrap,
  fill,
  style,
  ...props
}: Props): ReactElement {
  return (
    <View
      {...props}
      style={[
        {gap, alignItems: align, justifyContent: justify},
        row && styles.row,
        wrap && styles.wrap,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
  fill: {flex: 1},
});
