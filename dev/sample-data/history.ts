import { between } from 'drizzle-orm';

import { createEmptyDay, type Day, type DayRange } from '@/domain/activity/day';
import { computeDayTotals } from '@/domain/activity/day-totals';
import { groupStepsByHour, type StepSample } from '@/domain/activity/step-samples';
import { computeSum } from '@/domain/arrays';
import { calculateBmi } from '@/domain/body/bmi';
import type { WeightEntry } from '@/domain/body/weight-entry';
import { addDaysToKey, getLocalDayRange, listDateKeys, toDateKey } from '@/domain/date-keys';
import { clampToLimits, INPUT_LIMITS } from '@/domain/input/limits';
import type { Profile } from '@/domain/profile';
import { HOUR_MS } from '@/domain/time';
import { roundToDigits } from '@/domain/units/rounding';
import type { WaterEntry } from '@/domain/water/water-entry';
import { insertInBatches } from '@/lib/database/batches';
import type { Session } from '@/lib/database/database';
import type { HourRow } from '@/lib/database/repositories/hourly-steps';
import { dailyActivity, hourlySteps } from '@/lib/database/schema/activity';
import { waterEntries } from '@/lib/database/schema/water';
import { weightEntries } from '@/lib/database/schema/weight';

import type { SampleOptions } from './sample-options';
import { createSeededRandom } from './seeded-random';

const REFERENCE_STEP_GOAL = 8000;
/** Today first: an unfinished day, a five-day streak and a missed goal. */
const RECENT_STEPS = [6240, 8730, 11_020, 8190, 9260, 8410, 5120];
/** This week first, relative to the profile's weight. */
const RECENT_WEIGHT_OFFSETS_KG = [0, 0.6, 0.4, 0.9, 1.5, 1.3, 2, 1.9, 2.6, 2.4];
/** The relative activity of each hour from midnight, apart from the day's main walk. */
const HOUR_FACTORS = [0, 0, 0, 0, 0, 0, 1, 4, 8, 4, 3, 4, 7, 6, 3, 4, 5, 8, 6, 4, 3, 2, 1, 0];
/** A day without a recorded walk has an unrecorded one, in one of these hours. */
const MAIN_WALK = { hours: [7, 12, 18], factor: 50 };
const MIN_PASSIVE_STEPS = 1500;
const TODAY_DRINKS = [
  { hour: 7.25, ml: 500 },
  { hour: 10.5, ml: 250 },
  { hour: 13.1, ml: 500 },
];
const DRINK_SIZES_ML = [200, 250, 250, 250, 250, 330, 500];

interface SampleDay extends DayRange {
  daysAgo: number;
  /** The part of the day that has passed. */
  elapsedMs: number;
  random: () => number;
}

/** Replaces the steps, water and weights of the last `dayCount` days, which include `walkSteps`. */
export async function insertSampleHistory(
  session: Session,
  options: SampleOptions,
  walkSteps: readonly StepSample[] = [],
): Promise<void> {
  const { nowMs, dayCount, profile } = options;
  const today = toDateKey(nowMs);
  const firstDate = addDaysToKey(today, 1 - dayCount);
  const samples = listDateKeys(firstDate, today).map((date, index) => {
    const range = getLocalDayRange(date);
    const daysAgo = dayCount - 1 - index;
    const elapsedMs = Math.min(nowMs, range.endMs) - range.startMs;
    const sample = { date, ...range, daysAgo, elapsedMs, random: createSeededRandom(daysAgo) };
    const hours = buildHours(sample, profile, groupStepsByHour(walkSteps, range));
    return {
      hours,
      day: buildDay(sample, hours, profile),
      drinks: buildDrinks(sample),
      weights: daysAgo % 7 === 0 ? [buildWeight(sample, profile)] : [],
    };
  });

  for (const table of [hourlySteps, dailyActivity, waterEntries, weightEntries]) {
    await session.delete(table).where(between(table.date, firstDate, today));
  }
  await insertInBatches(
    session,
    dailyActivity,
    samples.map(({ day }) => day),
  );
  await insertInBatches(
    session,
    hourlySteps,
    samples.flatMap(({ hours }) => hours),
  );
  await insertInBatches(
    session,
    waterEntries,
    samples.flatMap(({ drinks }) => drinks),
  );
  await insertInBatches(
    session,
    weightEntries,
    samples.flatMap(({ weights }) => weights),
  );
}

