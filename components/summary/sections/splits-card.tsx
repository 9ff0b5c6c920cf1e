import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useIsLargeText } from '@/components/ui/font-scaling';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { DistanceSample } from '@/domain/distance/types';
import { toStoredValue } from '@/domain/units/conversions';
import { getDisplayUnit } from '@/domain/units/display-units';
import { listSplitRows, type SplitRow } from '@/domain/walk-history/split-rows';
import { useFormatter } from '@/hooks/use-formatter';

const COLLAPSED_ROW_COUNT = 5;
/** A list is collapsed only when that hides more than the button adds. */
const MAX_UNCOLLAPSED_ROW_COUNT = 7;

/** The pace of each kilometre or mile. A faster split has a longer bar. */
export function SplitsCard({ series }: { series: DistanceSample[] }): ReactElement | null {
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = listSplitRows(series, toStoredValue('distance', 1, formatter.units));
  if (rows.length < 2) return null;

  const unit = getDisplayUnit('distance', formatter.units).label;
  const fastestRow = rows.find((row) => row.isFastest);
  const isCollapsible = rows.length > MAX_UNCOLLAPSED_ROW_COUNT;
  const visibleRows = isCollapsible && !isExpanded ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows;
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-gap">
        <Text weight="bold" isHeader>
          Splits
        </Text>
        {fastestRow && (
          <Text variant="caption" color="muted">
            {`Fastest ${formatter.formatPace(fastestRow.paceSecPerKm)}`}
          </Text>
        )}
      </View>
      {visibleRows.map((row, index) => (
        <SplitLine
          key={index}
          row={row}
          label={
            row.isWhole ? `${unit} ${index + 1}` : formatter.formatMetric('distance', row.distanceM)
          }
        />
      ))}
      {isCollapsible && (
        <Button
          label={isExpanded ? 'Show fewer splits' : `Show all ${rows.length} splits`}
          variant="text"
          onPress={() => setIsExpanded(!isExpanded)}
          className="-mb-2"
        />
      )}
    </Card>
  );
}

function SplitLine({ row, label }: { row: SplitRow; label: string }): ReactElement {
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatter.formatSpokenPace(row.paceSecPerKm)}`}
      className="flex-row items-center justify-between gap-2"
    >
      <Text variant="caption" color="muted" isTabular className="min-w-[22%]">
        {label}
      </Text>
      {!isLargeText && (
        <ProgressBar
          progress={row.relativeSpeed}
          color="distance"
          height={10}
          hasTrack={false}
          className={clsx('flex-1', !row.isFastest && 'opacity-40')}
        />
      )}
      <Text variant="small" weight="bold" isTabular className="min-w-[18%] text-right">
        {formatter.formatPaceParts(row.paceSecPerKm).value}
      </Text>
    </View>
  );
}
