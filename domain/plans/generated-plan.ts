import { array, type InferType, number, object, string, ValidationError } from 'yup';

import { PLAN_DAY_COUNT, SEGMENT_KINDS } from './plan';

/** Themes are sent back with the next request, and the server refuses any other text. */
const THEME_PATTERN = /^[^\x00-\x1F\x7F]{1,80}$/u;

const segmentSchema = object({
  kind: string().required().oneOf(SEGMENT_KINDS),
  durationSec: number().required().integer().min(60).max(3600),
  targetPaceSecPerKm: number().required().integer().positive(),
  cue: string().defined(),
});

const daySchema = object({
  dayNumber: number().required().integer().min(1).max(PLAN_DAY_COUNT),
  theme: string().required().matches(THEME_PATTERN).matches(/\S/),
  segments: array(segmentSchema.required()).required().length(SEGMENT_KINDS.length),
});

// `strict` stops yup from converting values, such as "300" to 300.
const replySchema = object({
  days: array(daySchema.required()).required().length(PLAN_DAY_COUNT).strict(),
})
  .json()
  .required();

export type GeneratedDay = InferType<typeof daySchema>;

/** Returns the days of the JSON text `replyText`, or null when it is not a valid plan. */
export function parseGeneratedDays(replyText: string | undefined): GeneratedDay[] | null {
  try {
    const { days } = replySchema.validateSync(replyText);
    const hasEveryDay = isDistinct(days.map((day) => day.dayNumber));
    const hasEveryKind = days.every((day) => isDistinct(day.segments.map(({ kind }) => kind)));
    return hasEveryDay && hasEveryKind ? days : null;
  } catch (error) {
    if (ValidationError.isError(error)) return null;
    throw error;
  }
}

function isDistinct(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}
