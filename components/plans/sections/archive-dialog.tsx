import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { countDays } from '@/domain/plans/progress';
import { useFormatter } from '@/hooks/use-formatter';

import type { NewPlanState } from '../use-new-plan';

export function ArchiveDialog({ newPlan }: { newPlan: NewPlanState }): ReactElement | null {
  const formatter = useFormatter();
  const { currentPlan } = newPlan;
  if (!currentPlan) return null;
  const daysLeft = formatter.formatCount(countDays(currentPlan.days, 'pending'), 'day');
  return (
    <Dialog
      isOpen={newPlan.isConfirmingArchive}
      icon="archive-outline"
      title={`Archive week ${currentPlan.weekIndex}?`}
      message={`It still has ${daysLeft} to go. It moves to your past plans, and your walks are kept.`}
      confirmLabel="Archive and create"
      cancelLabel="Keep this plan"
      onConfirm={newPlan.startCreation}
      onCancel={newPlan.cancelArchive}
    />
  );
}
