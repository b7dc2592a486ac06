import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {Accent} from '../utils/theme';
import {Button, type Action} from './Button';
import {IconTile, type IconName} from './Icon';
import {Stack} from './Stack';
import {Text} from './Text';

/** In a shorter window it shrinks, so that its button stays in view under a list's header. */
const ROOMY = 700;

interface Props {
  icon: IconName;
  tone?: Accent;
  title: string;
  message?: string;
  /** The next step. */
  action?: Action;
}

export function EmptyState({icon, tone, title, message, action}: Props): ReactElement {
  const short = useWindowDimensions().height < ROOMY;
  return (
    <Stack
      align="center"
      justify="center"
      gap={short ? 14 : 20}
      style={[styles.state, short && styles.short]}>
      <IconTile name={icon} tone={tone} size={short ? 64 : 88} />
      <Stack gap={6} style={styles.texts}>
        <Text center role="heading" variant="heading">
          {title}
        </Text>
        {message ? (
          <Text center tone="muted">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} style={styles.action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: {flexGrow: 1, paddingHorizontal: 28, paddingVertical: 48},
  short: {paddingVertical: 20},
  texts: {width: '100%', maxWidth: 340},
  action: {minWidth: 180, paddingHorizontal: 24},
});
