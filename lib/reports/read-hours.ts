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

  const dayWalks = await sumWalkTotals(session, day);
  const hours: ActivityHour[] = [];
  for (const { value: steps, ...range } of stepHours) {
    // Without a walk in the day, each hour has the same zero totals and needs no query.
    const walks = dayWalks.durationSec > 0 ? await sumWalkTotals(session, range) : dayWalks;
    hours.push({ ...range, steps, walks });
  }
  return distributeDayTotal(metric, day, hours);
}
