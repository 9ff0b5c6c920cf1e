import type { PlanDay, PlanDayStatus, PlanStatus } from './plan';

export function derivePlanStatus(
  days: readonly Pick<PlanDay, 'status'>[],
  isCurrentPlan: boolean,
): PlanStatus {
  if (countDays(days, 'pending') === 0) return 'completed';
  return isCurrentPlan ? 'active' : 'archived';
}

export function countDays(days: readonly Pick<PlanDay, 'status'>[], status: PlanDayStatus): number {
  return days.filter((day) => day.status === status).length;
}

export function sumDurationSec(segments: readonly { durationSec: number }[]): number {
  return segments.reduce((totalSec, segment) => totalSec + segment.durationSec, 0);
}
