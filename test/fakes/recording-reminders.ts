import { SimulatedPermission } from '@/dev/simulated/permission';
import type { Reminders, ScheduledReminder } from '@/lib/device/reminders/reminders';
import { Emitter, type Unsubscribe } from '@/lib/emitter';

export class RecordingReminders extends SimulatedPermission implements Reminders {
  readonly pending = new Map<string, ScheduledReminder>();
  readonly calls: { method: 'schedule' | 'cancel' | 'dismissDelivered'; id?: string }[] = [];
  readonly taps = new Emitter<string>();
  /** The path of a notification that was tapped before the app started. */
  launchPath: string | null = null;
  maxPendingCount = 0;

  async schedule(reminder: ScheduledReminder): Promise<void> {
    this.calls.push({ method: 'schedule', id: reminder.id });
    this.pending.set(reminder.id, reminder);
    this.maxPendingCount = Math.max(this.maxPendingCount, this.pending.size);
  }

  async cancel(id: string): Promise<void> {
    this.calls.push({ method: 'cancel', id });
    this.pending.delete(id);
  }

  async listPendingIds(): Promise<string[]> {
    return [...this.pending.keys()];
  }

  async dismissDelivered(): Promise<void> {
    this.calls.push({ method: 'dismissDelivered' });
  }

  watchTaps(listener: (path: string) => void): Unsubscribe {
    if (this.launchPath) listener(this.launchPath);
    this.launchPath = null;
    return this.taps.subscribe(listener);
  }
}
