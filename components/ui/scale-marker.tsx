import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '@/contexts/theme-context';

import { useAnimatedValue } from './use-animated-value';

/** In points. Give the parent this height. */
export const SCALE_MARKER_SIZE = 22;

/** A decorative dot on a card's horizontal scale, centred at `percent` of its parent's width. */
export function ScaleMarker({ percent }: { percent: number }): ReactElement {
  const { colors } = useTheme();
  const animatedPercent = useAnimatedValue(percent, percent);
  const positionStyle = useAnimatedStyle(() => ({ left: `${animatedPercent.get()}%` }));
  const colorStyle = { backgroundColor: colors.primary, borderColor: colors.surface };
  return <Animated.View style={[styles.marker, colorStyle, positionStyle]} />;
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: SCALE_MARKER_SIZE,
    height: SCALE_MARKER_SIZE,
    marginLeft: -SCALE_MARKER_SIZE / 2,
    borderRadius: SCALE_MARKER_SIZE / 2,
    borderWidth: 3,
  },
});
