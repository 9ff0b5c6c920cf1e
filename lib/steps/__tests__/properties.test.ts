import fc from 'fast-check';

import { selectSamples, sumSteps } from '@/domain/activity/step-samples';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { setTimeZone } from '@/test/time-zone';

import { delayHistory, StepScenario } from './step-test-helpers';

const TIME_ZONES = [
  'Europe/London',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const MAX_LAG_MS = 10 * MINUTE_MS;

const ACTIONS = {
  async takeSteps(app, stepCount) {
    await app.advanceTime(1000);
    app.phone.stepSensor.addSteps(stepCount);
    await app.advanceTime(1);
  },
  wait: (app, durationMs) => app.advanceTime(durationMs),
  setPaused: (app, isPaused) => app.setPaused(isPaused),
  setForeground: (app, isForeground) => app.setForeground(isForeground),
  changeZone: async (_app, timeZone) => setTimeZone(timeZone),
  async killAndRelaunch(app, closedMs) {
    await app.kill();
    await app.walk(17);
    await app.advanceTime(closedMs);
    await app.launch();
  },
};

const createAction = (name, argument) => fc.tuple(fc.constant(name), argument);
const actionArbitrary = fc.oneof(
  { arbitrary: createAction('takeSteps', fc.integer({ min: 1, max: 3000 })), weight: 4 },
  createAction('wait', fc.constantFrom(3000, 11_000, 7 * MINUTE_MS, 2 * HOUR_MS)),
  createAction('setPaused', fc.boolean()),
  createAction('setForeground', fc.boolean()),
  createAction('changeZone', fc.constantFrom(...TIME_ZONES)),
  createAction('killAndRelaunch', fc.constantFrom(0, 3 * HOUR_MS, 11 * HOUR_MS)),
);

function listTrueSamples(app) {
  const { samples } = app.phone.stepSensor.history;
  return samples.map(({ timestampMs, steps }) => ({ startMs: timestampMs, steps }));
}

test('no sequence of pauses, kills and zone changes loses or repeats a step', async () => {
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { minLength: 10, maxLength: 25 }),
    fc.constantFrom(0, MAX_LAG_MS),
    async (actions, lagMs) => {
      setTimeZone('Europe/London');
      // Two minutes before the day on which the clocks go forward.
      const app = await StepScenario.create({ now: '2027-03-27T23:58' });
      delayHistory(app.phone.stepSensor, lagMs);
      await app.launch();
      for (const [name, argument] of actions) {
        await ACTIONS[name](app, argument);
        const trueSteps = sumSteps(selectSamples(listTrueSamples(app), app.today));
        expect(app.today.steps).toBeLessThanOrEqual(trueSteps);
      }
      await app.advanceTime(MAX_LAG_MS + 1);
      await app.kill();
      await app.launch();

      const days = await app.listDays();
      expect(sumSteps(days)).toBe(sumSteps(listTrueSamples(app)));
      for (const day of days) {
        expect(day.steps).toBe(sumSteps(selectSamples(listTrueSamples(app), day)));
        expect(await app.sumHours(day.date)).toBe(day.steps);
      }
      await app.runtime.stop();
    },
  );
  await fc.assert(property, { numRuns: 25 });
});
