import { isAccessAllowed } from '@/domain/activity/permissions';
import type { ReminderState } from '@/domain/reminders/plan-notifications';
import type { DateKey } from '@/domain/time';
import { isWaterGoalMet } from '@/domain/water/water-progress';

import type { Session } from '../database/database';
import { findDay } from '../database/repositories/days';
import { findProfile } from '../database/repositories/profile';
import { getReminderSettings } from '../database/repositories/reminders';
import { getWaterTotalMl } from '../database/repositories/water';
import { dailyActivity } from '../database/schema/activity';
import { profiles } from '../database/schema/profile';
import { reminders } from '../database/schema/reminders';
import { waterEntries } from '../database/schema/water';

export const REMINDER_STATE_TABLES = [reminders, profiles, dailyActivity, waterEntries];

/** Returns null when nothing should be pending: no profile, no permission or no enabled reminder. */
export async function readReminderState(
  session: Session,
  today: DateKey,
): Promise<ReminderState | null> {
  const profile = await findProfile(session);
  if (!profile || !isAccessAllowed(profile.notificationPermission)) return null;
  const settings = await getReminderSettings(session);
  const enabledReminders = Object.values(settings).filter(({ enabled }) => enabled);
  if (enabledReminders.length === 0) return null;

  const day = await findDay(session, today);
  const totalMl = await getWaterTotalMl(session, today);
  return {
    reminders: enabledReminders,
    steps: day?.steps ?? 0,
    stepGoal: profile.stepGoal,
    isWaterGoalMet: isWaterGoalMet({ totalMl, goalMl: profile.waterGoalMl }, profile.units),
  };
}
