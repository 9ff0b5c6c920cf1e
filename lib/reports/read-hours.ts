import type { Day } from '@/domain/activity/day';
import { type ActivityHour, distributeDayTotal, sumByHour } from '@/domain/reports/hours';
import type { HourValue, SummedMetric } from '@/domain/reports/report';

import type { Session } from '../database/database';
import { listHourlySteps } from '../database/repositories/hourly-steps';
import { sumWalkTotals } from '../database/repositories/walk-totals';
import { listWaterEntries } from '../database/repositories/water';

/** Returns the value of `metric` in each hour of `day`. */
export async function readHours(
  session: Session,
  metric: SummedMetric,
  day: Day,
): Promise<HourValue[]> {
  if (metric === 'water') {
    const entries = await listWaterEntries(session, day.date);
    return sumByHour(
      day,
      entries.map(({ atMs, ml }) => ({ atMs, value: ml })),
    );
  }

  const rows = await listHourlySteps(session, day.date);
  const stepHours = sumByHour(
    day,
    rows.map(({ startMs, steps }) => ({ atMs: startMs, value: steps })),
  );
  if (metric === 'steps') return stepHours;
  return distributeDayTotal(metric, day, await addWalkTotals(session, stepHours));
}

/** Bisects `stepHours`, so that a run of hours without a walk costs one lookup. */
async function addWalkTotals(session: Session, stepHours: HourValue[]): Promise<ActivityHour[]> {
  const walks = await sumWalkTotals(session, {
    startMs: Math.min(...stepHours.map((hour) => hour.startMs)),
    endMs: Math.max(...stepHours.map((hour) => hour.endMs)),
  });
  if (stepHours.length <= 1 || walks.durationSec === 0) {
    return stepHours.map(({ value: steps, ...range }) => ({ ...range, steps, walks }));
  }
  const middleIndex = Math.floor(stepHours.length / 2);
  return [
    ...(await addWalkTotals(session, stepHours.slice(0, middleIndex))),
    ...(await addWalkTotals(session, stepHours.slice(middleIndex))),
  ];
}
