import type { Day } from '@/domain/activity/day';
import { type ActivityHour, distributeDayTotal, sumByHour } from '@/domain/reports/hours';
import type { HourValue, SummedMetric } from '@/domain/reports/report';

import type { Session } from '../database/database';
import { listHourlySteps } from '../database/repositories/hourly-steps';
import { listOverlappingWalks, sumWalkTotals } from '../database/repositories/walk-totals';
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

  const dayWalks = await listOverlappingWalks(session, day);
  const hours: ActivityHour[] = [];
  for (const { value: steps, ...range } of stepHours) {
    const hasWalk = dayWalks.some(
      (walk) => walk.startedAtMs < range.endMs && walk.endedAtMs > range.startMs,
    );
    hours.push({
      ...range,
      steps,
      walks: hasWalk ? await sumWalkTotals(session, range) : undefined,
    });
  }
  return distributeDayTotal(metric, day, hours);
}
