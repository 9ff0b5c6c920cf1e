import { computeDayTotals } from '@/domain/activity/day-totals';
import type { Formatter } from '@/domain/format/formatter';
import { type GoalField, METRIC_BY_GOAL_FIELD } from '@/domain/input/goal-fields';
import type { BodyMeasurements } from '@/domain/profile';
import { listQuickAddAmountsMl, toDisplayValue } from '@/domain/units/conversions';

/** Returns the caption that puts the goal `storedValue` in everyday terms. */
export function describeGoal(
  field: GoalField,
  storedValue: number,
  body: BodyMeasurements,
  formatter: Formatter,
): string {
  const { unit } = formatter.formatMetricParts(METRIC_BY_GOAL_FIELD[field], storedValue);
  const oneStep = computeDayTotals(1, body);
  switch (field) {
    case 'stepGoal':
      return describeSteps(storedValue, body, formatter);
    case 'distanceGoalM':
      return `${unit} · about ${formatStepEstimate(storedValue / oneStep.distanceM, formatter)}`;
    case 'calorieGoal':
      return `${unit} · about ${formatStepEstimate(storedValue / oneStep.kcal, formatter)}`;
    case 'waterGoalMl': {
      const glassMl = Math.min(...listQuickAddAmountsMl(formatter.units));
      return `${unit} · about ${formatter.formatCount(storedValue / glassMl, 'glass', 'glasses')}`;
    }
  }
}

function describeSteps(stepCount: number, body: BodyMeasurements, formatter: Formatter): string {
  const { distanceM, activeMin } = computeDayTotals(stepCount, body);
  const { unit } = formatter.formatMetricParts('distance', distanceM);
  const distance = toDisplayValue('distance', distanceM, formatter.units);
  const duration = formatter.formatMinutes(activeMin);
  return `About ${formatter.formatNumber(distance, 1)} ${unit}, or ${duration} on foot`;
}

function formatStepEstimate(stepCount: number, formatter: Formatter): string {
  return formatter.formatMetric('steps', Math.max(1, Math.round(stepCount / 100)) * 100);
}
