import type { ReactElement } from 'react';

import { useStartSession } from '@/components/session/use-start-session';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import type { PlanDay } from '@/domain/plans/plan';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';

interface StartDayButtonProps {
  day: PlanDay;
  size: 'compact' | 'large';
  icon?: IconName;
}

/** Starts the day's session, or returns to it while it is being recorded. */
export function StartDayButton({ day, size, icon }: StartDayButtonProps): ReactElement {
  const startSession = useStartSession();
  const isInProgress = useWalkRecorder((state) => state.walk?.planDayId === day.id);
  const verb = isInProgress ? 'Continue' : 'Start';
  const fullLabel = `${verb} day ${day.dayNumber}`;
  return (
    <Button
      label={size === 'large' ? fullLabel : verb}
      accessibilityLabel={fullLabel}
      icon={icon}
      size={size}
      isLoading={startSession.isPending}
      onPress={() => startSession.run(day.id)}
    />
  );
}
