import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { Confetti } from '@/components/ui/confetti';
import { useRuntime } from '@/contexts/runtime-context';
import type { Plan } from '@/domain/plans/plan';
import { countDays } from '@/domain/plans/progress';
import { markCompletionCelebrated } from '@/lib/database/repositories/plans';

/** Plays once per plan, when its completion is first seen. Give it the plan's id as `key`. */
export function CompletionConfetti({ plan }: { plan: Plan }): ReactElement | null {
  const { database, failures, services } = useRuntime();
  const isFocused = useIsFocused();
  const [hasStarted, setHasStarted] = useState(false);
  const isDue =
    plan.status === 'completed' && !plan.completionCelebrated && countDays(plan.days, 'done') > 0;
  if (isDue && isFocused && !hasStarted) setHasStarted(true);

  useEffect(() => {
    if (!hasStarted) return;
    services.haptics.play('success');
    void failures.attempt(() =>
      database.write((session) => markCompletionCelebrated(session, plan.id)),
    );
  }, [hasStarted, plan.id, database, failures, services]);

  return hasStarted ? <Confetti /> : null;
}
