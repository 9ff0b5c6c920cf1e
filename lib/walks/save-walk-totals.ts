import { DisplayRoute } from '@/domain/distance/display-route';
import { measureWalk } from '@/domain/distance/measure-walk';
import type { TimeRange } from '@/domain/time';
import { removeIdlePeriods } from '@/domain/walks/idle-periods';
import { toWalkerProfile, toWalkRecord, type WalkLog } from '@/domain/walks/walk-log';
import { computeWalkKcal } from '@/domain/walks/walk-types';

import type { Session } from '../database/database';
import { replaceActiveIntervals } from '../database/repositories/walk-logs';
import { updateWalk, type Walk } from '../database/repositories/walks';

/**
 * Measures `log` without its idle periods, saves `walk` as finished with the result, and returns
 * the time range whose days need recalculating.
 */
export async function saveWalkTotals(
  session: Session,
  walk: Walk,
  log: WalkLog,
): Promise<TimeRange> {
  const record = toWalkRecord(log);
  const activeIntervals = removeIdlePeriods(record);
  await replaceActiveIntervals(session, walk.id, activeIntervals);
  const measurement = measureWalk({ ...record, activeIntervals }, toWalkerProfile(walk));
  const durationSec = Math.floor(measurement.durationSec);
  const endedAtMs = activeIntervals.at(-1)?.endMs ?? walk.startedAtMs;
  await updateWalk(session, walk.id, {
    status: 'finished',
    endedAtMs,
    durationSec,
    distanceM: measurement.distanceM,
    steps: measurement.steps,
    learnedStrideM: measurement.learnedStrideM,
    kcal: computeWalkKcal(walk.type, walk.weightKg, durationSec),
    thumbnailRoute: new DisplayRoute(log.fixes).createThumbnail(),
  });
  return { startMs: walk.startedAtMs, endMs: Math.max(endedAtMs, walk.endedAtMs) };
}
