import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { STEP_UP_DAY_COUNT } from '@/domain/plans/explain-plan';
import { type Plan, PLAN_DAY_COUNT } from '@/domain/plans/plan';
import { countDays } from '@/domain/plans/progress';

import { WeekCard } from './week-card';

export function CompletedCard({ plan }: { plan: Plan }): ReactElement {
  const doneDayCount = countDays(plan.days, 'done');
  const outlook =
    doneDayCount >= STEP_UP_DAY_COUNT
      ? 'Well walked! Next week builds on it.'
      : `Walk a skipped day again to reach ${STEP_UP_DAY_COUNT}, or start a fresh week.`;
  return (
    <WeekCard
      plan={plan}
      title={`Week ${plan.weekIndex} complete`}
      message={`You finished ${doneDayCount} of ${PLAN_DAY_COUNT} days. ${outlook}`}
    >
      <Button label="Plan next week" icon="sparkles" onPress={() => router.navigate('/new-plan')} />
    </WeekCard>
  );
}
