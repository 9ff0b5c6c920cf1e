import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/lib/theme';

const VALUE_TIMING = { duration: DURATIONS_MS.value, easing: Easing.out(Easing.cubic) };

/**
 * Returns a shared value that animates from `initialValue` to `value`, and then to each new
 * `value`. With reduced motion, Reanimated sets it at once.
 */
export function useAnimatedValue(value: number, initialValue = 0): SharedValue<number> {
  const animatedValue = useSharedValue(initialValue);
  useEffect(() => {
    animatedValue.set(withTiming(value, VALUE_TIMING));
  }, [animatedValue, value]);
  return animatedValue;
}
