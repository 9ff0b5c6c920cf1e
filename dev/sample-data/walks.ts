import { desc, eq } from 'drizzle-orm';

import { addDaysToKey, toDateKey } from '@/domain/date-keys';
import { type DateKey, MINUTE_MS } from '@/domain/time';
import type { Session } from '@/lib/database/database';
import { findWalk } from '@/lib/database/repositories/walks';
import { hourlySteps } from '@/lib/database/schema/activity';
import { recalculateDays } from '@/lib/steps/recalculate-days';

import { insertFinishedWalk } from './finished-walk';
import type { SampleOptions } from './sample-options';
import { createSeededRandom } from './seeded-random';
import { buildSampleWalkRecord } from './walk-record';

const WALK = { type: 'walk', speedMps: 1.4, stepsPerMinute: 114 } as const;
const RUN = { type: 'run', speedMps: 2.7, stepsPerMinute: 162 } as const;
const HIKE = { type: 'hike', speedMps: 1.15, stepsPerMinute: 100 } as const;
const SAMPLE_WALKS = [
  { daysAgo: 1, ...WALK },
  { daysAgo: 2, ...HIKE },
  { daysAgo: 4, ...WALK },
  { daysAgo: 5, ...RUN },
  { daysAgo: 8, ...WALK },
  { daysAgo: 11, ...WALK },
  { daysAgo: 15, ...HIKE },
  { daysAgo: 19, ...WALK },
  { daysAgo: 26, ...RUN },
  { daysAgo: 33, ...WALK },
  { daysAgo: 45, ...WALK },
  { daysAgo: 58, ...WALK },
];

/** Adds walks to earlier days of the sample history, each in its day's most active hour. */
export async function insertSampleWalks(session: Session, options: SampleOptions): Promise<void> {
  for (const { daysAgo, type, ...gait } of SAMPLE_WALKS) {
    if (daysAgo >= options.dayCount) return;
    const id = `sample-walk-${daysAgo}`;
    const hour = await findPeakHour(session, addDaysToKey(toDateKey(options.nowMs), -daysAgo));
    if (!hour || (await findWalk(session, id))) continue;

    const random = createSeededRandom(daysAgo);
    const startMs = hour.startMs + Math.floor(10 * random()) * MINUTE_MS;
    const minuteCount = Math.min(50, Math.ceil((0.9 * hour.sensorSteps) / gait.stepsPerMinute));
    const record = buildSampleWalkRecord({
      startMs,
      minuteCount,
      fixIntervalSec: 5,
      random,
      ...gait,
    });
    await insertFinishedWalk(session, { id, type, record });
    await recalculateDays(session, { startMs, endMs: startMs + minuteCount * MINUTE_MS });
  }
}

function findPeakHour(
  session: Session,
  date: DateKey,
): Promise<typeof hourlySteps.$inferSelect | undefined> {
  return session
    .select()
    .from(hourlySteps)
    .where(eq(hourlySteps.date, date))
    .orderBy(desc(hourlySteps.sensorSteps))
    .get();
}
