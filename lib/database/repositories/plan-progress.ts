import { and, eq, ne } from 'drizzle-orm';

import { derivePlanStatus } from '@/domain/plans/progress';

import type { Session } from '../database';
import { planDays, plans } from '../schema/plans';
import { walks } from '../schema/walks';
import { findCurrentPlanId } from './plans';

interface SessionResult {
  planDayId: string;
  walkId: string;
  status: 'done' | 'skipped';
}

/** Sets the day's status and updates its plan's. A skipped attempt leaves a done day done. */
export async function recordSessionResult(
  session: Session,
  { planDayId, walkId, status }: SessionResult,
): Promise<void> {
  const isReplaceable = status === 'skipped' ? ne(planDays.status, 'done') : undefined;
  const [day] = await session
    .update(planDays)
    .set({ status, walkId })
    .where(and(eq(planDays.id, planDayId), isReplaceable))
    .returning({ planId: planDays.planId });
  if (day) await refreshPlanStatus(session, day.planId);
}

/**
 * Returns the walk's day to pending, unless another attempt set that day's status.
 * Call it in the transaction that deletes the walk, before the walk row is deleted.
 */
export async function unlinkSessionWalk(session: Session, walkId: string): Promise<void> {
  const walk = await session
    .select({ planDayId: walks.planDayId })
    .from(walks)
    .where(eq(walks.id, walkId))
    .get();
  if (!walk?.planDayId) return;
  const [day] = await session
    .update(planDays)
    .set({ status: 'pending', walkId: null })
    .where(and(eq(planDays.id, walk.planDayId), eq(planDays.walkId, walkId)))
    .returning({ planId: planDays.planId });
  if (day) await refreshPlanStatus(session, day.planId);
}

export async function refreshPlanStatus(session: Session, planId: string): Promise<void> {
  const days = await session
    .select({ status: planDays.status })
    .from(planDays)
    .where(eq(planDays.planId, planId));
  const isCurrentPlan = (await findCurrentPlanId(session)) === planId;
  await session
    .update(plans)
    .set({ status: derivePlanStatus(days, isCurrentPlan) })
    .where(eq(plans.id, planId));
}
