import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime-context';
import { getNextWeekIndex } from '@/domain/plans/build-plan';
import { getDefaultChoice } from '@/domain/plans/default-choice';
import type { Plan, PlanChoice } from '@/domain/plans/plan';
import type { LevelSuggestion } from '@/domain/plans/suggest-level';
import { getPlanAccess, type PlanAccess } from '@/domain/purchases/entitlement';
import { useEntitlement } from '@/hooks/use-entitlement';

import { useLevelSuggestion } from './use-level-suggestion';

export interface NewPlanState {
  currentPlan: Plan | null;
  weekIndex: number;
  access: PlanAccess;
  choice: PlanChoice;
  suggestion: LevelSuggestion | null;
  isConfirmingArchive: boolean;
  setChoice(choice: PlanChoice): void;
  /** Asks for confirmation first when the current plan is unfinished. */
  requestCreation(): void;
  /** Starts the creation and opens the Plans tab, which shows its progress. */
  startCreation(): void;
  cancelArchive(): void;
}

/** The choice for the plan after `currentPlan`, shared by the New plan screen and the paywall. */
export function useNewPlan(currentPlan: Plan | null): NewPlanState {
  const { planCreator } = useRuntime();
  const entitlement = useEntitlement();
  const suggestion = useLevelSuggestion();
  const [isConfirmingArchive, setIsConfirmingArchive] = useState(false);
  const choice =
    useStore(planCreator.store, (state) => state.choice) ??
    getDefaultChoice(currentPlan, suggestion);

  function startCreation(): void {
    setIsConfirmingArchive(false);
    void planCreator.createPlan(choice);
    router.dismissTo('/plans');
  }

  return {
    currentPlan,
    weekIndex: getNextWeekIndex(currentPlan),
    access: getPlanAccess(entitlement, currentPlan !== null),
    choice,
    suggestion,
    isConfirmingArchive,
    startCreation,
    setChoice: (newChoice) => planCreator.setChoice(newChoice),
    requestCreation: () => {
      if (currentPlan?.status === 'active') setIsConfirmingArchive(true);
      else startCreation();
    },
    cancelArchive: () => setIsConfirmingArchive(false),
  };
}
