import type { ReactElement } from 'react';

import { useWalkEnding } from '@/components/active-walk/use-walk-ending';
import { Dialog } from '@/components/ui/dialog';
import type { PlanDay } from '@/domain/plans/plan';
import { describeEnding } from '@/domain/sessions/ending-text';
import { getSecondsUntilDone } from '@/domain/sessions/outcome';
import type { Timeline } from '@/domain/sessions/timeline';
import { useFormatter } from '@/hooks/use-formatter';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';

import { useFinishSession } from '../use-finish-session';

interface EndDialogProps {
  day: PlanDay;
  timeline: Timeline;
  onCancel(): void;
}

/** Confirms an early end. The session keeps running, and the message follows it. */
export function EndDialog({ day, timeline, onCancel }: EndDialogProps): ReactElement {
  const formatter = useFormatter();
  const finish = useFinishSession();
  const { discard, isAccidental } = useWalkEnding();
  const message = useWalkRecorder(({ walk }) =>
    describeEnding(day, getSecondsUntilDone(timeline, walk?.activeSec ?? 0), formatter),
  );
  const discardAction = { label: 'Discard', isDestructive: true, onPress: () => discard.run() };
  return (
    <Dialog
      isOpen
      icon="flag"
      title="End your session?"
      message={message}
      confirmLabel="End and save"
      isLoading={finish.isPending}
      onConfirm={() => finish.run()}
      secondaryAction={isAccidental ? discardAction : undefined}
      cancelLabel="Keep going"
      onCancel={onCancel}
    />
  );
}
