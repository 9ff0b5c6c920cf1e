import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/contexts/theme-context';
import { METRICS } from '@/domain/metrics';

import { METRIC_STYLES } from './metric-styles';

const PIECE_COUNT = 80;
const FALL_DURATION_MS = 2600;

/**
 * Fires once when mounted and then renders nothing; change its `key` to fire again. Render it
 * after a `Screen`, as its sibling. It never receives touches, and reduced motion disables it.
 */
export function Confetti(): ReactElement | null {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [isFinished, setIsFinished] = useState(false);
  // The library recolours every piece when the array's identity changes.
  const pieceColors = useMemo(
    () => METRICS.map((metric) => colors[METRIC_STYLES[metric].color]),
    [colors],
  );

  if (isMotionReduced || isFinished) return null;
  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ConfettiCannon
        count={PIECE_COUNT}
        origin={{ x: width / 2, y: -20 }}
        colors={pieceColors}
        fallSpeed={FALL_DURATION_MS}
        fadeOut
        onAnimationEnd={() => setIsFinished(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { overflow: 'hidden', pointerEvents: 'none' } });
