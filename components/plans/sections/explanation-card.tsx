import type { ReactNode } from 'react';

import { QueryState } from '@/components/ui/query-state';
import { Skeleton } from '@/components/ui/skeleton';
import { explainPlan } from '@/domain/plans/explain-plan';
import type { Plan } from '@/domain/plans/plan';
import { useFormatter } from '@/hooks/use-formatter';

import { useWeekPlan } from '../use-week-plan';
import { WeekCard } from './week-card';

/** Says how and why `plan` differs from the week before it. */
export function ExplanationCard({ plan }: { plan: Plan }): ReactNode {
  const formatter = useFormatter();
  const previousPlanQuery = useWeekPlan(plan.weekIndex - 1);
  return (
    <QueryState
      query={previousPlanQuery}
      skeleton={<Skeleton height={96} />}
      isSection
      errorTitle="Couldn’t load last week"
    >
      {(previousPlan) => <WeekCard plan={plan} {...explainPlan(plan, previousPlan, formatter)} />}
    </QueryState>
  );
}
