import { Redirect, router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/stack-header';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime-context';
import type { Plan } from '@/domain/plans/plan';
import { useEntitlement } from '@/hooks/use-entitlement';
import { useIsOnline } from '@/hooks/use-is-online';

import { OFFLINE_MESSAGE } from './creation-messages';
import { CurrentPlanLoader } from './current-plan-loader';
import { ArchiveDialog } from './sections/archive-dialog';
import { PlanChoiceFields } from './sections/plan-choice-fields';
import { useNewPlan } from './use-new-plan';

export function NewPlanScreen(): ReactElement {
  const { planCreator } = useRuntime();

  useEffect(() => {
    // A plan is already being generated, and the Plans tab shows its progress.
    if (planCreator.store.getState().isGenerating) router.dismissTo('/plans');
  }, [planCreator]);

  return <CurrentPlanLoader>{(plan) => <NewPlanForm currentPlan={plan} />}</CurrentPlanLoader>;
}

function NewPlanForm({ currentPlan }: { currentPlan: Plan | null }): ReactElement {
  const newPlan = useNewPlan(currentPlan);
  const { planCredits } = useEntitlement();
  const isOnline = useIsOnline();
  if (newPlan.access === 'locked') return <Redirect href="/paywall?intent=new-plan" />;

  const costNotes = {
    free: 'Your first plan is free.',
    premium: 'Included with Premium.',
    credit: `Uses 1 plan credit. You have ${planCredits}.`,
  };
  const footer = (
    <>
      <Button
        label="Create plan"
        icon="sparkles"
        onPress={newPlan.requestCreation}
        isDisabled={!isOnline}
      />
      <Text variant="caption" color="muted" className="-mt-1 text-center">
        {costNotes[newPlan.access]}
      </Text>
    </>
  );
  return (
    <Screen header={<StackHeader navigation="close" />} footer={footer}>
      <Text variant="title" isHeader>
        {currentPlan ? `Plan week ${newPlan.weekIndex}` : 'Plan your first week'}
      </Text>
      {!isOnline && <Notice {...OFFLINE_MESSAGE} />}
      <PlanChoiceFields newPlan={newPlan} />
      <ArchiveDialog newPlan={newPlan} />
    </Screen>
  );
}
