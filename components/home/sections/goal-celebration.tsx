import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Confetti } from '@/components/ui/confetti';
import { useRuntime, useServices } from '@/contexts/runtime-context';
import { isStepGoalMet } from '@/domain/activity/day';
import type { DateKey } from '@/domain/time';
import { useTodayActivity } from '@/hooks/use-today-activity';
import { markGoalCelebrated } from '@/lib/database/repositories/days';

function useIsVisible(): boolean {
  const { lifecycle } = useServices();
  const isForeground = useSyncExternalStore(
    (onChange) => lifecycle.watchForeground(onChange),
    () => lifecycle.isForeground(),
  );
  return useIsFocused() && isForeground;
}

/** Celebrates the step goal once a day, waiting until the user can see Home. */
export function GoalCelebration(): ReactElement | null {
  const { database, failures, services } = useRuntime();
  const isVisible = useIsVisible();
  const dueDate = useTodayActivity((today) =>
    isStepGoalMet(today) && !today.goalCelebrated ? today.date : undefined,
  );
  const [celebratedDate, setCelebratedDate] = useState<DateKey>();
  if (isVisible && dueDate && dueDate !== celebratedDate) setCelebratedDate(dueDate);

  useEffect(() => {
    if (!celebratedDate) return;
    services.haptics.play('success');
    AccessibilityInfo.announceForAccessibility('You reached your step goal');
    void failures.attempt(() =>
      database.write((session) => markGoalCelebrated(session, celebratedDate)),
    );
  }, [celebratedDate, database, failures, services]);

  return celebratedDate ? <Confetti key={celebratedDate} /> : null;
}
