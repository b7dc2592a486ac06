import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Accent} from '../utils/theme';
import {Card, Divider} from './Card';
import {Label} from './Headings';
import {IconTile, type IconName} from './Icon';
import {Stack} from './Stack';
import {Text} from './Text';
import {useNarrow} from './useNarrow';

interface Props {
  icon: IconName;
  tone?: Accent;
  label: string;
  value: string;
  /** Against an earlier value. */
  change?: {value: string; tone?: Accent};
  footer?: {label: string; value: string; tone?: Accent};
  onPress?: () => void;
}

export function StatCard({icon, tone, label, value, change, footer, onPress}: Props): ReactElement {
  const narrow = useNarrow();
  return (
    <Card onPress={onPress} style={styles.card}>
      <Stack row gap={narrow ? 6 : 8}>
        <IconTile name={icon} tone={tone} size={narrow ? 24 : 32} />
        <Stack fill>
          <Label>{label}</Label>
        </Stack>
      </Stack>
      <Stack row wrap gap={4} justify="space-between">
        <Text variant={narrow ? 'price' : 'title'} weight={900}>
          {value}
        </Text>
        {change && (
          <Text variant="caption" weight={800} tone={change.tone}>
            {change.value}
          </Text>
        )}
      </Stack>
      {footer && (
        <>
          <Divider />
          <Stack row wrap gap={4} justify="space-between">
            <Text variant="caption" tone="muted">
              {footer.label}
            </Text>
            <Text variant="caption" weight={800} tone={footer.tone} style={styles.end}>
              {footer.value}
            </Text>
          </Stack>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, alignSelf: 'stretch', padding: 12, gap: 6},
  end: {marginLeft: 'auto'},
});
