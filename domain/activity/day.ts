import type { BodyMeasurements, DailyGoals } from '../profile';
import type { DateKey, TimeRange } from '../time';

export type StepSourceName = 'sensor' | 'health';

export interface DayTotals {
  steps: number;
  distanceM: number;
  kcal: number;
  activeMin: number;
}

/** The share of the recorded walks that falls in one day. */
export interface WalkTotals {
  steps: number;
  distanceM: number;
  kcal: number;
  durationSec: number;
}

/** The goals and body measurements that apply on one date. */
export type DaySettings = DailyGoals & BodyMeasurements;

export interface DayRange extends TimeRange {
  date: DateKey;
}

export interface Day extends DayRange, DayTotals, DaySettings {
  sensorSteps: number;
  healthSteps: number;
  source: StepSourceName | 'merged';
  goalCelebrated: boolean;
}

export function pickDaySettings(settings: DaySettings): DaySettings {
  const { stepGoal, distanceGoalM, calorieGoal, waterGoalMl, heightCm, weightKg } = settings;
  return { stepGoal, distanceGoalM, calorieGoal, waterGoalMl, heightCm, weightKg };
}

export function createEmptyDay(range: DayRange, settings: DaySettings): Day {
  return {
    ...range,
    ...pickDaySettings(settings),
    sensorSteps: 0,
    healthSteps: 0,
    steps: 0,
    distanceM: 0,
    kcal: 0,
    activeMin: 0,
    source: 'sensor',
    goalCelebrated: false,
  };
}

export function isStepGoalMet(day: Pick<Day, 'steps' | 'stepGoal'>): boolean {
  return day.steps >= day.stepGoal;
}
