import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Tone} from '../utils/theme';
import {Stack} from './Stack';
import {Text} from './Text';

interface Props {
  label: string;
  value: string;
  tone?: Tone;
  /** The line that sums the others up. */
  strong?: boolean;
}

export function KeyValue({label, value, tone, strong}: Props): ReactElement {
  return (
    <Stack row wrap gap={0} align="baseline">
      <Text
        variant={strong ? 'strong' : 'body'}
        tone={strong ? 'text' : 'muted'}
        style={styles.label}>
        {label}
      </Text>
      <Text selectable variant={strong ? 'heading' : 'strong'} tone={tone} style={styles.value}>
        {value}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // An amount or a number moves down whole rather than break in the middle.
  label: {flexGrow: 1, flexShrink: 1, flexBasis: 96, paddingRight: 12},
  value: {maxWidth: '100%', marginLeft: 'auto', textAlign: 'right'},
});
