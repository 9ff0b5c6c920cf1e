import { sumSteps } from '@/domain/activity/step-samples';
import { MINUTE_MS } from '@/domain/time';
import { listDays } from '@/lib/database/repositories/days';
import { listHourlySteps } from '@/lib/database/repositories/hourly-steps';
import { updateProfile } from '@/lib/database/repositories/profile';
import { startRuntime } from '@/lib/runtime/runtime';
import { createTestPhone, killRuntime } from '@/test/test-phone';

/** The real runtime on a simulated phone, with the actions that affect step counting. */
export class StepScenario {
  static async create(options) {
    const scenario = new StepScenario();
    scenario.phone = await createTestPhone(options);
    return scenario;
  }

  static async start(options) {
    const scenario = await StepScenario.create(options);
    await scenario.launch();
    return scenario;
  }

  get today() {
    return this.runtime.stepTracker.store.getState().today;
  }

  async advanceTime(durationMs) {
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  async launch() {
    this.runtime = await startRuntime(this.phone);
    await this.advanceTime(0);
  }

  async kill() {
    await killRuntime(this.phone, this.runtime);
  }

  /** Takes `stepCount` steps, and lets a minute pass. */
  async walk(stepCount) {
    await this.advanceTime(1);
    this.phone.stepSensor.addSteps(stepCount);
    await this.advanceTime(MINUTE_MS - 1);
  }

  async setForeground(isForeground) {
    this.phone.lifecycle.setForeground(isForeground);
    await this.advanceTime(0);
  }

  async reopen() {
    await this.setForeground(false);
    await this.setForeground(true);
  }

  async setPaused(trackingPaused) {
    await this.runtime.database.write((session) => updateProfile(session, { trackingPaused }));
    await this.advanceTime(0);
  }

  listDays() {
    return this.runtime.database.read((session) => listDays(session, '2000-01-01', '2100-01-01'));
  }

  async getStepsByDate() {
    return Object.fromEntries((await this.listDays()).map((day) => [day.date, day.steps]));
  }

  listHours(date) {
    return this.runtime.database.read((session) => listHourlySteps(session, date));
  }

  async sumHours(date) {
    return sumSteps(await this.listHours(date));
  }
}

export function recordStepsAt(source, localTime, stepCount) {
  source.recordSteps(stepCount, new Date(localTime).getTime());
}

/** Hides the last `lagMs` of the source's history, as Android's Recording API may. */
export function delayHistory(source, lagMs) {
  const getStepHistory = source.getStepHistory.bind(source);
  source.getStepHistory = (range, bucketMs) =>
    getStepHistory({ ...range, endMs: Math.min(range.endMs, Date.now() - lagMs) }, bucketMs);
}

export function silenceWarnings() {
  return jest.spyOn(console, 'warn').mockImplementation(() => {});
}
