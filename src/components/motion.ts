import {useEffect, useState} from 'react';
import {Animated, Easing, Platform} from 'react-native';

export const driver = {useNativeDriver: Platform.OS !== 'web'};

/** An offset that glides from `distance` to rest when its component appears. */
export function useEntrance(distance: number): Animated.Value {
  const [offset] = useState(() => new Animated.Value(distance));
  useEffect(() => {
    const glide = Animated.timing(offset, {
      toValue: 0,
      duration: 220,
      easing: Easing.out(Easing.cubic),
      ...driver,
    });
    glide.start();
    return () => glide.stop();
  }, [offset]);
  return offset;
}
