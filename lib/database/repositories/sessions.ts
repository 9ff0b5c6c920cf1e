import { eq } from 'drizzle-orm';

import type { PlanDay } from '@/domain/plans/plan';
import { buildTimeline, type SegmentSkip, type Timeline } from '@/domain/sessions/timeline';

import type { Session } from '../database';
import { segmentSkips } from '../schema/sessions';
import { findPlanDay } from './plans';
import { findWalk, type Walk } from './walks';

/** A walk that follows a plan day. */
export interface SessionWalk {
  walk: Walk;
  day: PlanDay;
  timeline: Timeline;
}

/** Returns null for a free walk and for an unknown `walkId`. */
export async function findSessionWalk(
  session: Session,
  walkId: string,
): Promise<SessionWalk | null> {
  const walk = await findWalk(session, walkId);
  const day = walk?.planDayId ? await findPlanDay(session, walk.planDayId) : null;
  if (!walk || !day) return null;
  const skips = await session.select().from(segmentSkips).where(eq(segmentSkips.walkId, walkId));
  return { walk, day, timeline: buildTimeline(day.segments, skips) };
}

export async function insertSegmentSkip(
  session: Session,
  walkId: string,
  skip: SegmentSkip,
): Promise<void> {
  await session.insert(segmentSkips).values({ walkId, ...skip });
}
