import { desc, eq, inArray } from 'drizzle-orm';

import { computeMedian } from '@/domain/arrays';
import type { WalkType } from '@/domain/walks/walk-types';

import type { Session } from '../database';
import { walks } from '../schema/walks';
import { getProfile } from './profile';

export type Walk = typeof walks.$inferSelect;
export type NewWalk = Pick<Walk, 'id' | 'type' | 'planDayId' | 'startedAtMs' | 'isMapOn'>;

const STRIDE_SEARCH_WALK_COUNT = 50;
const STRIDE_SAMPLE_COUNT = 5;

export async function findWalk(session: Session, walkId: string): Promise<Walk | null> {
  return (await session.select().from(walks).where(eq(walks.id, walkId)).get()) ?? null;
}

export async function findUnfinishedWalk(session: Session): Promise<Walk | null> {
  const isUnfinished = inArray(walks.status, ['recording', 'paused']);
  return (await session.select().from(walks).where(isUnfinished).get()) ?? null;
}

export function listWalksWithPendingSteps(session: Session): Promise<Walk[]> {
  return session.select().from(walks).where(eq(walks.hasPendingSteps, true));
}

/** Inserts a recording walk with the profile's body measurements and the learned stride. */
export async function insertWalk(session: Session, newWalk: NewWalk): Promise<Walk> {
  const { heightCm, weightKg } = await getProfile(session);
  const walk: Walk = {
    ...newWalk,
    endedAtMs: newWalk.startedAtMs,
    status: 'recording',
    distanceM: 0,
    durationSec: 0,
    steps: 0,
    kcal: 0,
    skippedSegmentIds: [],
    thumbnailRoute: [],
    heightCm,
    weightKg,
    previousStrideM: await findLearnedStrideM(session, newWalk.type),
    learnedStrideM: null,
    hasPendingSteps: false,
  };
  await session.insert(walks).values(walk);
  return walk;
}

export async function updateWalk(
  session: Session,
  walkId: string,
  changes: Partial<Walk>,
): Promise<void> {
  await session.update(walks).set(changes).where(eq(walks.id, walkId));
}

/** The walk's intervals, steps and route points are deleted by cascade. */
export async function deleteWalkRow(session: Session, walkId: string): Promise<void> {
  await session.delete(walks).where(eq(walks.id, walkId));
}

/** Returns the median stride of the latest GPS walks with the gait of `type`: running or not. */
async function findLearnedStrideM(session: Session, type: WalkType): Promise<number | null> {
  const recentWalks = await session
    .select({ type: walks.type, learnedStrideM: walks.learnedStrideM })
    .from(walks)
    .where(eq(walks.status, 'finished'))
    .orderBy(desc(walks.startedAtMs))
    .limit(STRIDE_SEARCH_WALK_COUNT);
  const stridesM = recentWalks
    .filter((walk) => (walk.type === 'run') === (type === 'run'))
    .flatMap((walk) => walk.learnedStrideM ?? [])
    .slice(0, STRIDE_SAMPLE_COUNT);
  return stridesM.length > 0 ? computeMedian(stridesM) : null;
}
