import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { LifetimeTotals } from '@/domain/records/records';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';

export function LifetimeSection({ totals }: { totals: LifetimeTotals }): ReactElement {
  const today = useToday();
  const { formatMetric, formatNumber, formatShortDate } = useFormatter();
  const rows = [
    { icon: 'footsteps', iconColor: 'steps', title: 'Steps', total: formatNumber(totals.steps) },
    {
      icon: 'location',
      iconColor: 'distance',
      title: 'Distance',
      total: formatMetric('distance', totals.distanceM),
    },
    {
      icon: 'checkmark-circle',
      iconColor: 'success',
      title: 'Goal days',
      total: formatNumber(totals.goalDayCount),
    },
  ] as const;

  return (
    <ListGroup title="All time" footnote={`Since ${formatShortDate(totals.firstDate, today)}`}>
      {rows.map(({ total, ...rowProps }) => (
        <ListRow key={rowProps.title} {...rowProps} value={total} />
      ))}
    </ListGroup>
  );
}
