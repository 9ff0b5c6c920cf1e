import { computeSum } from '../arrays';
import type { PlanDay, PlanDayStatus, PlanStatus, Segment } from './plan';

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
  return computeSum(segments.map((segment) => segment.durationSec));
}

/** Returns the first pending day, which is the next session to walk. */
export function findNextDay(days: readonly PlanDay[]): PlanDay | undefined {
  return days.find((day) => day.status === 'pending');
}

export function getMainSegment(day: PlanDay): Segment {
  const segment = day.segments.find(({ kind }) => kind === 'main');
  if (!segment) throw new Error(`Plan day ${day.id} has no segment of kind "main"`);
  return segment;
}

/** Returns the distance of walking every segment at its target pace. */
export function sumTargetDistanceM(segments: readonly Segment[]): number {
  return computeSum(
    segments.map((segment) => (1000 * segment.durationSec) / segment.targetPaceSecPerKm),
  );
}
