import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { TabHeader } from '@/components/ui/tab-header';
import { formatPlanLabel } from '@/domain/plans/labels';
import type { Plan } from '@/domain/plans/plan';

import { CompletedCard } from './sections/completed-card';
import { CompletionConfetti } from './sections/completion-confetti';
import { CreationFailureNotice } from './sections/creation-failure-notice';
import { DayList } from './sections/day-list';
import { ExplanationCard } from './sections/explanation-card';
import { DaySkeletons, GeneratingState } from './sections/generating-state';
import { PastPlans } from './sections/past-plans';
import { PlanIntro } from './sections/plan-intro';
import { usePlansScreen } from './use-plans-screen';

export function PlansScreen(): ReactElement {
  const { query, isAwaitingPlan } = usePlansScreen();
  const plan = query.data;

  if (isAwaitingPlan) {
    return (
      // The key resets the scroll position, here and when the result replaces this screen.
      <Screen key="generating" header={<TabHeader title="Your plan" />}>
        <GeneratingState />
      </Screen>
    );
  }
  const skeleton = (
    <>
      <Skeleton height={96} />
      <DaySkeletons />
    </>
  );
  return (
    <>
      <Screen header={<PlansHeader plan={plan} />}>
        <CreationFailureNotice />
        <QueryState query={query} skeleton={skeleton} errorTitle="Couldn’t load your plan">
          {(loadedPlan) => (loadedPlan ? <CurrentPlan plan={loadedPlan} /> : <PlanIntro />)}
        </QueryState>
      </Screen>
      {plan && <CompletionConfetti key={plan.id} plan={plan} />}
    </>
  );
}

function PlansHeader({ plan }: { plan: Plan | null | undefined }): ReactElement {
  if (!plan) return <TabHeader title="Your plan" />;
  return (
    <TabHeader
      title="Your plan"
      eyebrow={formatPlanLabel(plan)}
      actions={
        <Button
          label="New plan"
          icon="add"
          variant="secondary"
          size="compact"
          onPress={() => router.navigate('/new-plan')}
        />
      }
    />
  );
}

function CurrentPlan({ plan }: { plan: Plan }): ReactElement {
  return (
    <>
      {plan.status === 'completed' ? (
        <CompletedCard plan={plan} />
      ) : (
        <ExplanationCard plan={plan} />
      )}
      <DayList plan={plan} />
      {plan.weekIndex > 1 && <PastPlans beforeWeekIndex={plan.weekIndex} />}
    </>
  );
}
