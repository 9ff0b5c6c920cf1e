import { addDays } from 'date-fns/addDays';

import { computeSum } from '../arrays';
import { countDaysBetween } from '../date-keys';
import type { UnitSystem } from '../locale';
import { type DateKey, getOverlapMs } from '../time';
import { isGoalMet } from '../units/conversions';
import type { DayValue, SummedReport } from './report';

type RecordedSpan = Pick<SummedReport, 'firstRecordDate' | 'today'>;

export interface Summary {
  /** The number of values summarized. */
  count: number;
  total: number;
  average: number;
  best: number;
}

/** Returns null when there are no `items`. */
export function summarizeValues(items: readonly { value: number }[]): Summary | null {
  if (items.length === 0) return null;
  const values = items.map((item) => item.value);
  const total = computeSum(values);
  return { count: values.length, total, average: total / values.length, best: Math.max(...values) };
}

/** Omits future days and days before the first record. An empty day between them counts as 0. */
export function listCountedDays(
  days: DayValue[],
  { firstRecordDate, today }: RecordedSpan,
): DayValue[] {
  return days.filter(
    ({ date }) => firstRecordDate !== null && firstRecordDate <= date && date <= today,
  );
}

export function summarizeDays(days: DayValue[], span: RecordedSpan): Summary | null {
  return summarizeValues(listCountedDays(days, span));
}

/** Lists the dates that met their own goal, at display precision. */
export function listGoalDates({ metric, days }: SummedReport, units: UnitSystem): DateKey[] {
  return days
    .filter(({ value, goal }) => goal !== null && isGoalMet(metric, value, goal, units))
    .map(({ date }) => date);
}

/** Returns each month's daily average and average goal, dated by the month's first day. */
export function averageByMonth(report: SummedReport): DayValue[] {
  const months = new Map<DateKey, DayValue[]>();
  for (const day of report.days) {
    const firstDate = `${day.date.slice(0, 7)}-01`;
    months.set(firstDate, [...(months.get(firstDate) ?? []), day]);
  }
  return [...months].map(([date, days]) => {
    const countedDays = listCountedDays(days, report);
    const goals = (countedDays.length > 0 ? countedDays : days).flatMap(({ goal }) => goal ?? []);
    return {
      date,
      value: summarizeValues(countedDays)?.average ?? 0,
      goal: goals.length > 0 ? computeSum(goals) / goals.length : null,
    };
  });
}

/**
 * Returns the daily average of the comparison range, or null when it has no counted day. The day
 * that matches an unfinished today counts only up to the clock time of `nowMs`.
 */
export function calculatePreviousAverage(report: SummedReport, nowMs: number): number | null {
  const summary = summarizeDays(report.previousDays, report);
  const lastDay = report.previousDays.at(-1);
  if (!summary || !lastDay) return null;

  const cutoffMs = addDays(nowMs, countDaysBetween(report.today, lastDay.date)).getTime();
  const laterValues = report.previousHours.map((hour) => {
    const laterMs = getOverlapMs(hour, { startMs: cutoffMs, endMs: Infinity });
    return (hour.value * laterMs) / (hour.endMs - hour.startMs);
  });
  return Math.max(0, summary.total - computeSum(laterValues)) / summary.count;
}
