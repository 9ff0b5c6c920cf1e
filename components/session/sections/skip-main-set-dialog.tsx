import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/dialog';
import type { PlanDay } from '@/domain/plans/plan';
import { describeMainSetSkip } from '@/domain/sessions/ending-text';
import { getSecondsUntilDone } from '@/domain/sessions/outcome';
import type { Timeline } from '@/domain/sessions/timeline';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';

import { useFinishSession } from '../use-finish-session';

interface SkipMainSetDialogProps {
  day: PlanDay;
  timeline: Timeline;
  onSkip(): void;
  onCancel(): void;
}

/** Confirms the one skip that decides the status of the day. */
export function SkipMainSetDialog({
  day,
  timeline,
  onSkip,
  onCancel,
}: SkipMainSetDialogProps): ReactElement {
  const finish = useFinishSession();
  const isHalfWalked = useWalkRecorder(
    ({ walk }) => getSecondsUntilDone(timeline, walk?.activeSec ?? 0) === 0,
  );
  const endAction = {
    label: 'End and save',
    isLoading: finish.isPending,
    onPress: () => finish.run(),
  };
  return (
    <Dialog
      isOpen
      icon="play-skip-forward"
      title="Skip the main set?"
      message={describeMainSetSkip(day, isHalfWalked)}
      confirmLabel="Skip main set"
      onConfirm={onSkip}
      secondaryAction={isHalfWalked ? endAction : undefined}
      cancelLabel="Keep going"
      onCancel={onCancel}
    />
  );
}
