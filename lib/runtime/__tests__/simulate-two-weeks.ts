import { buildSampleDays } from '@/dev/sample-data/plans';
import { grantAllPermissions } from '@/dev/simulated/simulated-phone';
import { SimulatedWalker } from '@/dev/simulated/walk-simulation';
import { combineDateAndTime } from '@/domain/clock-time';
import { listDateKeys } from '@/domain/date-keys';
import { findNextDay } from '@/domain/plans/progress';
import { toStoredValue } from '@/domain/units/conversions';
import { replyWithJson } from '@/test/fakes/plan-server';
import { createTestPhone, killRuntime } from '@/test/test-phone';
import { setTimeZone } from '@/test/time-zone';

import { saveWeight } from '../../body/save-weight';
import { findCurrentPlan } from '../../database/repositories/plans';
import { finishOnboarding } from '../../onboarding/finish-onboarding';
import { createOnboardingState } from '../../onboarding/onboarding-state';
import { changeProfile } from '../../steps/change-profile';
import { saveWaterEntry } from '../../water/save-water-entry';
import { startRuntime } from '../runtime';

/** Monday to Sunday, twice. New York's clocks go forward on 14 March. */
export const DATES = listDateKeys('2027-03-08', '2027-03-21');
export const FINAL_TIME_ZONE = 'America/New_York';
const SEGMENT_DURATION_SEC = 60;

/** What happens in the afternoon of a date, in addition to the daily routine. */
const AFTERNOON_EVENTS = {
  '2027-03-09': recordInterruptedHike,
  '2027-03-11': flyWest,
  '2027-03-13': (app) => logWeight(app, 163.4),
  '2027-03-14': unlockSecondPlan,
  '2027-03-17': raiseStepGoal,
  '2027-03-20': (app) => logWeight(app, 162.1),
};
const SKIPPED_MAIN_SET_DATE = '2027-03-10';
const DATE_WITHOUT_LAUNCH = '2027-03-16';

/**
 * Uses the real runtime in imperial units for `DATES`, from onboarding on. `expectedByDate` holds
 * what the user did on each date, recorded independently of the app.
 */
export async function simulateTwoWeeks() {
  setTimeZone('Europe/London');
  const locale = { defaultUnits: 'imperial' };
  const phone = await createTestPhone({ now: `${DATES[0]}T07:00`, profile: null, locale });
  grantAllPermissions(phone);
  const app = { phone, walker: new SimulatedWalker(phone), runtime: await startRuntime(phone) };
  await completeOnboarding(app);
  await createPlan(app);

  const expectedByDate = {};
  for (const [index, date] of DATES.entries()) {
    const previousSteps = countSensorSteps(phone);
    const drinkCount = date === DATE_WITHOUT_LAUNCH ? 0 : 2 + (index % 4);
    await simulateDay(app, { date, drinkCount, backgroundSteps: 6000 + 1300 * (index % 5) });
    expectedByDate[date] = {
      steps: countSensorSteps(phone) - previousSteps,
      waterFlOz: 16.9 * drinkCount,
    };
  }
  await setForeground(app, true);
  return { phone, runtime: app.runtime, expectedByDate };
}

async function simulateDay(app, { date, drinkCount, backgroundSteps }) {
  await setForeground(app, false);
  addStepsAt(app, date, '08:30', backgroundSteps);
  if (date === DATE_WITHOUT_LAUNCH) return;

  app.phone.clock.setTime(combineDateAndTime(date, '12:00'));
  await setForeground(app, true);
  for (let count = 0; count < drinkCount; count += 1) await logDrink(app, date);
  await playSession(app, { skipsMainSet: date === SKIPPED_MAIN_SET_DATE });

  app.phone.clock.setTime(combineDateAndTime(date, '16:00'));
  await AFTERNOON_EVENTS[date]?.(app);
  // These live steps are still unsaved at the kill, so they must come back from the history.
  addStepsAt(app, date, '21:00', 750);
  await killAndLaunch(app);
}

async function completeOnboarding({ phone, runtime }) {
  await runtime.permissions.refresh();
  const heightCm = { centimeters: '', feet: '5', inches: '7.5' };
  const bodyText = { heightCm, weightKg: '165', ageYears: '41', sex: 'other' };
  await finishOnboarding(runtime, { ...createOnboardingState(phone.locale), bodyText });
  await flushTasks();
}

async function createPlan({ phone, runtime }) {
  phone.planServer.queueReplies(({ previousWeekIndex }) => {
    const days = buildSampleDays((previousWeekIndex ?? 0) + 1);
    for (const segment of days.flatMap((day) => day.segments)) {
      segment.durationSec = SEGMENT_DURATION_SEC;
    }
    return replyWithJson({ days });
  });
  await runtime.planCreator.createPlan({ goal: 'fitness', level: 3 });
}

async function unlockSecondPlan(app) {
  await app.runtime.purchases.watchVideo();
  await createPlan(app);
}

/** Skips the warm-up, and walks until the session saves itself. */
async function playSession({ runtime, walker }, { skipsMainSet }) {
  const day = findNextDay((await runtime.database.read(findCurrentPlan)).days);
  await runtime.walkRecorder.startWalk({ type: 'session', planDayId: day.id });
  await flushTasks();
  for (const segment of day.segments.slice(0, skipsMainSet ? 2 : 1)) {
    await walker.walk({ durationSec: 5 });
    await runtime.sessionCoach.skipSegment(segment.id);
    await flushTasks();
  }
  await walker.walk({ durationSec: 2 * SEGMENT_DURATION_SEC + 1 });
  await flushTasks();
}

async function recordInterruptedHike(app) {
  await app.runtime.walkRecorder.startWalk({ type: 'hike' });
  await app.walker.walk({ durationSec: 200 });
  await killAndLaunch(app);
  await app.runtime.walkRecorder.resumeWalk();
  await app.runtime.walkRecorder.setMapOn(false);
  await app.walker.walk({ durationSec: 100 });
  await app.runtime.walkRecorder.finishWalk();
}

async function flyWest(app) {
  await setForeground(app, false);
  setTimeZone(FINAL_TIME_ZONE);
  await setForeground(app, true);
}

function raiseStepGoal({ runtime }) {
  const today = runtime.today.store.getState().date;
  return runtime.database.write((session) => changeProfile(session, { stepGoal: 9000 }, today));
}

function logDrink({ phone, runtime }, date) {
  const ml = toStoredValue('water', 16.9, 'imperial');
  return saveWaterEntry(runtime, { id: phone.createId(), date, atMs: phone.clock.now(), ml });
}

function logWeight({ phone, runtime }, weightLb) {
  const { date } = runtime.today.store.getState();
  const entry = { id: phone.createId(), date, kg: toStoredValue('weight', weightLb, 'imperial') };
  return runtime.database.write((session) => saveWeight(session, entry, date));
}

function addStepsAt({ phone }, date, clockTime, stepCount) {
  phone.clock.setTime(combineDateAndTime(date, clockTime));
  phone.stepSensor.addSteps(stepCount);
}

function countSensorSteps(phone) {
  return phone.stepSensor.history.samples.reduce((total, { steps }) => total + steps, 0);
}

async function killAndLaunch(app) {
  await flushTasks();
  await killRuntime(app.phone, app.runtime);
  app.runtime = await startRuntime(app.phone);
  await flushTasks();
}

async function setForeground({ phone }, isForeground) {
  phone.lifecycle.setForeground(isForeground);
  await flushTasks();
}

/** Lets the services finish the work that they have started, without moving the clock. */
export function flushTasks() {
  return jest.advanceTimersByTimeAsync(0);
}
