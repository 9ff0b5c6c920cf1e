import { SimulatedPermission } from '@/dev/simulated/permission';
import type { Reminders, ScheduledReminder } from '@/lib/device/reminders/reminders';
import { Emitter, type Unsubscribe } from '@/lib/emitter';

export class RecordingReminders extends SimulatedPermission implements Reminders {
  readonly pending = new Map<string, ScheduledReminder>();
  readonly taps = new Emitter<string>();

  async schedule(reminder: ScheduledReminder): Promise<void> {
    this.pending.set(reminder.id, reminder);
  }

  async cancel(id: string): Promise<void> {
    this.pending.delete(id);
  }

  async listPendingIds(): Promise<string[]> {
    return [...this.pending.keys()];
  }

  watchTaps(listener: (path: string) => void): Unsubscribe {
    return this.taps.subscribe(listener);
  }
}
