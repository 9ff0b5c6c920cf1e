import { createStore } from 'zustand/vanilla';

import type { Day } from '@/domain/activity/day';

import type { LongLivedService, RuntimeCore } from '../runtime/core';

export interface StepTrackerState {
  /** The current day, including live steps that are not saved yet. Null without a profile. */
  today: Day | null;
}

export class StepTracker implements LongLivedService {
  readonly store = createStore<StepTrackerState>(() => ({ today: null }));

  constructor(private readonly core: RuntimeCore) {}

  /** Re-reads the step history, and resolves when the days are saved. */
  async sync(): Promise<void> {}

  async start(): Promise<void> {}

  async stop(): Promise<void> {}
}
