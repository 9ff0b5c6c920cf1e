import type { Day, WalkTotals } from '../activity/day';
import { computeSum } from '../arrays';
import { getLocalDayRange } from '../date-keys';
import { clampToLimits } from '../input/limits';
import { type DateKey, HOUR_MS, type TimeRange } from '../time';
import { ACTIVITY_METRIC_KEYS, type HourValue, type SummedMetric } from './report';

const HOURS_PER_DAY = 24;

/** A metric that is derived from steps and walks. */
type DerivedMetric = Exclude<SummedMetric, 'steps' | 'water'>;

export interface ActivityHour extends TimeRange {
  steps: number;
  /** The share of the recorded walks that falls in this hour, if any does. */
  walks?: WalkTotals;
}

/** Splits `day` into hours counted from its start: 23 or 25 of them at a clock change. */
function listHourRanges({ startMs, endMs }: TimeRange): TimeRange[] {
  return Array.from({ length: Math.ceil((endMs - startMs) / HOUR_MS) }, (_, index) => ({
    startMs: startMs + index * HOUR_MS,
    endMs: Math.min(endMs, startMs + (index + 1) * HOUR_MS),
  }));
}

/** Adds each sample to its hour of `day`. A sample outside `day` goes to the nearest hour. */
export function sumByHour(day: TimeRange, samples: { atMs: number; value: number }[]): HourValue[] {
  const hours = listHourRanges(day).map((range) => ({ ...range, value: 0 }));
  for (const { atMs, value } of samples) {
    const index = Math.floor((atMs - day.startMs) / HOUR_MS);
    const hour = hours[clampToLimits(index, { min: 0, max: hours.length - 1 })];
    if (hour) hour.value += value;
  }
  return hours;
}

/**
 * Splits the stored total of `day` over `hours`. Walks stay in their own hours, and the rest of
 * the total follows the steps outside walks. With no steps and no walks, every hour is 0.
 */
export function distributeDayTotal(
  metric: DerivedMetric,
  day: Day,
  hours: ActivityHour[],
): HourValue[] {
  const total = day[ACTIVITY_METRIC_KEYS[metric].valueKey];
  const parts = hours.map(({ startMs, endMs, steps, walks }) => ({
    startMs,
    endMs,
    walkValue: walks ? getWalkValue(metric, walks) : 0,
    passiveSteps: Math.max(0, steps - (walks?.steps ?? 0)),
  }));
  const walkValueSum = computeSum(parts.map((part) => part.walkValue));
  const passiveStepSum = computeSum(parts.map((part) => part.passiveSteps));
  const passiveTotal = passiveStepSum > 0 ? Math.max(0, total - walkValueSum) : 0;

  return parts.map(({ walkValue, passiveSteps, ...range }) => ({
    ...range,
    value:
      getShare(total - passiveTotal, walkValue, walkValueSum) +
      getShare(passiveTotal, passiveSteps, passiveStepSum),
  }));
}

function getWalkValue(metric: DerivedMetric, walks: WalkTotals): number {
  const { distanceM, kcal, durationSec } = walks;
  return { distance: distanceM, calories: kcal, activeMinutes: durationSec / 60 }[metric];
}

function getShare(total: number, part: number, partSum: number): number {
  return partSum > 0 ? (total * part) / partSum : 0;
}

/**
 * Returns the clock hour, 0 to 23, at which each of the `hours` of `date` starts. A day from
 * another time zone keeps that zone's clock, so its hours count from its own midnight.
 */
export function listClockHours(date: DateKey, hours: TimeRange[]): number[] {
  const { startMs, endMs } = getLocalDayRange(date);
  const isLocal = hours[0]?.startMs === startMs || hours.at(-1)?.endMs === endMs;
  return hours.map((hour, index) =>
    isLocal ? new Date(hour.startMs).getHours() : index % HOURS_PER_DAY,
  );
}
