import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/stack-header';
import { TabHeader } from '@/components/ui/tab-header';
import { toDateKey } from '@/domain/date-keys';
import { GOAL_LABELS } from '@/domain/plans/labels';
import { type Plan, PLAN_DAY_COUNT } from '@/domain/plans/plan';
import { countDays } from '@/domain/plans/progress';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';

import { DayList } from './sections/day-list';
import { PlanNotFound } from './sections/plan-not-found';
import { WeekCard } from './sections/week-card';
import { useWeekPlan } from './use-week-plan';

export function PastPlanScreen(): ReactElement {
  const { weekIndex } = useLocalSearchParams<{ weekIndex: string }>();
  const query = useWeekPlan(Number(weekIndex));
  return (
    <Screen header={<StackHeader title="Past plan" />}>
      <QueryState query={query} errorTitle="Couldn’t load this plan">
        {(plan) => (plan ? <PastPlan plan={plan} /> : <PlanNotFound />)}
      </QueryState>
    </Screen>
  );
}

function PastPlan({ plan }: { plan: Plan }): ReactElement {
  const formatter = useFormatter();
  const startDate = formatter.formatShortDate(toDateKey(plan.createdAtMs), useToday());
  return (
    <>
      <TabHeader
        title={`Week ${plan.weekIndex}`}
        eyebrow={`${startDate} · ${GOAL_LABELS[plan.goal]} · Level ${plan.level}`}
      />
      <WeekCard
        plan={plan}
        title={plan.status === 'completed' ? 'Completed' : 'Not finished'}
        message={`You finished ${countDays(plan.days, 'done')} of ${PLAN_DAY_COUNT} days.`}
      />
      <DayList plan={plan} />
    </>
  );
}
