import type { RuntimeLoader } from '../runtime/runtime';

/** Syncs the steps, then updates the widget and the reminders from them. */
export async function runBackgroundRefresh(loadRuntime: RuntimeLoader): Promise<void> {
  const { permissions, stepTracker, widgetUpdater, reminderScheduler } = await loadRuntime();
  await permissions.refresh();
  await stepTracker.sync();
  // The system may suspend the process once this settles, so a failure waits for the other update.
  const results = await Promise.allSettled([widgetUpdater.refresh(), reminderScheduler.refresh()]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
