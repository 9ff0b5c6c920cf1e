import { and, desc, eq, gte, lt } from 'drizzle-orm';

import { computeSum } from '@/domain/arrays';
import { getOverlapMs, type TimeRange } from '@/domain/time';
import { sumDurationsMs } from '@/domain/walks/time-ranges';

import type { Session } from '../database';
import { walks } from '../schema/walks';
import { listActiveIntervals } from './walk-logs';
import type { Walk } from './walks';

type WalkTotals = Pick<Walk, 'steps' | 'distanceM' | 'kcal' | 'durationSec'>;
type TimedWalk = WalkTotals & Pick<Walk, 'id' | 'startedAtMs' | 'endedAtMs'>;

/** Sums the share of each finished walk that falls in `range`, split by active time. */
export async function sumWalkTotals(session: Session, range: TimeRange): Promise<WalkTotals> {
  const totals: WalkTotals = { steps: 0, distanceM: 0, kcal: 0, durationSec: 0 };
  for (const walk of await listOverlappingWalks(session, range)) {
    const share = await measureShare(session, walk, range);
    totals.steps += share * walk.steps;
    totals.distanceM += share * walk.distanceM;
    totals.kcal += share * walk.kcal;
    totals.durationSec += share * walk.durationSec;
  }
  return totals;
}

/** Walks never overlap, so only the last one that started before `range` can reach into it. */
export async function listOverlappingWalks(
  session: Session,
  range: TimeRange,
): Promise<TimedWalk[]> {
  const { id, startedAtMs, endedAtMs, steps, distanceM, kcal, durationSec } = walks;
  const columns = { id, startedAtMs, endedAtMs, steps, distanceM, kcal, durationSec };
  const isFinished = eq(walks.status, 'finished');
  const earlierWalks = await session
    .select(columns)
    .from(walks)
    .where(and(isFinished, lt(startedAtMs, range.startMs)))
    .orderBy(desc(startedAtMs))
    .limit(1);
  const startedWalks = await session
    .select(columns)
    .from(walks)
    .where(and(isFinished, gte(startedAtMs, range.startMs), lt(startedAtMs, range.endMs)));
  return [...earlierWalks.filter((walk) => walk.endedAtMs > range.startMs), ...startedWalks];
}

async function measureShare(session: Session, walk: TimedWalk, range: TimeRange): Promise<number> {
  if (walk.startedAtMs >= range.startMs && walk.endedAtMs <= range.endMs) return 1;
  const intervals = await listActiveIntervals(session, walk.id);
  const overlapMs = computeSum(intervals.map((interval) => getOverlapMs(interval, range)));
  return overlapMs > 0 ? overlapMs / sumDurationsMs(intervals) : 0;
}