function pickItem(items: number[], random: () => number): number {
  return items[Math.floor(random() * items.length)] ?? 0;
}

function getStepCount({ daysAgo, random }: SampleDay, { stepGoal }: Profile): number {
  const seasonalSteps = 7700 - 900 * Math.cos((2 * Math.PI * daysAgo) / 365);
  const outingSteps = random() < 0.06 ? 7000 * random() : 0;
  const steps = RECENT_STEPS[daysAgo] ?? seasonalSteps + outingSteps + 6000 * (random() - 0.45);
  return Math.round((steps * stepGoal) / REFERENCE_STEP_GOAL);
}

/** Only hours that have ended get steps, so that simulated steps add to today's total. */
function buildHours(
  sample: SampleDay,
  profile: Profile,
  walkStepsByHour: Map<number, number>,
): HourRow[] {
  const { date, startMs, elapsedMs, daysAgo, random } = sample;
  const walkStepCount = computeSum([...walkStepsByHour.values()]);
  const minStepCount = walkStepCount > 0 ? MIN_PASSIVE_STEPS : 0;
  const stepCount = Math.max(minStepCount, getStepCount(sample, profile) - walkStepCount);
  const walkHour = daysAgo === 0 ? MAIN_WALK.hours[0] : pickItem(MAIN_WALK.hours, random);
  const factors = HOUR_FACTORS.slice(0, Math.floor(elapsedMs / HOUR_MS)).map((factor, hour) =>
    hour === walkHour && walkStepCount === 0 ? MAIN_WALK.factor : factor * (0.3 + 1.4 * random()),
  );
  const stepsPerFactor = stepCount / (computeSum(factors) || 1);
  const countStepsBefore = (hour: number): number =>
    Math.round(computeSum(factors.slice(0, hour)) * stepsPerFactor);

  return factors
    .map((_, hour) => {
      const hourStartMs = startMs + hour * HOUR_MS;
      const passiveSteps = countStepsBefore(hour + 1) - countStepsBefore(hour);
      const sensorSteps = passiveSteps + (walkStepsByHour.get(hourStartMs) ?? 0);
      return { date, startMs: hourStartMs, sensorSteps, healthSteps: 0 };
    })
    .filter((row) => row.sensorSteps > 0);
}

function buildDay({ date, startMs, endMs }: SampleDay, hours: HourRow[], profile: Profile): Day {
  const steps = computeSum(hours.map((hour) => hour.sensorSteps));
  return {
    ...createEmptyDay({ date, startMs, endMs }, profile),
    ...computeDayTotals(steps, profile),
    sensorSteps: steps,
    goalCelebrated: steps >= profile.stepGoal,
  };
}

function buildDrinks({ date, startMs, elapsedMs, daysAgo, random }: SampleDay): WaterEntry[] {
  const drinkCount = pickItem([6, 7, 8, 8, 9, 9], random);
  const drinks =
    daysAgo === 0
      ? TODAY_DRINKS
      : Array.from({ length: drinkCount }, (_, index) => ({
          hour: 7 + (14 * (index + random())) / drinkCount,
          ml: pickItem(DRINK_SIZES_ML, random),
        }));
  // Early in the day the drinks move closer together, so that none is in the future.
  const hourMs = Math.min(HOUR_MS, elapsedMs / Math.max(...drinks.map(({ hour }) => hour)));
  return drinks.map(({ hour, ml }, index) => ({
    id: `sample-water-${date}-${index}`,
    date,
    atMs: startMs + Math.floor(hour * hourMs),
    ml,
  }));
}

function buildWeight({ date, daysAgo, random }: SampleDay, profile: Profile): WeightEntry {
  const offsetKg =
    RECENT_WEIGHT_OFFSETS_KG[daysAgo / 7] ??
    2.6 + 1.5 * Math.sin((daysAgo - 70) / 120) + 0.8 * (random() - 0.5);
  const weightKg = daysAgo === 0 ? profile.weightKg : roundToDigits(profile.weightKg + offsetKg, 1);
  const kg = clampToLimits(weightKg, INPUT_LIMITS.weightKg);
  return { id: `sample-weight-${date}`, date, kg, bmi: calculateBmi({ ...profile, weightKg: kg }) };
}
