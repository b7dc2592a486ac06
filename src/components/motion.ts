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

/** A phase that runs from 0 to 1, over and over. */
export function useLoop(duration: number): Animated.Value {
  const [phase] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const loop = Animated.loop(
      Animated.timing(phase, {toValue: 1, duration, easing: Easing.linear, ...driver}),
    );
    loop.start();
    return () => loop.stop();
  }, [duration, phase]);
  return phase;
}
