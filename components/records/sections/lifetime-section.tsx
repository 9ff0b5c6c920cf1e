import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/list-group';
import { SectionTitle } from '@/components/ui/section-title';
import { Stat, StatRow } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import type { LifetimeTotals } from '@/domain/records/records';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';

export function LifetimeSection({ totals }: { totals: LifetimeTotals }): ReactElement {
  const today = useToday();
  const { formatCount, formatMetricParts, formatNumber, formatShortDate } = useFormatter();
  const goalDays = formatCount(totals.goalDayCount, 'goal day');

  return (
    <>
      <SectionTitle title="All time" />
      <Card className="gap-gap">
        <StatRow columnCount={2}>
          <Stat label="Steps" color="steps" value={formatNumber(totals.steps)} />
          <Stat
            label="Distance"
            color="distance"
            {...formatMetricParts('distance', totals.distanceM)}
          />
        </StatRow>
        <Divider />
        <Text variant="small" color="muted" className="text-center">
          {`${goalDays} since ${formatShortDate(totals.firstDate, today)}`}
        </Text>
      </Card>
    </>
  );
}
