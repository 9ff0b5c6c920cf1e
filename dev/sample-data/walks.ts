import { addDaysToKey, getLocalDayRange, toDateKey } from '@/domain/date-keys';
import type { Plan, PlanDay } from '@/domain/plans/plan';
import { getTargetCadenceSpm } from '@/domain/sessions/effort';
import { buildTimeline, type SegmentSkip } from '@/domain/sessions/timeline';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { WalkType } from '@/domain/walks/walk-types';
import type { Session } from '@/lib/database/database';
import { insertSegmentSkip } from '@/lib/database/repositories/sessions';
import { findWalk } from '@/lib/database/repositories/walks';
import { settleSession } from '@/lib/sessions/settle-session';
import { recalculateDays } from '@/lib/steps/recalculate-days';

import { type FinishedWalk, insertFinishedWalk } from './finished-walk';
import type { SampleOptions } from './sample-options';
import { createSeededRandom } from './seeded-random';
import { buildSampleWalkRecord, type SampleLeg } from './walk-record';

const GAITS = {
  walk: { speedMps: 1.4, stepsPerMinute: 114 },
  run: { speedMps: 2.7, stepsPerMinute: 162 },
  hike: { speedMps: 1.15, stepsPerMinute: 100 },
};
const FREE_WALKS = [
  { daysAgo: 1, hour: 12, type: 'walk', minuteCount: 31 },
  { daysAgo: 2, hour: 10, type: 'hike', minuteCount: 44 },
  { daysAgo: 4, hour: 7, type: 'walk', minuteCount: 27 },
  { daysAgo: 8, hour: 7, type: 'run', minuteCount: 19 },
  { daysAgo: 11, hour: 12, type: 'walk', minuteCount: 24 },
  { daysAgo: 15, hour: 10, type: 'hike', minuteCount: 68 },
  { daysAgo: 19, hour: 18, type: 'walk', minuteCount: 35 },
  { daysAgo: 26, hour: 7, type: 'run', minuteCount: 17 },
  { daysAgo: 33, hour: 12, type: 'walk', minuteCount: 22 },
  { daysAgo: 45, hour: 18, type: 'walk', minuteCount: 29 },
  { daysAgo: 58, hour: 7, type: 'walk', minuteCount: 26 },
] as const;
const SESSION_HOUR = 18;
/** A skipped day's main set is skipped after this time. */
const SKIPPED_MAIN_SET_SEC = 150;
/** On this day of each plan the warm-up is skipped, which still counts as done. */
const SKIPPED_WARMUP = { dayNumber: 2, afterSec: 90 };

export interface SampleWalk extends FinishedWalk {
  skips: SegmentSkip[];
}

interface WalkOutline {
  daysAgo: number;
  hour: number;
  type: WalkType;
  legs: SampleLeg[];
  planDayId?: string;
  skips?: SegmentSkip[];
}

/** Returns the free walks, and a session for each day of `plans` that is done or skipped. */
export function buildSampleWalks({ nowMs, dayCount }: SampleOptions, plans: Plan[]): SampleWalk[] {
  const freeWalks = FREE_WALKS.map(({ minuteCount, ...walk }) => ({
    ...walk,
    legs: Array.from({ length: minuteCount }, (_, minute) => {
      const { speedMps, stepsPerMinute } = GAITS[walk.type];
      const speedFactor = 1 + 0.08 * Math.sin(minute / 6 + walk.daysAgo);
      return { durationSec: 60, speedMps: speedFactor * speedMps, stepsPerMinute };
    }),
  }));
  const sessions = plans.flatMap(({ createdAtMs, days }) => {
    const planAgeDays = Math.round((nowMs - createdAtMs) / (24 * HOUR_MS));
    return days
      .filter((day) => day.status !== 'pending')
      .map((day) => outlineSession(day, planAgeDays + 1 - day.dayNumber));
  });
  return [...freeWalks, ...sessions]
    .filter(({ daysAgo }) => daysAgo < dayCount)
    .map((outline) => buildWalk(outline, nowMs));
}

/** Stores `walks` as the recorder does, except those that an earlier load stored. */
export async function insertSampleWalks(session: Session, walks: SampleWalk[]): Promise<void> {
  for (const { skips, ...walk } of walks) {
    if (await findWalk(session, walk.id)) continue;
    const range = await insertFinishedWalk(session, walk);
    for (const skip of skips) await insertSegmentSkip(session, walk.id, skip);
    await settleSession(session, walk.id);
    await recalculateDays(session, range);
  }
}

function outlineSession(day: PlanDay, daysAgo: number): WalkOutline {
  const skips = listSkips(day);
  const legs = buildTimeline(day.segments, skips).map(({ segment, startSec, endSec }) => ({
    durationSec: endSec - startSec,
    speedMps: 1000 / segment.targetPaceSecPerKm,
    stepsPerMinute: getTargetCadenceSpm(segment.targetPaceSecPerKm),
  }));
  return { daysAgo, hour: SESSION_HOUR, type: 'session', legs, planDayId: day.id, skips };
}

function listSkips({ status, dayNumber, segments: [warmup, main] }: PlanDay): SegmentSkip[] {
  if (!warmup || !main) return [];
  if (status === 'skipped') {
    return [{ segmentId: main.id, activeSec: warmup.durationSec + SKIPPED_MAIN_SET_SEC }];
  }
  return dayNumber === SKIPPED_WARMUP.dayNumber
    ? [{ segmentId: warmup.id, activeSec: SKIPPED_WARMUP.afterSec }]
    : [];
}

function buildWalk(outline: WalkOutline, nowMs: number): SampleWalk {
  const { daysAgo, hour, type, legs, planDayId, skips = [] } = outline;
  const random = createSeededRandom(24 * daysAgo + hour);
  const day = getLocalDayRange(addDaysToKey(toDateKey(nowMs), -daysAgo));
  const startMs = day.startMs + hour * HOUR_MS + Math.floor(15 * random()) * MINUTE_MS;
  const record = buildSampleWalkRecord({ startMs, legs, fixIntervalSec: 5, random });
  return { id: `sample-${type}-${daysAgo}`, type, planDayId, record, skips };
}
