import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {type Finding, formatOriginCode} from '../../../../models/origin';
import {IconTile, Stack, Text} from '../../../components';

export function Verdict({
  tone,
  title,
  hint,
  code,
}: Omit<Finding, 'kind'> & {code: string}): ReactElement {
  return (
    <Stack align="center" gap={8} style={styles.verdict}>
      <IconTile name={tone === 'success' ? 'shield-check' : 'shield-alert'} tone={tone} size={72} />
      <Text center role="heading" variant="title">
        {title}
      </Text>
      <Text center tone="muted">
        {hint}
      </Text>
      <Text center selectable variant="button" tone={tone}>
        {formatOriginCode(code)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({verdict: {padding: 8}});
