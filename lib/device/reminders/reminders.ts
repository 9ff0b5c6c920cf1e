import type { PermissionState } from '@/domain/profile';
import type { ScheduledReminder } from '@/domain/reminders/notification';

import type { Unsubscribe } from '../../emitter';

export type { ScheduledReminder };

/** Local notifications. */
export interface Reminders {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Replaces any pending notification with the same id. */
  schedule(reminder: ScheduledReminder): Promise<void>;
  cancel(id: string): Promise<void>;
  listPendingIds(): Promise<string[]>;
  /** Removes the notifications that the system has already shown. */
  dismissDelivered(): Promise<void>;
  /** Reports the path of each tapped notification once, including the one that launched the app. */
  watchTaps(listener: (path: string) => void): Unsubscribe;
}
