import { createStore, type StoreApi } from 'zustand/vanilla';

import { getLocalDayRange, toDateKey } from '@/domain/date-keys';
import type { DateKey } from '@/domain/time';

import type { Unsubscribe } from '../emitter';
import type { Services } from '../services';

/** Publishes the local date, and updates it at midnight and on return to the foreground. */
export class TodayTracker {
  readonly store: StoreApi<{ date: DateKey }>;
  private midnightTimer: ReturnType<typeof setTimeout> | undefined;
  private unwatchForeground: Unsubscribe | undefined;

  constructor(private readonly services: Pick<Services, 'clock' | 'lifecycle'>) {
    this.store = createStore(() => ({ date: toDateKey(services.clock.now()) }));
  }

  async start(): Promise<void> {
    this.unwatchForeground = this.services.lifecycle.watchForeground(() => this.refreshDate());
    this.refreshDate();
  }

  async stop(): Promise<void> {
    this.unwatchForeground?.();
    clearTimeout(this.midnightTimer);
  }

  private refreshDate(): void {
    const nowMs = this.services.clock.now();
    const date = toDateKey(nowMs);
    clearTimeout(this.midnightTimer);
    this.midnightTimer = setTimeout(() => this.refreshDate(), getLocalDayRange(date).endMs - nowMs);
    if (date !== this.store.getState().date) this.store.setState({ date });
  }
}
