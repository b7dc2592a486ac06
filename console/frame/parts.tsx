import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton, Stack, Text} from '../../src/components';

/** One of the columns of a `<Stack row wrap>`. In a narrow window they stack. */
export function Column({children}: {children: ReactNode}): ReactElement {
  return <Stack style={styles.column}>{children}</Stack>;
}

interface HeadingProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  children?: ReactNode;
}

export function BackHeading({title, subtitle, onBack, children}: HeadingProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack row>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
      <Stack fill row wrap gap={6}>
        <Stack gap={0} style={styles.titles}>
          <Text selectable role="heading" variant="heading">
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
        </Stack>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: {flexGrow: 1, flexShrink: 1, flexBasis: 360},
  titles: {flexGrow: 1, flexShrink: 1, flexBasis: 200},
});
