import { REMINDER_ID_PREFIX } from '@/domain/reminders/notification';

import type { Reminders, ScheduledReminder } from '../device/reminders/reminders';

/**
 * Makes the pending reminders equal `expected`, and leaves other notifications alone.
 * With `rewritesPending`, those that are already pending are scheduled again too.
 */
export async function reconcileNotifications(
  reminders: Reminders,
  expected: readonly ScheduledReminder[],
  { rewritesPending }: { rewritesPending: boolean },
): Promise<void> {
  const pendingIds = await reminders.listPendingIds();
  const expectedIds = new Set(expected.map(({ id }) => id));
  const obsoleteIds = pendingIds.filter(
    (id) => id.startsWith(REMINDER_ID_PREFIX) && !expectedIds.has(id),
  );
  const unscheduled = expected.filter(({ id }) => rewritesPending || !pendingIds.includes(id));
  // Cancelling first keeps the pending count below the system's limit throughout.
  await Promise.all(obsoleteIds.map((id) => reminders.cancel(id)));
  await Promise.all(unscheduled.map((notification) => reminders.schedule(notification)));
}
