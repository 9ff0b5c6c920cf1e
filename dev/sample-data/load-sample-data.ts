import type { Profile } from '@/domain/profile';
import type { Session } from '@/lib/database/database';
import { findCurrentPlanId, insertPlan } from '@/lib/database/repositories/plans';
import { findProfile, insertProfile } from '@/lib/database/repositories/profile';
import { runWhileStopped } from '@/lib/runtime/run-while-stopped';
import type { Runtime } from '@/lib/runtime/runtime';

import { insertSampleHistory } from './history';
import { buildSamplePlans } from './plans';
import { SAMPLE_PROFILE } from './profile';
import type { SampleOptions } from './sample-options';
import { buildSampleWalks, insertSampleWalks } from './walks';

const PLAN_WEEK_COUNT = 2;

export interface SampleDataRequest {
  /** 0 creates only the profile, which skips onboarding. */
  dayCount: number;
  profile?: Partial<Profile>;
}

/** Adds sample data in one transaction, with the services stopped so that they reload it. */
export async function loadSampleData(runtime: Runtime, request: SampleDataRequest): Promise<void> {
  await runWhileStopped(runtime, () =>
    runtime.database.write(async (session) => {
      const storedProfile = await findProfile(session);
      const profile = storedProfile ?? { ...SAMPLE_PROFILE, ...request.profile };
      if (!storedProfile) await insertProfile(session, profile);
      if (request.dayCount === 0) return;
      const nowMs = runtime.services.clock.now();
      await insertSampleData(session, { nowMs, dayCount: request.dayCount, profile });
    }),
  );
}

async function insertSampleData(session: Session, options: SampleOptions): Promise<void> {
  const hasPlan = (await findCurrentPlanId(session)) !== null;
  const plans = hasPlan ? [] : buildSamplePlans(options.nowMs, PLAN_WEEK_COUNT);
  const walks = buildSampleWalks(options, plans);
  const walkSteps = walks.flatMap(({ record }) => record.stepIntervals);
  await insertSampleHistory(session, options, walkSteps);
  for (const plan of plans) await insertPlan(session, plan);
  await insertSampleWalks(session, walks);
}
