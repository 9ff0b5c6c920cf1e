import { startOfMonth } from 'date-fns/startOfMonth';
import { and, desc, eq, gte, inArray, lt, type SQL, sql } from 'drizzle-orm';

import { type EarlierWalks, MIN_PACE_RECORD_DISTANCE_M } from '@/domain/walk-history/personal-best';
import type { WalkType } from '@/domain/walks/walk-types';

import type { Session } from '../database';
import { planDays } from '../schema/plans';
import { walks } from '../schema/walks';
import type { Walk } from './walks';

export interface HistoryWalk extends Pick<
  Walk,
  'id' | 'type' | 'startedAtMs' | 'distanceM' | 'durationSec' | 'thumbnailRoute'
> {
  /** The plan day's theme, for a session. */
  theme: string | null;
}

export interface WalkMonth {
  startMs: number;
  /** Newest first, and never empty. */
  walks: HistoryWalk[];
}

const isFinished = eq(walks.status, 'finished');

/** Returns the latest local month before `beforeMs` that has a walk of `type`, or of any type. */
export async function findWalkMonth(
  session: Session,
  beforeMs: number,
  type: WalkType | null,
): Promise<WalkMonth | null> {
  const filter = and(
    isFinished,
    type === null ? undefined : eq(walks.type, type),
    lt(walks.startedAtMs, beforeMs),
  );
  const latestStartMs = await findLatestStartMs(session, filter);
  if (latestStartMs === null) return null;

  const startMs = startOfMonth(latestStartMs).getTime();
  const { id, startedAtMs, distanceM, durationSec, thumbnailRoute } = walks;
  const { theme } = planDays;
  const monthWalks = await session
    .select({ id, type: walks.type, startedAtMs, distanceM, durationSec, thumbnailRoute, theme })
    .from(walks)
    .leftJoin(planDays, eq(planDays.id, walks.planDayId))
    .where(and(filter, gte(startedAtMs, startMs)))
    .orderBy(desc(startedAtMs));
  return { startMs, walks: monthWalks };
}

/** Compares `walk` with earlier ones of its kind. Each search ends at its first match. */
export async function compareWithEarlierWalks(session: Session, walk: Walk): Promise<EarlierWalks> {
  const comparableTypes: WalkType[] =
    walk.type === 'run' || walk.type === 'hike' ? [walk.type] : ['walk', 'session'];
  const isComparable = and(
    isFinished,
    inArray(walks.type, comparableTypes),
    lt(walks.startedAtMs, walk.startedAtMs),
  );
  const isEqualOrFaster = and(
    gte(walks.distanceM, MIN_PACE_RECORD_DISTANCE_M),
    sql`${walks.durationSec} * ${walk.distanceM} <= ${walk.durationSec} * ${walks.distanceM}`,
  );
  const hasMatch = (condition?: SQL): Promise<boolean> =>
    hasWalk(session, and(isComparable, condition));
  return {
    hasAny: await hasMatch(),
    hasEqualOrLonger: await hasMatch(gte(walks.distanceM, walk.distanceM)),
    hasEqualOrFaster: await hasMatch(isEqualOrFaster),
  };
}

/** An ORDER BY would make SQLite read table rows instead of the covering index on the type. */
async function hasWalk(session: Session, filter: SQL | undefined): Promise<boolean> {
  const matches = await session.select({ type: walks.type }).from(walks).where(filter).limit(1);
  return matches.length > 0;
}

async function findLatestStartMs(
  session: Session,
  filter: SQL | undefined,
): Promise<number | null> {
  const [latest] = await session
    .select({ startedAtMs: walks.startedAtMs })
    .from(walks)
    .where(filter)
    .orderBy(desc(walks.startedAtMs))
    .limit(1);
  return latest?.startedAtMs ?? null;
}
