import type { PermissionState } from '@/domain/profile';

import type { Unsubscribe } from '../../emitter';

export type ReminderTrigger =
  | { type: 'once'; atMs: number }
  | { type: 'daily'; hour: number; minute: number }
  | { type: 'weekly'; weekday: number; hour: number; minute: number };

export interface ScheduledReminder {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
  trigger: ReminderTrigger;
}

/** Local notifications. */
export interface Reminders {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Replaces any pending notification with the same id. */
  schedule(reminder: ScheduledReminder): Promise<void>;
  cancel(id: string): Promise<void>;
  listPendingIds(): Promise<string[]>;
  /** Reports the path of each tapped notification, including the one that launched the app. */
  watchTaps(listener: (path: string) => void): Unsubscribe;
}
