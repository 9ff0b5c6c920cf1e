import { Mutex } from 'async-mutex';

import type { Day, DayRange, StepSourceName } from '@/domain/activity/day';
import { isAccessAllowed } from '@/domain/activity/permissions';
import { selectSamples, sumSteps } from '@/domain/activity/step-samples';
import { addDaysToKey } from '@/domain/date-keys';
import { type DateKey, HOUR_MS } from '@/domain/time';

import type { StepSource } from '../device/steps/step-sources';
import type { RuntimeCore } from '../runtime/core';
import type { LiveSteps } from './live-steps';
import { resolveDays } from './resolve-days';
import type { StepWriter } from './step-writer';

/** Today and yesterday, which a watch or a lagging history can still add to. */
const RECENT_DAY_COUNT = 2;

export interface HistorySource {
  name: StepSourceName;
  device: StepSource;
  dayCount: number;
  getDaySteps(range: DayRange): Promise<number>;
  getLiveSteps(): LiveSteps | null;
}

/**
 * `refresh` reads the recent days and leaves the save to the writer's timer. The other two save at
 * once, and read every day that the source holds unless that was already done on the same date.
 */
export type ImportMode = 'first-import' | 'sync' | 'refresh';

/** Copies one source's history into the days. A day's hours are read only when its count rose. */
export class HistoryImporter {
  private readonly mutex = new Mutex();
  private fullImportDate: DateKey | null = null;

  constructor(
    private readonly core: RuntimeCore,
    private readonly writer: StepWriter,
    private readonly source: HistorySource,
  ) {}

  /** Never rejects: a source can fail routinely, as when locked or over its quota. */
  importHistory(mode: ImportMode): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.importDays(mode);
      } catch (error) {
        console.warn(`Reading the ${this.source.name} step history failed`, error);
      }
      if (mode !== 'refresh') await this.writer.flush();
    });
  }

  private async importDays(mode: ImportMode): Promise<void> {
    if (!isAccessAllowed(await this.source.device.getPermission())) return;
    const date = this.writer.today?.date;
    if (!date) return;
    const isFullImport = mode !== 'refresh' && date !== this.fullImportDate;
    const firstDate = addDaysToKey(
      date,
      1 - (isFullImport ? this.source.dayCount : RECENT_DAY_COUNT),
    );
    const days = await this.core.database.read((session) => resolveDays(session, firstDate, date));
    let historySteps = 0;
    for (const day of days.reverse()) {
      historySteps += await this.importDay(day, mode);
      if (day.date === date && mode !== 'refresh') await this.writer.flush();
    }
    // HealthKit reports a refusal as an empty history, so an empty one is read in full next time.
    if (isFullImport && historySteps > 0) this.fullImportDate = date;
  }

  /** Returns the steps that the history holds for `day`. */
  private async importDay(day: Day, mode: ImportMode): Promise<number> {
    const { name, device } = this.source;
    const liveSteps = this.source.getLiveSteps();
    const endMs = Math.min(day.endMs, liveSteps?.startMs ?? this.core.services.clock.now());
    if (endMs <= day.startMs) return 0;
    const range = { date: day.date, startMs: day.startMs, endMs };
    const historySteps = await this.source.getDaySteps(range);
    const steps = historySteps + sumSteps(selectSamples(liveSteps?.listSamples() ?? [], day));
    if (historySteps > 0 && steps > day[`${name}Steps`]) {
      const samples = await device.getStepHistory(range, HOUR_MS);
      const isFirstImport = mode === 'first-import';
      this.writer.addReading({ source: name, date: day.date, samples, liveSteps, isFirstImport });
    }
    return historySteps;
  }
}
