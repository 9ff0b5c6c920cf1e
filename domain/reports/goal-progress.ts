/** The hourly goal line is the day's goal divided over this many hours. */
export const WAKING_HOUR_COUNT = 16;

/** Returns `value` ÷ `goal`, limited so that it rounds to 100% or more only when `isMet`. */
export function getGoalRatio(value: number, goal: number, isMet: boolean): number {
  return isMet ? Math.max(1, value / goal) : Math.min(0.99, value / goal);
}
