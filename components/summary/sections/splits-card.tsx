import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { computeSplits } from '@/domain/distance/splits';
import type { DistanceSample } from '@/domain/distance/types';
import { toStoredValue } from '@/domain/units/conversions';
import { getDisplayUnit } from '@/domain/units/display-units';
import { useFormatter } from '@/hooks/use-formatter';

/** A split this close to a whole kilometre or mile is labelled as a whole one. */
const WHOLE_SPLIT_SHARE = 0.995;

/** The pace of each kilometre or mile. A faster split has a longer bar. */
export function SplitsCard({ series }: { series: DistanceSample[] }): ReactElement | null {
  const formatter = useFormatter();
  const splitLengthM = toStoredValue('distance', 1, formatter.units);
  const unit = getDisplayUnit('distance', formatter.units).label;
  const splits = computeSplits(series, splitLengthM);
  if (splits.length < 2) return null;
  const fastestPace = Math.min(...splits.map((split) => split.paceSecPerKm ?? Infinity));

  return (
    <Card className="gap-2">
      <View className="flex-row items-baseline justify-between">
        <Text weight="bold" isHeader>
          Splits
        </Text>
        <Text variant="caption" color="muted">{`Pace /${unit}`}</Text>
      </View>
      {splits.map(({ distanceM, paceSecPerKm }, index) => {
        const isWhole = distanceM >= splitLengthM * WHOLE_SPLIT_SHARE;
        const label = isWhole
          ? `${unit} ${index + 1}`
          : formatter.formatMetric('distance', distanceM);
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`${label}: ${formatter.formatSpokenPace(paceSecPerKm)}`}
            className="flex-row items-center gap-2"
          >
            <Text variant="caption" color="muted" isTabular className="min-w-[22%]">
              {label}
            </Text>
            <ProgressBar
              progress={fastestPace / (paceSecPerKm ?? Infinity)}
              color="distance"
              height={10}
              hasTrack={false}
              className="flex-1"
            />
            <Text variant="small" weight="bold" isTabular className="min-w-[18%] text-right">
              {formatter.formatPaceParts(paceSecPerKm).value}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
