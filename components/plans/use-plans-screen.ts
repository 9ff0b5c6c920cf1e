import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime-context';
import type { Plan } from '@/domain/plans/plan';
import { useCurrentPlan } from '@/hooks/use-current-plan';

interface PlansScreenState {
  query: UseQueryResult<Plan | null>;
  /** Stays true until a new plan has been read back, so that the previous one does not flash. */
  isAwaitingPlan: boolean;
}

export function usePlansScreen(): PlansScreenState {
  const query = useCurrentPlan();
  const isGenerating = useStore(useRuntime().planCreator.store, (state) => state.isGenerating);
  const [wasAwaitingPlan, setWasAwaitingPlan] = useState(false);
  const isAwaitingPlan = isGenerating || (wasAwaitingPlan && query.isFetching);
  if (isAwaitingPlan !== wasAwaitingPlan) setWasAwaitingPlan(isAwaitingPlan);
  return { query, isAwaitingPlan };
}
