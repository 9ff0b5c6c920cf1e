import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/vanilla/shallow';

import type { Day, WalkTotals } from '@/domain/activity/day';
import { applyDayTotals } from '@/domain/activity/day-totals';
import { selectSamples, type StepSample, sumSteps } from '@/domain/activity/step-samples';
import { toDateKey } from '@/domain/date-keys';
import { type DateKey, SECOND_MS } from '@/domain/time';

import type { Session } from '../database/database';
import { sumWalkTotals } from '../database/repositories/walk-totals';
import type { RuntimeCore } from '../runtime/core';
import type { LiveSteps } from './live-steps';
import { openCurrentDay } from './open-current-day';
import { resolveDays } from './resolve-days';
import { type DayReading, saveLiveSteps, saveReading } from './save-steps';

const SAVE_DELAY_MS = 10 * SECOND_MS;
export const LOAD_FAILURE_MESSAGE = 'Couldn’t load your steps.';

interface SavedDay {
  day: Day;
  walks: WalkTotals;
}

export interface UnsavedReading extends DayReading {
  /** The subscription that began where the reading's history ends. */
  liveSteps: LiveSteps | null;
}

async function readSavedDay(session: Session, date: DateKey): Promise<SavedDay | null> {
  const [day] = await resolveDays(session, date, date);
  return day ? { day, walks: await sumWalkTotals(session, day) } : null;
}

/** Batches step updates into transactions, and publishes the saved day plus its unsaved steps. */
export class StepWriter {
  today: Day | null = null;
  private readonly mutex = new Mutex();
  private readonly unsavedSamples: StepSample[] = [];
  private readonly unsavedReadings: UnsavedReading[] = [];
  private savedDay: SavedDay | null = null;
  private saveTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(
    private readonly core: RuntimeCore,
    private readonly onChange: (today: Day) => void,
  ) {}

  addLiveSample(sample: StepSample): void {
    this.unsavedSamples.push(sample);
    this.publishToday();
    this.scheduleSave();
  }

  addReading(reading: UnsavedReading): void {
    this.unsavedReadings.push(reading);
    this.scheduleSave();
  }

  /** Opens the current day and saves every update. After a failure the updates stay queued. */
  async save(): Promise<void> {
    if (this.isClosed) return;
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    await this.core.failures.attempt(() => this.mutex.runExclusive(() => this.commitUpdates()));
  }

  async flush(): Promise<void> {
    if (this.unsavedSamples.length + this.unsavedReadings.length > 0) await this.save();
  }

  /** Re-reads the current day, which a walk or a change of goals can also write. */
  async reload(): Promise<void> {
    const readDay = async (): Promise<void> => {
      if (this.isClosed) return;
      const date = this.today?.date ?? toDateKey(this.core.services.clock.now());
      this.savedDay = await this.core.database.read((session) => readSavedDay(session, date));
      this.publishToday();
    };
    await this.core.failures.attempt(() => this.mutex.runExclusive(readDay), LOAD_FAILURE_MESSAGE);
  }

  /** Saves what is queued. Later updates, from a source that answers late, are not saved. */
  async close(): Promise<void> {
    await this.flush();
    this.isClosed = true;
    clearTimeout(this.saveTimer);
    await this.mutex.waitForUnlock();
  }

  private scheduleSave(): void {
    if (!this.isClosed) this.saveTimer ??= setTimeout(() => void this.save(), SAVE_DELAY_MS);
  }

  private async commitUpdates(): Promise<void> {
    if (this.isClosed) return;
    // Both are copied in the same tick, so that a reading never holds a sample of a later batch.
    const samples = [...this.unsavedSamples];
    const readings = this.unsavedReadings.map(({ liveSteps, ...reading }) => ({
      ...reading,
      samples: [...reading.samples, ...(liveSteps?.listSamples() ?? [])],
    }));
    this.savedDay = await this.core.database.write(async (session) => {
      const date = await openCurrentDay(session, this.core.services.clock.now());
      await saveLiveSteps(session, samples);
      for (const reading of readings) await saveReading(session, reading);
      return readSavedDay(session, date);
    });
    this.unsavedSamples.splice(0, samples.length);
    this.unsavedReadings.splice(0, readings.length);
    this.publishToday();
  }

  private publishToday(): void {
    if (!this.savedDay) return;
    const { day, walks } = this.savedDay;
    const unsavedSteps = sumSteps(selectSamples(this.unsavedSamples, day));
    const today =
      unsavedSteps === 0
        ? day
        : applyDayTotals({ ...day, sensorSteps: day.sensorSteps + unsavedSteps }, walks);
    if (shallow(today, this.today)) return;
    this.today = today;
    this.onChange(today);
  }
}
