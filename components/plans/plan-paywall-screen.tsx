import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';

import { PaywallView } from '@/components/purchases/paywall-view';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { useIsLargeText } from '@/components/ui/font-scaling';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { formatPlanLabel } from '@/domain/plans/labels';
import type { Plan } from '@/domain/plans/plan';

import { CurrentPlanLoader } from './current-plan-loader';
import { ArchiveDialog } from './sections/archive-dialog';
import { PlanChoiceFields } from './sections/plan-choice-fields';
import { useNewPlan } from './use-new-plan';

/** The paywall that blocks a new plan. It resumes the creation once the plan is unlocked. */
export function PlanPaywallScreen(): ReactElement {
  return <CurrentPlanLoader>{(plan) => <PlanPaywall currentPlan={plan} />}</CurrentPlanLoader>;
}

function PlanPaywall({ currentPlan }: { currentPlan: Plan | null }): ReactElement {
  const newPlan = useNewPlan(currentPlan);
  const isLargeText = useIsLargeText();
  const [isEditing, setIsEditing] = useState(false);
  const planLabel = formatPlanLabel({ ...newPlan.choice, weekIndex: newPlan.weekIndex });

  const summary = (
    <Card
      variant="row"
      aria-label={`Change goal or level. Next plan: ${planLabel}`}
      onPress={() => setIsEditing(true)}
      className={clsx('gap-2', !isLargeText && 'flex-row items-center')}
    >
      {!isLargeText && <Icon name="calendar-outline" size={18} />}
      <Text variant="small" weight="semibold" className={clsx(!isLargeText && 'flex-1')}>
        {planLabel}
      </Text>
      <Text variant="small" color="muted">
        Change
      </Text>
    </Card>
  );
  const unlockedState = newPlan.access !== 'locked' && (
    <EmptyState
      icon="lock-open"
      color="success"
      title="Your next plan is unlocked"
      message={`${planLabel}. Create it now, or whenever you’re ready.`}
      action={{ label: 'Create plan', icon: 'sparkles', onPress: newPlan.requestCreation }}
    />
  );

  function resumeCreation(): void {
    // The sheet can be opened while a purchase is pending, and iOS shows one modal at a time.
    if (!isEditing) newPlan.requestCreation();
  }

  return (
    <>
      <PaywallView onGranted={resumeCreation} summary={summary} unlockedState={unlockedState} />
      <Sheet
        isOpen={isEditing}
        title={`Week ${newPlan.weekIndex}`}
        onClose={() => setIsEditing(false)}
        footer={<Button label="Done" onPress={() => setIsEditing(false)} />}
      >
        <PlanChoiceFields newPlan={newPlan} />
      </Sheet>
      <ArchiveDialog newPlan={newPlan} />
    </>
  );
}
