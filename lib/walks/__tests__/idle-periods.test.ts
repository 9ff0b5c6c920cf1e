import { HOUR_MS } from '@/domain/time';

import { createHarness } from './recorder-harness';

let harness;

beforeEach(async () => {
  harness = await createHarness({ now: '2027-01-10T21:00' });
});

async function walkThenIdle(idleMs) {
  await harness.startWalk({ isMapOn: false });
  await harness.setForeground(false);
  harness.walkWhileSuspended(30, 100);
  harness.phone.clock.advance(idleMs);
  harness.walkWhileSuspended(1, 20);
  await harness.setForeground(true);
  return harness.finish();
}

test('a walk left recording overnight counts only the time on foot', async () => {
  expect(await walkThenIdle(10 * HOUR_MS)).toMatchObject({ durationSec: 31 * 60, steps: 3020 });
});

test('a walk left recording overnight stays on the day on which it was walked', async () => {
  await walkThenIdle(10 * HOUR_MS);

  expect((await harness.readDay('2027-01-10')).activeMin).toBe(31);
});

test('a rest of an hour is part of the walk', async () => {
  expect((await walkThenIdle(HOUR_MS)).durationSec).toBe(91 * 60);
});
