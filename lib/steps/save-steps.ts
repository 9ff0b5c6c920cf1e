import { type Day, isStepGoalMet, type StepSourceName } from '@/domain/activity/day';
import {
  groupStepsByHour,
  selectSamples,
  type StepSample,
  sumSteps,
} from '@/domain/activity/step-samples';
import type { DateKey } from '@/domain/time';

import type { Session } from '../database/database';
import { listHourRows, replaceHourRows } from '../database/repositories/hourly-steps';
import { recalculateDay } from './recalculate-days';
import { resolveDays, resolveDaysInRange } from './resolve-days';

/** All the steps that one source knows for one day. */
export interface DayReading {
  source: StepSourceName;
  date: DateKey;
  samples: StepSample[];
  /** A goal that the first import meets is not celebrated. */
  isFirstImport: boolean;
}

async function listSourceHours(
  session: Session,
  date: DateKey,
): Promise<Record<StepSourceName, StepSample[]>> {
  const rows = await listHourRows(session, date);
  return {
    sensor: rows.map((row) => ({ startMs: row.startMs, steps: row.sensorSteps })),
    health: rows.map((row) => ({ startMs: row.startMs, steps: row.healthSteps })),
  };
}

async function saveDayWithHours(
  session: Session,
  day: Day,
  samples: Record<StepSourceName, StepSample[]>,
): Promise<void> {
  const sensorHours = groupStepsByHour(samples.sensor, day);
  const healthHours = groupStepsByHour(samples.health, day);
  const rows = [...new Set([...sensorHours.keys(), ...healthHours.keys()])]
    .map((startMs) => ({
      startMs,
      date: day.date,
      sensorSteps: sensorHours.get(startMs) ?? 0,
      healthSteps: healthHours.get(startMs) ?? 0,
    }))
    .filter((row) => row.sensorSteps + row.healthSteps > 0);
  await recalculateDay(session, day);
  await replaceHourRows(session, day.date, rows);
}

/** Adds live steps, which no stored count includes yet, to the sensor count of their days. */
export async function saveLiveSteps(session: Session, samples: StepSample[]): Promise<void> {
  if (samples.length === 0) return;
  const timesMs = samples.map((sample) => sample.startMs);
  const range = { startMs: Math.min(...timesMs), endMs: Math.max(...timesMs) + 1 };
  for (const day of await resolveDaysInRange(session, range)) {
    const sensorSteps = day.sensorSteps + sumSteps(selectSamples(samples, day));
    const { sensor, health } = await listSourceHours(session, day.date);
    await saveDayWithHours(
      session,
      { ...day, sensorSteps },
      { sensor: [...sensor, ...samples], health },
    );
  }
}

/** Replaces a source's count and hours with those of `reading`, only if its count is higher. */
export async function saveReading(session: Session, reading: DayReading): Promise<void> {
  const countKey = `${reading.source}Steps` as const;
  for (const day of await resolveDays(session, reading.date, reading.date)) {
    const steps = sumSteps(selectSamples(reading.samples, day));
    if (steps <= day[countKey]) return;
    const goalCelebrated =
      day.goalCelebrated || (reading.isFirstImport && isStepGoalMet({ ...day, steps }));
    await saveDayWithHours(
      session,
      { ...day, [countKey]: steps, goalCelebrated },
      { ...(await listSourceHours(session, day.date)), [reading.source]: reading.samples },
    );
  }
}
