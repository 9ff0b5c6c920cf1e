/** An inclusive range. */
export interface Limits {
  min: number;
  max: number;
}

/**
 * The accepted range of each input, in storage units. The distance and calorie ranges include every
 * default that a valid step goal, height and weight can produce.
 */
export const INPUT_LIMITS = {
  weightKg: { min: 20, max: 400 },
  heightCm: { min: 100, max: 250 },
  ageYears: { min: 13, max: 120 },
  waterEntryMl: { min: 1, max: 3000 },
  waterGoalMl: { min: 250, max: 10_000 },
  stepGoal: { min: 500, max: 100_000 },
  distanceGoalM: { min: 100, max: 150_000 },
  calorieGoal: { min: 5, max: 25_000 },
} as const satisfies Record<string, Limits>;

export function clampToLimits(value: number, { min, max }: Limits): number {
  return Math.min(max, Math.max(min, value));
}
