import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/ui/icon';
import { useTheme } from '@/contexts/theme-context';
import { applyOpacity, type ColorToken, OPACITY } from '@/lib/theme';

/** The diameter of the halo, in points. */
export const POSITION_MARKER_SIZE = 104;

const PULSE_ANIMATION = {
  animationName: {
    from: { opacity: 1, transform: [{ scale: 0.6 }] },
    to: { opacity: 0, transform: [{ scale: 1.7 }] },
  },
  animationDuration: 2000,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

interface PositionMarkerProps {
  icon: IconName;
  color: ColorToken;
  isPulsing: boolean;
}

/** A decorative icon in a disc with a halo. */
export function PositionMarker({ icon, color, isPulsing }: PositionMarkerProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const haloStyle = [styles.halo, { backgroundColor: applyOpacity(colors[color], OPACITY.tint) }];
  return (
    <View aria-hidden className="items-center justify-center">
      <View style={haloStyle} />
      {isPulsing && !isMotionReduced && <Animated.View style={[haloStyle, PULSE_ANIMATION]} />}
      <View
        className="h-16 w-16 items-center justify-center rounded-full border-4 border-background"
        style={{ backgroundColor: colors[color] }}
      >
        <Icon name={icon} color="background" size={26} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    width: POSITION_MARKER_SIZE,
    height: POSITION_MARKER_SIZE,
    borderRadius: POSITION_MARKER_SIZE / 2,
  },
});
