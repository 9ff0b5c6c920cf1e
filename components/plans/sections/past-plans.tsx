import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { Skeleton } from '@/components/ui/skeleton';
import { toDateKey } from '@/domain/date-keys';
import { GOAL_LABELS } from '@/domain/plans/labels';
import { PLAN_DAY_COUNT, type PlanSummary } from '@/domain/plans/plan';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';
import { listPlanSummaries, PLAN_TABLES } from '@/lib/database/repositories/plans';

const PAGE_SIZE = 8;

export function PastPlans({ beforeWeekIndex }: { beforeWeekIndex: number }): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const query = useDatabaseQuery({
    queryKey: ['past-plans', beforeWeekIndex, visibleCount],
    tables: PLAN_TABLES,
    // The extra row shows whether older plans exist.
    read: (session) => listPlanSummaries(session, { beforeWeekIndex, limit: visibleCount + 1 }),
    placeholderData: keepPreviousData,
  });

  return (
    <QueryState
      query={query}
      skeleton={<Skeleton height={96} />}
      isSection
      errorTitle="Couldn’t load past plans"
    >
      {(summaries) => (
        <>
          <ListGroup title="Past plans">
            {summaries.slice(0, visibleCount).map((summary) => (
              <PastPlanRow key={summary.id} summary={summary} />
            ))}
          </ListGroup>
          {summaries.length > visibleCount && (
            <Button
              label="Show older plans"
              variant="text"
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </>
      )}
    </QueryState>
  );
}

function PastPlanRow({ summary }: { summary: PlanSummary }): ReactElement {
  const formatter = useFormatter();
  const startDate = formatter.formatShortDate(toDateKey(summary.createdAtMs), useToday());
  const isCompleted = summary.status === 'completed';
  return (
    <ListRow
      icon={isCompleted ? 'checkmark-circle' : 'archive-outline'}
      iconColor={isCompleted ? 'success' : 'muted'}
      title={`Week ${summary.weekIndex} · ${GOAL_LABELS[summary.goal]}`}
      subtitle={`${startDate} · ${isCompleted ? 'Completed' : 'Archived'}`}
      value={`${summary.doneDayCount} of ${PLAN_DAY_COUNT}`}
      onPress={() => router.navigate(`/plan/${summary.weekIndex}`)}
    />
  );
}
