import type { ReactElement } from 'react';

import { InfoCard } from '@/components/ui/info-card';
import { useFormatStart } from '@/components/walk-history/use-format-start';
import type { PlanDay } from '@/domain/plans/plan';
import { formatDurationAndPace } from '@/domain/walk-history/walk-text';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useFormatter } from '@/hooks/use-formatter';
import { findWalk } from '@/lib/database/repositories/walks';
import { walks } from '@/lib/database/schema/walks';

/** Says what a done day's walk measured, or else how a day becomes done. */
export function DayStatusCard({ day }: { day: PlanDay }): ReactElement | null {
  if (day.status === 'done') return day.walkId ? <WalkResultCard walkId={day.walkId} /> : null;
  return (
    <InfoCard
      icon="headset"
      color="steps"
      title="Your coach keeps you on pace"
      caption="Walk at least half of the main set, and the day counts."
    />
  );
}

function WalkResultCard({ walkId }: { walkId: string }): ReactElement | null {
  const formatter = useFormatter();
  const formatStart = useFormatStart();
  const { data: walk } = useDatabaseQuery({
    queryKey: ['plan-day-walk', walkId],
    tables: [walks],
    read: (session) => findWalk(session, walkId),
  });
  if (!walk) return null;
  return (
    <InfoCard
      icon="footsteps"
      color="success"
      eyebrow={formatStart(walk.startedAtMs)}
      title={`You walked ${formatter.formatMetric('distance', walk.distanceM)}`}
      caption={formatDurationAndPace(walk, formatter)}
    />
  );
}
