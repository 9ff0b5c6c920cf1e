import {
  DEFAULT_REMINDERS,
  type Reminder,
  type ReminderSettings,
} from '@/domain/reminders/reminder';

import type { Session } from '../database';
import { reminders } from '../schema/reminders';

/** Returns all four reminders. A kind that has no row has its default. */
export async function getReminderSettings(session: Session): Promise<ReminderSettings> {
  const rows = await session.select().from(reminders);
  return { ...DEFAULT_REMINDERS, ...Object.fromEntries(rows.map((row) => [row.kind, row])) };
}

export async function updateReminder(
  session: Session,
  kind: Reminder['kind'],
  changes: Partial<Omit<Reminder, 'kind'>>,
): Promise<void> {
  await session
    .insert(reminders)
    .values({ ...DEFAULT_REMINDERS[kind], ...changes, id: kind })
    .onConflictDoUpdate({ target: reminders.kind, set: changes });
}
