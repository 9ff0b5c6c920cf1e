import type { Profile } from '@/domain/profile';
import { findProfile, insertProfile } from '@/lib/database/repositories/profile';
import { runWhileStopped } from '@/lib/runtime/run-while-stopped';
import type { Runtime } from '@/lib/runtime/runtime';

import { insertSampleHistory } from './history';
import { insertSamplePlans } from './plans';
import { SAMPLE_PROFILE } from './profile';
import { insertSampleWalks } from './walks';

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
      const options = { nowMs: runtime.services.clock.now(), dayCount: request.dayCount, profile };
      await insertSampleHistory(session, options);
      await insertSamplePlans(session, options);
      await insertSampleWalks(session, options);
    }),
  );
}
