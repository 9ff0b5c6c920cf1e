import { and, desc, eq, getTableColumns, inArray, lt, max, type SQL } from 'drizzle-orm';

import type { Plan, PlanDay, PlanSummary } from '@/domain/plans/plan';

import type { Session } from '../database';
import { planDays, plans, segments } from '../schema/plans';
import { walks } from '../schema/walks';

/** The tables that hold a plan, for the `tables` of a query. */
export const PLAN_TABLES = [plans, planDays, segments];

export async function findPlanDay(session: Session, planDayId: string): Promise<PlanDay | null> {
  const [day] = await listPlanDays(session, eq(planDays.id, planDayId));
  return day ?? null;
}

/** Returns the plan with the highest week index, which is either active or completed. */
export async function findCurrentPlan(session: Session): Promise<Plan | null> {
  const planId = await findCurrentPlanId(session);
  return planId === null ? null : findPlan(session, eq(plans.id, planId));
}

export async function findCurrentPlanId(session: Session): Promise<string | null> {
  const row = await session
    .select({ id: plans.id })
    .from(plans)
    .orderBy(desc(plans.weekIndex))
    .limit(1)
    .get();
  return row?.id ?? null;
}

export function findPlanByWeek(session: Session, weekIndex: number): Promise<Plan | null> {
  return findPlan(session, eq(plans.weekIndex, weekIndex));
}

/** Lists at most `limit` plans that precede `beforeWeekIndex`, newest first. */
export function listPlanSummaries(
  session: Session,
  { beforeWeekIndex, limit }: { beforeWeekIndex: number; limit: number },
): Promise<PlanSummary[]> {
  const isDoneDay = and(eq(planDays.planId, plans.id), eq(planDays.status, 'done'));
  return session
    .select({ ...getTableColumns(plans), doneDayCount: session.$count(planDays, isDoneDay) })
    .from(plans)
    .where(lt(plans.weekIndex, beforeWeekIndex))
    .orderBy(desc(plans.weekIndex))
    .limit(limit);
}

/** Returns when the plan's most recent done session ended, or null when no day is done. */
export async function findLastDoneAtMs(session: Session, planId: string): Promise<number | null> {
  const row = await session
    .select({ endedAtMs: max(walks.endedAtMs) })
    .from(planDays)
    .innerJoin(walks, eq(walks.id, planDays.walkId))
    .where(and(eq(planDays.planId, planId), eq(planDays.status, 'done')))
    .get();
  return row?.endedAtMs ?? null;
}

export async function markCompletionCelebrated(session: Session, planId: string): Promise<void> {
  await session.update(plans).set({ completionCelebrated: true }).where(eq(plans.id, planId));
}

export async function insertPlan(session: Session, { days, ...plan }: Plan): Promise<void> {
  await session.insert(plans).values(plan);
  await session.insert(planDays).values(days);
  await session.insert(segments).values(days.flatMap((day) => day.segments));
}

async function findPlan(session: Session, condition: SQL): Promise<Plan | null> {
  const plan = await session.select().from(plans).where(condition).get();
  return plan ? { ...plan, days: await listPlanDays(session, eq(planDays.planId, plan.id)) } : null;
}

async function listPlanDays(session: Session, condition: SQL): Promise<PlanDay[]> {
  const days = await session.select().from(planDays).where(condition).orderBy(planDays.dayNumber);
  const dayIds = days.map((day) => day.id);
  const daySegments = await session
    .select()
    .from(segments)
    .where(inArray(segments.planDayId, dayIds))
    .orderBy(segments.order);
  return days.map((day) => ({
    ...day,
    segments: daySegments.filter((segment) => segment.planDayId === day.id),
  }));
}
