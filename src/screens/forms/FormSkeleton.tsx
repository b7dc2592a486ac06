import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Skeleton, Stack} from '../../components';
import {layout} from '../../utils/theme';

const FIELDS = 5;

export function FormSkeleton(): ReactElement {
  return (
    <Stack gap={layout.gutter} style={styles.margins}>
      {Array.from({length: FIELDS}, (_, index) => (
        <Stack key={index} gap={8}>
          <Skeleton width="30%" height={12} />
          <Skeleton height={56} radius={12} />
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({margins: {padding: layout.gutter}});
