import { type BodyValues, getBirthYear } from '@/domain/input/body-form';

import { saveWeight } from '../body/save-weight';
import { getProfile } from '../database/repositories/profile';
import type { RuntimeCore } from '../runtime/core';
import { changeProfile } from '../steps/change-profile';

/** Saves `values` in one transaction. Only a changed weight becomes today's weight entry. */
export async function saveBodyValues(core: RuntimeCore, values: BodyValues): Promise<void> {
  const { heightCm, weightKg, ageYears, sex } = values;
  const today = core.today.store.getState().date;
  await core.database.write(async (session) => {
    await changeProfile(
      session,
      { heightCm, sex, birthYear: getBirthYear(ageYears, today) },
      today,
    );
    if (weightKg === (await getProfile(session)).weightKg) return;
    await saveWeight(session, { id: core.services.createId(), date: today, kg: weightKg }, today);
  });
}
