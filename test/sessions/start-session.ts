import { buildSamplePlan } from '@/dev/sample-data/plans';
import { SimulatedWalker } from '@/dev/simulated/walk-simulation';
import { insertPlan } from '@/lib/database/repositories/plans';
import { startRuntime } from '@/lib/runtime/runtime';

import { createTestPhone, seedDatabase } from '../test-phone';
import { buildSegments } from './sample-segments';

/** A warm-up of 60 s, a main set of 240 s at 720 s/km and a cool-down of 60 s. */
const SHORT_DURATIONS_SEC = [60, 240, 60];

/** Creates a phone with a plan whose first pending day is short, and has the id "day". */
export async function createPhoneWithPlan({ dayStatuses = [], ...phoneOptions } = {}) {
  const phone = await createTestPhone(phoneOptions);
  const plan = buildSamplePlan({ dayStatuses });
  const day = plan.days[dayStatuses.length];
  Object.assign(day, { id: 'day', segments: buildSegments(SHORT_DURATIONS_SEC) });
  await seedDatabase(phone, (session) => insertPlan(session, plan));
  return phone;
}

/** Starts the runtime and that day's session, with no screen. */
export async function startSession({ locationAccess = 'precise', ...options } = {}) {
  const phone = await createPhoneWithPlan(options);
  phone.locationTracker.state.access = locationAccess;
  const runtime = await startRuntime(phone);
  const walkId = await runtime.walkRecorder.startWalk({ type: 'session', planDayId: 'day' });
  await jest.advanceTimersByTimeAsync(0);
  const walker = new SimulatedWalker(phone, (ms) => jest.advanceTimersByTimeAsync(ms));
  return { phone, runtime, walkId, walker };
}
