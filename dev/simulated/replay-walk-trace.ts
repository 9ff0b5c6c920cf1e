import type { WalkTrace } from '../walk-trace';
import type { SimulatedPhone } from './simulated-phone';

interface ReplayEvent {
  deliveryMs: number;
  deliver(): unknown;
}

/** Plays `trace` through the simulated sensors from the current time, moving the clock with it. */
export async function replayWalkTrace(phone: SimulatedPhone, trace: WalkTrace): Promise<void> {
  const shiftMs = phone.clock.now() - trace.startTimestampMs;
  const events = [
    ...listFixEvents(phone, trace, shiftMs),
    ...listStepEvents(phone, trace),
    { deliveryMs: trace.endTimestampMs, deliver: () => {} },
  ].sort((first, second) => first.deliveryMs - second.deliveryMs);
  for (const { deliveryMs, deliver } of events) {
    phone.clock.setTime(Math.max(phone.clock.now(), deliveryMs + shiftMs));
    await deliver();
  }
}

/** An out-of-order fix is delivered straight after the fix that precedes it in the file. */
function listFixEvents(phone: SimulatedPhone, trace: WalkTrace, shiftMs: number): ReplayEvent[] {
  let deliveryMs = trace.startTimestampMs;
  return trace.fixes.map(({ timestampMs, latitude, longitude, accuracyM }) => {
    deliveryMs = Math.max(deliveryMs, timestampMs);
    const fix = { timestampMs: timestampMs + shiftMs, latitude, longitude, accuracyM };
    return { deliveryMs, deliver: () => phone.locationTracker.deliverFixes([fix]) };
  });
}

function listStepEvents(phone: SimulatedPhone, { stepEvents }: WalkTrace): ReplayEvent[] {
  return stepEvents.map(({ timestampMs, totalSteps }, index) => {
    const stepCount = totalSteps - (stepEvents[index - 1]?.totalSteps ?? 0);
    return { deliveryMs: timestampMs, deliver: () => phone.stepSensor.addSteps(stepCount) };
  });
}
