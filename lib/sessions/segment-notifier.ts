import { Mutex } from 'async-mutex';

import type { ScheduledReminder } from '@/domain/reminders/notification';
import { SESSION_ID_PREFIX } from '@/domain/sessions/segment-notifications';

import type { Reminders } from '../device/reminders/reminders';
import type { GpsStatus, LiveWalk } from '../walks/recorder-state';

/** In these states location updates are about to start, or will when the walk resumes. */
const PENDING_GPS_STATUSES: readonly GpsStatus[] = ['searching', 'paused'];

/** Returns whether the system suspends the app, and so the voice, when the screen locks. */
export function isSuspendedWhenLocked({ isTrackingLocation, gpsStatus }: LiveWalk): boolean {
  return !isTrackingLocation && !PENDING_GPS_STATUSES.includes(gpsStatus);
}

/** Owns the notifications that announce segment changes while the app is suspended. */
export class SegmentNotifier {
  private readonly mutex = new Mutex();

  constructor(private readonly reminders: Reminders) {}

  /** Replaces the session's pending notifications. Calls apply in order; a failure is logged. */
  replaceNotifications(notifications: readonly ScheduledReminder[]): void {
    this.mutex.runExclusive(() => this.writeNotifications(notifications)).catch(console.warn);
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  private async writeNotifications(notifications: readonly ScheduledReminder[]): Promise<void> {
    const { reminders } = this;
    for (const id of await reminders.listPendingIds()) {
      if (id.startsWith(SESSION_ID_PREFIX)) await reminders.cancel(id);
    }
    if (notifications.length === 0 || (await reminders.getPermission()) !== 'granted') return;
    for (const notification of notifications) await reminders.schedule(notification);
  }
}
