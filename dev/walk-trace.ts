import { array, type InferType, number, object, string } from 'yup';

const timestampSchema = number().required();

const walkTraceSchema = object({
  name: string().required(),
  device: string().nullable(),
  /** For reporting only. */
  routeShape: string().nullable(),
  /** The distance by trundle wheel, for scoring only. */
  trueDistanceM: number().positive().nullable(),
  startTimestampMs: timestampSchema,
  endTimestampMs: timestampSchema.test(
    'after-start',
    'endTimestampMs must be later than startTimestampMs',
    (endMs, { parent }) => endMs > (parent as { startTimestampMs: number }).startTimestampMs,
  ),
  /** In delivery order, which is not always time order. */
  fixes: array(
    object({
      timestampMs: timestampSchema,
      latitude: number().required(),
      longitude: number().required(),
      accuracyM: number().nullable().defined(),
    }),
  ).required(),
  /** `totalSteps` is cumulative from the start of the walk. */
  stepEvents: array(
    object({ timestampMs: timestampSchema, totalSteps: number().min(0).required() }),
  ).required(),
  /** The cumulative wheel distance, for scoring only. */
  wheelSamples: array(
    object({ timestampMs: timestampSchema, distanceM: number().required() }),
  ).nullable(),
}).label('walk trace');

/** A recorded walk, as the distance benchmark and the dev replay read it. */
export type WalkTrace = InferType<typeof walkTraceSchema>;

/** Parses the text of a walk-trace file. Throws an error that names the first invalid field. */
export function parseWalkTrace(jsonText: string): WalkTrace {
  return walkTraceSchema.validateSync(JSON.parse(jsonText), { strict: true });
}
