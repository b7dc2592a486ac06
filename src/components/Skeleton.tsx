import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View, type DimensionValue} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {Card} from './Card';
import {useLoop} from './motion';
import {Stack} from './Stack';

interface Props {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  /** As high as it is wide, like a product's picture. */
  square?: boolean;
}

/** A grey block in the place of something that is loading. */
export function Skeleton({
  width = '100%',
  height = 12,
  square,
  radius = square ? 0 : 8,
}: Props): ReactElement {
  const backgroundColor = useTheme().colors.skeleton;
  return (
    <View
      style={[{width, borderRadius: radius, backgroundColor}, square ? styles.square : {height}]}
    />
  );
}

/** The outline of a card with a thumbnail and three lines. */
export function CardSkeleton({fill}: {fill?: boolean}): ReactElement {
  return (
    <Card style={fill && styles.card}>
      <Stack row>
        <Skeleton width={60} height={60} radius={12} />
        <Stack fill gap={10}>
          <Skeleton width="85%" />
          <Skeleton width="55%" />
          <Skeleton width="30%" />
        </Stack>
      </Stack>
    </Card>
  );
}

/** Makes the skeletons inside it pulse together, and says "Loading" once for all of them. */
export function Loading({children}: {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const phase = useLoop(1400);
  const opacity = phase.interpolate({inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1]});
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.loading, {opacity}]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  square: {aspectRatio: 1},
  loading: {flexGrow: 1, flexShrink: 1, overflow: 'hidden'},
});
