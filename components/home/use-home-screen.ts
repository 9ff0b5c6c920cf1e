import { useState } from 'react';

import { useServices } from '@/contexts/runtime-context';
import { getNextGoalMetric, type GoalMetric } from '@/domain/activity/goal-metrics';
import type { DateKey } from '@/domain/time';
import { useHasPlan } from '@/hooks/use-has-plan';
import { useToday } from '@/hooks/use-today';
import { useTodayActivity } from '@/hooks/use-today-activity';

interface HomeScreenState {
  /** The date that steps count towards, which westward travel can leave ahead of the local one. */
  date: DateKey;
  metric: GoalMetric;
  isLoading: boolean;
  /** True with neither a plan nor any step today. */
  isEmpty: boolean;
  /** False until the screen is known not to be empty. */
  hasFigures: boolean;
  needsFirstPlan: boolean;
  showNextMetric(): void;
}

export function useHomeScreen(): HomeScreenState {
  const { haptics } = useServices();
  const [metric, setMetric] = useState<GoalMetric>('steps');
  const localDate = useToday();
  const date = useTodayActivity((today) => today.date);
  const hasSteps = useTodayActivity((today) => today.steps > 0);
  const hasPlan = useHasPlan();
  const needsFirstPlan = hasPlan === false;

  return {
    date: date ?? localDate,
    metric,
    isLoading: date === undefined,
    isEmpty: needsFirstPlan && hasSteps === false,
    hasFigures: date !== undefined && Boolean(hasSteps || hasPlan),
    needsFirstPlan,
    showNextMetric() {
      haptics.play('selection');
      setMetric(getNextGoalMetric);
    },
  };
}
