import { buildPlan } from '@/domain/plans/build-plan';
import type { GeneratedDay } from '@/domain/plans/generated-plan';
import type { Plan, PlanChoice } from '@/domain/plans/plan';
import { deriveEntitlement, getPlanAccess, type PlanAccess } from '@/domain/purchases/entitlement';

import type { Session } from '../database/database';
import { getStoredEntitlement, spendCredit } from '../database/repositories/entitlement';
import { refreshPlanStatus } from '../database/repositories/plan-progress';
import { insertPlan } from '../database/repositories/plans';

/** The state in which a plan was requested. */
export interface PlanOrder {
  choice: PlanChoice;
  previousPlan: Plan | null;
  requestedAtMs: number;
}

/** Uses the time of the request, so that Premium that expires during it still pays for the plan. */
export async function readPlanAccess(session: Session, order: PlanOrder): Promise<PlanAccess> {
  const entitlement = deriveEntitlement(await getStoredEntitlement(session), order.requestedAtMs);
  return getPlanAccess(entitlement, order.previousPlan !== null);
}

/**
 * Saves the plan, spends its credit and archives an unfinished previous plan. Call it in one
 * write. Returns false, having changed nothing, when nothing unlocks the plan any more.
 */
export async function savePlan(
  session: Session,
  order: PlanOrder & { generatedDays: GeneratedDay[] },
  createId: () => string,
): Promise<boolean> {
  const access = await readPlanAccess(session, order);
  if (access === 'locked') return false;
  const unlockedBy = access === 'credit' ? await spendCredit(session, order.requestedAtMs) : access;
  const plan = buildPlan({ ...order, unlockedBy, createdAtMs: order.requestedAtMs }, createId);
  await insertPlan(session, plan);
  if (order.previousPlan) await refreshPlanStatus(session, order.previousPlan.id);
  return true;
}
