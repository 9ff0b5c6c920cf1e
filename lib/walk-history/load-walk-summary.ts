import type { PlanDay } from '@/domain/plans/plan';
import { type PersonalBest, selectPersonalBest } from '@/domain/walk-history/personal-best';

import type { Session } from '../database/database';
import { findPlanDay } from '../database/repositories/plans';
import { compareWithEarlierWalks } from '../database/repositories/walk-history';
import { findWalk, type Walk } from '../database/repositories/walks';
import { loadWalkTrack, type WalkTrack } from '../walks/load-walk-track';

export interface WalkSummary extends WalkTrack {
  walk: Walk;
  planDay: PlanDay | null;
  personalBest: PersonalBest | null;
}

/** Returns null unless a finished walk has the id `walkId`. */
export async function loadWalkSummary(
  session: Session,
  walkId: string,
): Promise<WalkSummary | null> {
  const walk = await findWalk(session, walkId);
  if (walk?.status !== 'finished') return null;
  return {
    walk,
    ...(await loadWalkTrack(session, walk)),
    planDay: walk.planDayId === null ? null : await findPlanDay(session, walk.planDayId),
    personalBest: selectPersonalBest(walk.distanceM, await compareWithEarlierWalks(session, walk)),
  };
}
