import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedValue } from '@/components/ui/use-animated-value';
import { useTheme } from '@/contexts/theme-context';
import { PACE_TOLERANCE } from '@/domain/sessions/effort';

/** The deviation from the target at each end of the band. */
const MAX_DEVIATION = 0.3;
const ZONE_WIDTH_PERCENT = (100 * PACE_TOLERANCE) / MAX_DEVIATION;
const MARKER_SIZE = 18;
const MARKER_MARGIN_PERCENT = 3;

/** A decorative scale from slower to faster, whose green zone is on pace. Null hides the marker. */
export function PaceBand({ deviation }: { deviation: number | null }): ReactElement {
  return (
    <View aria-hidden className="justify-center" style={{ height: MARKER_SIZE }}>
      <View className="h-2.5 items-center rounded-full bg-fill">
        <View
          className="h-full rounded-full bg-success/60"
          style={{ width: `${ZONE_WIDTH_PERCENT}%` }}
        />
      </View>
      {deviation !== null && <Marker deviation={deviation} />}
    </View>
  );
}

function Marker({ deviation }: { deviation: number }): ReactElement {
  const { colors } = useTheme();
  const exactPercent = 50 + (50 * deviation) / MAX_DEVIATION;
  const percent = clamp(exactPercent, MARKER_MARGIN_PERCENT, 100 - MARKER_MARGIN_PERCENT);
  const animatedPercent = useAnimatedValue(percent, percent);
  const positionStyle = useAnimatedStyle(() => ({ left: `${animatedPercent.get()}%` }));
  const colorStyle = { backgroundColor: colors.primary, borderColor: colors.surface };
  return <Animated.View style={[styles.marker, colorStyle, positionStyle]} />;
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
  },
});
