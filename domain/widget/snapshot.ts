import type { UnitSystem } from '../locale';
import type { WidgetStyle } from '../profile';
import { type DateKey, MINUTE_MS } from '../time';

const STEP_UPDATE_INTERVAL_MS = 15 * MINUTE_MS;

/** Everything that the home-screen widget shows. */
export interface WidgetSnapshot {
  date: DateKey;
  takenAtMs: number;
  style: WidgetStyle;
  units: UnitSystem;
  stepGoal: number;
  steps: number;
  distanceM: number;
  kcal: number;
}

const SETTING_KEYS = ['style', 'units', 'stepGoal'] as const;
const FIGURE_KEYS = ['date', 'steps', 'distanceM', 'kcal'] as const;

export function hasChangedSettings(published: WidgetSnapshot, current: WidgetSnapshot): boolean {
  return SETTING_KEYS.some((key) => published[key] !== current[key]);
}

export function hasChangedFigures(published: WidgetSnapshot, current: WidgetSnapshot): boolean {
  return FIGURE_KEYS.some((key) => published[key] !== current[key]);
}

/** Returns the earliest time for new figures. A new date or a clock set back lifts the limit. */
export function getNextUpdateTimeMs(published: WidgetSnapshot, current: WidgetSnapshot): number {
  const isLimited = published.date === current.date && published.takenAtMs <= current.takenAtMs;
  return isLimited ? published.takenAtMs + STEP_UPDATE_INTERVAL_MS : current.takenAtMs;
}
