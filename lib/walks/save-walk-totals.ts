import { DisplayRoute } from '@/domain/distance/display-route';
import { measureWalk } from '@/domain/distance/measure-walk';
import type { TimeRange } from '@/domain/time';
import { toWalkerProfile, toWalkRecord, type WalkLog } from '@/domain/walks/walk-log';
import { computeWalkKcal } from '@/domain/walks/walk-types';

import type { Session } from '../database/database';
import { updateWalk, type Walk } from '../database/repositories/walks';

/** Measures `log`, saves `walk` as finished with the result, and returns the walk's time range. */
export async function saveWalkTotals(
  session: Session,
  walk: Walk,
  log: WalkLog,
): Promise<TimeRange> {
  const measurement = measureWalk(toWalkRecord(log), toWalkerProfile(walk));
  const durationSec = Math.floor(measurement.durationSec);
  const endedAtMs = log.activeIntervals.at(-1)?.endMs ?? walk.startedAtMs;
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
  return { startMs: walk.startedAtMs, endMs: endedAtMs };
}
