import { computeSum } from '../arrays';
import type { NumberFormatter } from '../format/number-formatter';
import { GOAL_LABELS } from './labels';
import { type Plan, PLAN_DAY_COUNT } from './plan';
import { getMainSegment, sumDurationSec } from './progress';

/** The fewest done days that reach the server's completion threshold of 0.7. */
export const STEP_UP_DAY_COUNT = 5;
/** The server's limit on a week's main-set time. */
const MAX_WEEKLY_MINUTES = 300;

export interface PlanExplanation {
  title: string;
  message: string;
}

/**
 * Describes how `plan` differs from `previousPlan`. Every figure comes from the saved segments,
 * and a reason is given only when the difference agrees with it.
 */
export function explainPlan(
  plan: Plan,
  previousPlan: Plan | null,
  formatter: NumberFormatter,
): PlanExplanation {
  const minutes = formatter.formatCount(getWeeklyMinutes(plan), 'minute');
  if (!previousPlan) {
    return {
      title: 'Your first week',
      message: `Your main sets add up to ${minutes}. Finish ${STEP_UP_DAY_COUNT} days to step up next week.`,
    };
  }
  const previousMinutes = formatter.formatNumber(getWeeklyMinutes(previousPlan));
  const comparison = `main sets come to ${minutes}, against ${previousMinutes} last week.`;
  if (plan.level !== previousPlan.level) {
    return {
      title: `A fresh start at level ${plan.level}`,
      message: `You changed level, so your ${comparison}`,
    };
  }
  if (plan.goal !== previousPlan.goal) {
    return {
      title: `New goal: ${GOAL_LABELS[plan.goal].toLowerCase()}`,
      message: `For this goal your ${comparison}`,
    };
  }
  return (
    explainProgression(plan, previousPlan, formatter) ?? {
      title: 'Your new week',
      message: `Your ${comparison}`,
    }
  );
}

/** Returns null when the completion rule does not account for the difference. */
function explainProgression(
  plan: Plan,
  previousPlan: Plan,
  formatter: NumberFormatter,
): PlanExplanation | null {
  const weeklyMinutes = getWeeklyMinutes(plan);
  const growthRatio = weeklyMinutes / getWeeklyMinutes(previousPlan) - 1;
  const doneDayCount = plan.previousDoneDayCount ?? 0;
  const hasEarnedStepUp = doneDayCount >= STEP_UP_DAY_COUNT;
  const isAtMaximum = weeklyMinutes >= MAX_WEEKLY_MINUTES;
  const minutes = formatter.formatCount(weeklyMinutes, 'minute');
  const finished = `You finished ${doneDayCount} of ${PLAN_DAY_COUNT} days`;

  if (hasEarnedStepUp && growthRatio > 0) {
    return {
      title: `${formatter.formatPercent(Math.max(growthRatio, 0.01))} more than last week`,
      message: `${finished}, so your main sets grow to ${minutes}${isAtMaximum ? ', the weekly maximum' : ''}.`,
    };
  }
  if (growthRatio !== 0) return null;
  if (!hasEarnedStepUp) {
    return {
      title: 'Same as last week',
      message: `${finished}, so your main sets stay at ${minutes}. Finish ${STEP_UP_DAY_COUNT} to step up.`,
    };
  }
  if (!isAtMaximum) return null;
  if (sumMainPaces(plan) < sumMainPaces(previousPlan)) {
    return {
      title: 'A little quicker this week',
      message: `${finished}. ${minutes} is the weekly maximum, so your pace picks up instead.`,
    };
  }
  return {
    title: `The top of level ${plan.level}`,
    message: `${finished}. Your main sets stay at ${minutes}, at this level’s quickest pace.`,
  };
}

function getWeeklyMinutes(plan: Plan): number {
  return Math.round(sumDurationSec(plan.days.map(getMainSegment)) / 60);
}

function sumMainPaces(plan: Plan): number {
  return computeSum(plan.days.map((day) => getMainSegment(day).targetPaceSecPerKm));
}
