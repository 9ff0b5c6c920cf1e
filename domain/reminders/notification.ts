import type { ReminderKind } from './reminder';

export type ReminderTrigger =
  | { type: 'once'; atMs: number }
  | { type: 'daily'; hour: number; minute: number }
  | { type: 'weekly'; weekday: number; hour: number; minute: number };

export interface NotificationContent {
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface ScheduledReminder extends NotificationContent {
  id: string;
  trigger: ReminderTrigger;
}

/** Distinguishes these notifications from those of a plan session. */
export const REMINDER_ID_PREFIX = 'reminder-';

export function getIdPrefix(kind: ReminderKind): string {
  return `${REMINDER_ID_PREFIX}${kind}-`;
}
