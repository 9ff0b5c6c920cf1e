import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/theme-context';
import type { PlanDay, Segment } from '@/domain/plans/plan';
import { getMainSegment } from '@/domain/plans/progress';
import { applyOpacity, type ColorToken, OPACITY } from '@/lib/theme';

/** The share of `height` of the slowest segment. */
const MIN_HEIGHT_SHARE = 0.32;
/** A segment that is this much faster than the slowest one has the full `height`. */
const FULL_HEIGHT_SPEED_GAIN = 0.35;

interface SegmentBarsProps {
  day: PlanDay;
  /** In points. */
  height: number;
  color: ColorToken;
}

/** A decorative chart of a day: each bar's width is a segment's duration, its height its speed. */
export function SegmentBars({ day, height, color }: SegmentBarsProps): ReactElement {
  const { colors } = useTheme();
  const slowestPace = Math.max(...day.segments.map((segment) => segment.targetPaceSecPerKm));
  const mainSegment = getMainSegment(day);

  function getBarHeight(segment: Segment): number {
    const speedGain = slowestPace / segment.targetPaceSecPerKm - 1;
    const intensity = Math.min(1, speedGain / FULL_HEIGHT_SPEED_GAIN);
    return height * (MIN_HEIGHT_SHARE + (1 - MIN_HEIGHT_SHARE) * intensity);
  }

  return (
    <View
      aria-hidden
      className="flex-row items-end"
      style={{ height, gap: Math.sqrt(height) / 2.5 }}
    >
      {day.segments.map((segment) => (
        <View
          key={segment.id}
          style={{
            flex: segment.durationSec,
            minWidth: 6,
            height: getBarHeight(segment),
            borderRadius: Math.sqrt(height),
            backgroundColor:
              segment === mainSegment ? colors[color] : applyOpacity(colors[color], OPACITY.soft),
          }}
        />
      ))}
    </View>
  );
}
