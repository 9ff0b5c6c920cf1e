import { and, eq, gt, max, sql } from 'drizzle-orm';

import type { ActiveInterval, RouteFix, StepInterval } from '@/domain/distance/types';
import { STEP_SOURCES, type StepLog } from '@/domain/walks/step-log';
import { createEmptyLog, type WalkLog } from '@/domain/walks/walk-log';

import { insertInBatches, splitIntoBatches } from '../batches';
import type { Session } from '../database';
import { routePoints, walkIntervals, walkSteps } from '../schema/walks';

export async function loadWalkLog(session: Session, walkId: string): Promise<WalkLog> {
  return {
    fixes: await listRouteFixes(session, walkId),
    activeIntervals: await listActiveIntervals(session, walkId),
    steps: await loadStepLog(session, walkId),
  };
}

/** Returns every stored route point, in time order. */
export function listRouteFixes(session: Session, walkId: string): Promise<RouteFix[]> {
  const { timestampMs, sectionIndex, latitude, longitude, accuracyM } = routePoints;
  return session
    .select({ timestampMs, sectionIndex, latitude, longitude, accuracyM })
    .from(routePoints)
    .where(eq(routePoints.walkId, walkId))
    .orderBy(timestampMs);
}

export function listActiveIntervals(session: Session, walkId: string): Promise<ActiveInterval[]> {
  const { startMs, endMs, isMapOn } = walkIntervals;
  return session
    .select({ startMs, endMs, isMapOn })
    .from(walkIntervals)
    .where(eq(walkIntervals.walkId, walkId))
    .orderBy(startMs);
}

export async function loadStepLog(session: Session, walkId: string): Promise<StepLog> {
  const rows = await session
    .select()
    .from(walkSteps)
    .where(eq(walkSteps.walkId, walkId))
    .orderBy(walkSteps.source, walkSteps.startMs);
  const stepLog: StepLog = { live: [], history: [] };
  for (const { source, startMs, endMs, steps } of rows) {
    stepLog[source].push({ startMs, endMs, steps });
  }
  return stepLog;
}

export async function getLiveDistanceM(session: Session, walkId: string): Promise<number> {
  const row = await session
    .select({ distanceM: max(walkIntervals.liveDistanceM) })
    .from(walkIntervals)
    .where(eq(walkIntervals.walkId, walkId))
    .get();
  return row?.distanceM ?? 0;
}

/** Stores the entries of `log`. An entry that is already stored is updated, never duplicated. */
export async function upsertWalkLog(
  session: Session,
  walkId: string,
  log: WalkLog,
  liveDistanceM = 0,
): Promise<void> {
  const pointRows = log.fixes.map((fix) => ({ walkId, ...fix }));
  const intervalRows = log.activeIntervals.map((range) => ({ walkId, liveDistanceM, ...range }));
  const stepRows = STEP_SOURCES.flatMap((source) =>
    log.steps[source].map((interval) => ({ walkId, source, ...interval })),
  );
  const endMs = sql`excluded.end_ms`;
  for (const rows of splitIntoBatches(pointRows)) {
    await session.insert(routePoints).values(rows).onConflictDoNothing();
  }
  for (const rows of splitIntoBatches(intervalRows)) {
    await session
      .insert(walkIntervals)
      .values(rows)
      .onConflictDoUpdate({
        target: [walkIntervals.walkId, walkIntervals.startMs],
        set: { endMs, isMapOn: sql`excluded.is_map_on`, liveDistanceM },
      });
  }
  for (const rows of splitIntoBatches(stepRows)) {
    await session
      .insert(walkSteps)
      .values(rows)
      .onConflictDoUpdate({
        target: [walkSteps.walkId, walkSteps.source, walkSteps.startMs],
        set: { endMs, steps: sql`excluded.steps` },
      });
  }
}

export async function replaceStepHistory(
  session: Session,
  walkId: string,
  history: readonly StepInterval[],
): Promise<void> {
  const source = 'history' as const;
  await session
    .delete(walkSteps)
    .where(and(eq(walkSteps.walkId, walkId), eq(walkSteps.source, source)));
  await insertInBatches(
    session,
    walkSteps,
    history.map((bucket) => ({ walkId, source, ...bucket })),
  );
}

export async function replaceActiveIntervals(
  session: Session,
  walkId: string,
  activeIntervals: ActiveInterval[],
): Promise<void> {
  await session.delete(walkIntervals).where(eq(walkIntervals.walkId, walkId));
  await upsertWalkLog(session, walkId, { ...createEmptyLog(), activeIntervals });
}

/** Deletes the route points and step counts that follow `endMs`. */
export async function deleteSamplesAfter(
  session: Session,
  walkId: string,
  endMs: number,
): Promise<void> {
  await session
    .delete(routePoints)
    .where(and(eq(routePoints.walkId, walkId), gt(routePoints.timestampMs, endMs)));
  await session
    .delete(walkSteps)
    .where(and(eq(walkSteps.walkId, walkId), gt(walkSteps.startMs, endMs)));
}
