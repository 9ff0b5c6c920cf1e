import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { useIsLargeText } from '@/components/ui/font-scaling';
import { Stat, StatRow } from '@/components/ui/stat';
import { useIsNarrowWindow } from '@/components/ui/use-is-narrow-window';
import { getAverageCadence, getAveragePace } from '@/domain/walk-history/walk-figures';
import { useFormatter } from '@/hooks/use-formatter';
import type { Walk } from '@/lib/database/repositories/walks';

export function FiguresCard({ walk }: { walk: Walk }): ReactElement {
  const formatter = useFormatter();
  const pace = formatter.formatPaceParts(getAveragePace(walk));
  const isNarrowWindow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  // Large text wraps anyway, and "Steps/min" has no space at which to wrap.
  const cadenceLabel = isNarrowWindow && !isLargeText ? 'Steps/min' : 'Steps a minute';
  return (
    <Card>
      <StatRow align="start">
        <Stat label="Distance" {...formatter.formatMetricParts('distance', walk.distanceM)} />
        <Stat label="Duration" value={formatter.formatTimer(walk.durationSec)} />
        <Stat label={`Pace ${pace.unit}`} value={pace.value} />
        <Stat label="Steps" value={formatter.formatNumber(walk.steps)} />
        <Stat label="Calories" {...formatter.formatMetricParts('calories', walk.kcal)} />
        <Stat label={cadenceLabel} value={formatter.formatNumber(getAverageCadence(walk))} />
      </StatRow>
    </Card>
  );
}
