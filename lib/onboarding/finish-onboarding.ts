import { computeDefaultGoals } from '@/domain/activity/default-goals';
import { getBirthYear } from '@/domain/input/body-form';

import { saveWeight } from '../body/save-weight';
import { findProfile, insertProfile } from '../database/repositories/profile';
import { updateReminder } from '../database/repositories/reminders';
import type { Runtime } from '../runtime/runtime';
import { getBodyValues, getGoalsSchema, type OnboardingState } from './onboarding-state';

/**
 * Saves the profile and the first weight in one transaction, and enables the daily walk reminder
 * when notifications are allowed. An existing profile is kept.
 */
export async function finishOnboarding(runtime: Runtime, state: OnboardingState): Promise<void> {
  const { createId } = runtime.services;
  const today = runtime.today.store.getState().date;
  const { ageYears, ...body } = getBodyValues(state);
  const goals = getGoalsSchema(state).validateSync(state.goalsText);
  const permissions = runtime.permissions.store.getState();

  // The retry of an incomplete erase would delete the new profile without a confirmation.
  runtime.failures.clear();
  await runtime.database.write(async (session) => {
    if (await findProfile(session)) return;
    await insertProfile(session, {
      id: createId(),
      units: state.units,
      birthYear: getBirthYear(ageYears, today),
      trackingPaused: false,
      widgetStyle: 'full',
      ...body,
      ...goals,
      ...computeDefaultGoals(goals.stepGoal, body),
      ...permissions,
    });
    await saveWeight(session, { id: createId(), date: today, kg: body.weightKg }, today);
    if (permissions.notificationPermission === 'granted') {
      await updateReminder(session, 'walk', { enabled: true });
    }
  });
}
