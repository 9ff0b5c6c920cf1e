import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/contexts/theme-context';
import { RADII } from '@/lib/theme';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

interface SkeletonProps {
  /** In points. */
  height: number;
  /** Defaults to the full width. */
  width?: DimensionValue;
  /** Defaults to the card radius. Half of `height` draws a circle or a pill. */
  radius?: number;
  /** Layout classes, such as `self-center`. */
  className?: string;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({
  height,
  width,
  radius = RADII.card,
  className,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden className={className} style={{ width }}>
      <Animated.View
        style={[
          { height, borderRadius: radius, backgroundColor: colors.fill },
          !isMotionReduced && PULSE_ANIMATION,
        ]}
      />
    </View>
  );
}
