import type { GeneratedDay } from './generated-plan';
import { type Plan, type PlanChoice, type PlanDay, SEGMENT_KINDS, type UnlockSource } from './plan';
import { countDays } from './progress';

interface PlanInputs {
  choice: PlanChoice;
  generatedDays: GeneratedDay[];
  previousPlan: Plan | null;
  unlockedBy: UnlockSource;
  createdAtMs: number;
}

/** Returns the active plan that follows `previousPlan`, with all days pending. */
export function buildPlan(inputs: PlanInputs, createId: () => string): Plan {
  const { choice, generatedDays, previousPlan, unlockedBy, createdAtMs } = inputs;
  const id = createId();
  return {
    id,
    createdAtMs,
    goal: choice.goal,
    level: choice.level,
    weekIndex: getNextWeekIndex(previousPlan),
    unlockedBy,
    status: 'active',
    previousDoneDayCount: previousPlan && countDays(previousPlan.days, 'done'),
    completionCelebrated: false,
    days: generatedDays
      .map((generatedDay) => buildDay(generatedDay, id, createId))
      .sort((first, second) => first.dayNumber - second.dayNumber),
  };
}

export function getNextWeekIndex(previousPlan: Plan | null): number {
  return (previousPlan?.weekIndex ?? 0) + 1;
}

function buildDay(generatedDay: GeneratedDay, planId: string, createId: () => string): PlanDay {
  const id = createId();
  const segments = generatedDay.segments.map(({ kind, durationSec, targetPaceSecPerKm, cue }) => ({
    id: createId(),
    planDayId: id,
    kind,
    order: SEGMENT_KINDS.indexOf(kind),
    durationSec,
    targetPaceSecPerKm,
    cue,
  }));
  return {
    id,
    planId,
    dayNumber: generatedDay.dayNumber,
    theme: generatedDay.theme,
    status: 'pending',
    walkId: null,
    segments: segments.sort((first, second) => first.order - second.order),
  };
}
