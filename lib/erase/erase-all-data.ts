import { vacuumDatabase } from '../database/repositories/table-rows';
import { deleteUserData } from '../database/repositories/user-data';
import type { Reminders } from '../device/reminders/reminders';
import type { KeyValueStorage } from '../device/system';
import { deliverUnsavedVideoCredit } from '../purchases/deliver-purchases';
import { runWhileStopped } from '../runtime/run-while-stopped';
import type { Runtime } from '../runtime/runtime';

/**
 * Erases everything except purchases. The profile goes last, so that an interrupted erase never
 * looks finished. A store that fails does not prevent erasing the others; its error is rethrown.
 */
export async function eraseAllData(runtime: Runtime): Promise<void> {
  const { database, failures, services } = runtime;
  const results = await runWhileStopped(runtime, async () => {
    const storeResults = await Promise.allSettled([
      cancelNotifications(services.reminders),
      services.widgetPublisher.publish(null),
      services.files.deleteTemporaryFiles(),
      // An earned credit may still be waiting in the storage.
      deliverUnsavedVideoCredit(runtime).then(() => clearStorage(services.storage)),
    ]);
    await database.write(deleteUserData);
    failures.clear();
    return storeResults;
  });
  // The log holds the erased rows, also when there is no free space for the vacuum.
  await database.read(vacuumDatabase).finally(() => database.truncateLog());
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

async function cancelNotifications(reminders: Reminders): Promise<void> {
  for (const id of await reminders.listPendingIds()) await reminders.cancel(id);
}

async function clearStorage(storage: KeyValueStorage): Promise<void> {
  for (const key of await storage.getAllKeys()) await storage.removeItem(key);
}
