import { Mutex } from 'async-mutex';

import { isStepGoalMet } from '@/domain/activity/day';
import { toDateKey } from '@/domain/date-keys';
import { createFormatter } from '@/domain/format/formatter';
import { planNotifications, type ReminderState } from '@/domain/reminders/plan-notifications';
import { MINUTE_MS } from '@/domain/time';

import { findProfile } from '../database/repositories/profile';
import type { Unsubscribe } from '../emitter';
import type { LongLivedService, RuntimeCore } from '../runtime/core';
import { readReminderState, REMINDER_STATE_TABLES } from './read-reminder-state';
import { reconcileNotifications } from './reconcile-notifications';

/** A changed step count alone reschedules at most this often. */
const COUNT_INTERVAL_MS = 15 * MINUTE_MS;
const FAILURE_MESSAGE = 'Couldn’t update your reminders.';

/** Serializes everything that the notifications depend on, except the step count. */
function getStateKey(state: ReminderState | null): string {
  return JSON.stringify(state && { ...state, steps: isStepGoalMet(state) });
}

/** Keeps the pending notifications equal to `planNotifications`. */
export class ReminderScheduler implements LongLivedService {
  private readonly mutex = new Mutex();
  private subscriptions: Unsubscribe[] = [];
  /** What the pending notifications were planned from. Null forces the next reconciliation. */
  private applied: { stateKey: string; steps: number } | null = null;
  private nextCountAtMs = 0;
  private hasRewrittenPending = false;

  constructor(private readonly core: RuntimeCore) {}

  async start(): Promise<void> {
    const { database, failures, services, today } = this.core;
    const refresh = (): Promise<boolean> => failures.attempt(() => this.refresh(), FAILURE_MESSAGE);
    const hasProfile = (await database.read(findProfile)) !== null;
    this.subscriptions = [
      database.watchTables(REMINDER_STATE_TABLES, () => {
        void failures.attempt(
          () => this.mutex.runExclusive(() => this.reconcile()),
          FAILURE_MESSAGE,
        );
      }),
      today.store.subscribe(() => void refresh()),
      services.lifecycle.watchForeground(() => void refresh()),
    ];
    if (hasProfile) {
      void refresh();
      return;
    }
    // After an erase, no pending or delivered notification may keep a step count.
    await refresh();
    await failures.attempt(() => services.reminders.dismissDelivered(), FAILURE_MESSAGE);
  }

  async stop(): Promise<void> {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    await this.mutex.waitForUnlock();
  }

  /** Reconciles now, and again at the next change of the count, which a step sync may bring. */
  refresh(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.applied = null;
      await this.reconcile();
      this.nextCountAtMs = 0;
    });
  }

  private async reconcile(): Promise<void> {
    if (this.subscriptions.length === 0) return;
    const { database, services } = this.core;
    const nowMs = services.clock.now();
    const state = await database.read((session) => readReminderState(session, toDateKey(nowMs)));
    const stateKey = getStateKey(state);
    const steps = state?.steps ?? 0;
    const isCountDue = steps !== this.applied?.steps && nowMs >= this.nextCountAtMs;
    if (stateKey === this.applied?.stateKey && !isCountDue) return;

    this.applied = null;
    await this.applyState(state, nowMs);
    this.applied = { stateKey, steps };
    if (isCountDue) this.nextCountAtMs = nowMs + COUNT_INTERVAL_MS;
  }

  private async applyState(state: ReminderState | null, nowMs: number): Promise<void> {
    const { lifecycle, locale, reminders } = this.core.services;
    // The text has no figure that depends on the unit system.
    const expected = state
      ? planNotifications(state, nowMs, createFormatter(locale, 'metric'))
      : [];
    // One rewrite per launch restores alarms after an Android force stop, and applies new wording.
    // In the background it could replace an inexact alarm that is due but not yet delivered.
    const rewritesPending = !this.hasRewrittenPending && lifecycle.isForeground();
    await reconcileNotifications(reminders, expected, { rewritesPending });
    this.hasRewrittenPending ||= rewritesPending;
  }
}
