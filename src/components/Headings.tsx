import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button, type Action} from './Button';
import {Stack} from './Stack';
import {Text} from './Text';

/** The small uppercase label of a card, a field or a group of chips. */
export function Label({children}: {children: ReactNode}): ReactElement {
  return (
    <Text variant="label" tone="muted">
      {children}
    </Text>
  );
}

export function SectionHeading({title, action}: {title: string; action?: Action}): ReactElement {
  return (
    <Stack row>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <Button small variant="link" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({title: {flex: 1, paddingVertical: 4}});
