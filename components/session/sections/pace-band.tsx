import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SCALE_MARKER_SIZE, ScaleMarker } from '@/components/ui/scale-marker';
import { clampToLimits } from '@/domain/input/limits';
import { PACE_TOLERANCE } from '@/domain/sessions/effort';

/** The deviation from the target at each end of the band. */
const MAX_DEVIATION = 0.3;
const ZONE_WIDTH_PERCENT = (100 * PACE_TOLERANCE) / MAX_DEVIATION;
const MARKER_PERCENT_LIMITS = { min: 3, max: 97 };

/** A decorative scale from slower to faster, whose green zone is on pace. Null hides the marker. */
export function PaceBand({ deviation }: { deviation: number | null }): ReactElement {
  return (
    <View aria-hidden className="justify-center" style={{ height: SCALE_MARKER_SIZE }}>
      <View className="h-2.5 items-center rounded-full bg-fill">
        <View
          className="h-full rounded-full bg-success/60"
          style={{ width: `${ZONE_WIDTH_PERCENT}%` }}
        />
      </View>
      {deviation !== null && <ScaleMarker percent={toBandPercent(deviation)} />}
    </View>
  );
}

function toBandPercent(deviation: number): number {
  return clampToLimits(50 + (50 * deviation) / MAX_DEVIATION, MARKER_PERCENT_LIMITS);
}
