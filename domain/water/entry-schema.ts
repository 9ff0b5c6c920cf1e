import { object, type ObjectSchema, string } from 'yup';

import type { InputRules } from '../input/input-rules';
import { getEditedEntryTimeMs, type WaterEntryDraft } from './water-entry';

/** Validates the amount and the HH:MM time of `draft`. An unchanged time is always accepted. */
export function createEntrySchema(
  rules: InputRules,
  draft: WaterEntryDraft,
  getNowMs: () => number,
): ObjectSchema<{ ml: number; clockTime: string }> {
  return object({
    ml: rules.createFieldSchema('waterEntryMl', draft.ml),
    clockTime: string()
      .required()
      .test('not-future', 'Please choose a time that has already passed.', (clockTime) => {
        const atMs = getEditedEntryTimeMs(draft, clockTime);
        return atMs === draft.atMs || atMs <= getNowMs();
      }),
  });
}
