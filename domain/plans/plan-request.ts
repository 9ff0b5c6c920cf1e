import { type Plan, PLAN_DAY_COUNT, type PlanChoice } from './plan';
import { countDays } from './progress';

/** Everything that the plan server learns, apart from the install id. */
export interface PlanRequest extends PlanChoice {
  previousWeekIndex: number | null;
  completionRate: number | null;
  previousThemes: string[];
}

export function buildPlanRequest(choice: PlanChoice, previousPlan: Plan | null): PlanRequest {
  return {
    goal: choice.goal,
    level: choice.level,
    previousWeekIndex: previousPlan?.weekIndex ?? null,
    completionRate: previousPlan && countDays(previousPlan.days, 'done') / PLAN_DAY_COUNT,
    previousThemes: previousPlan?.days.map((day) => day.theme) ?? [],
  };
}
