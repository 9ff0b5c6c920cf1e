import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import {
  deriveEntitlement,
  type Entitlement,
  type StoredEntitlement,
} from '@/domain/purchases/entitlement';
import type { ProductId } from '@/domain/purchases/products';

import { getStoredEntitlement } from '../database/repositories/entitlement';
import { planCredits } from '../database/schema/entitlement';
import { StoreError, type StoreFailure } from '../device/store/store-error';
import type { Unsubscribe } from '../emitter';
import type { LongLivedService, RuntimeCore } from '../runtime/core';
import {
  deferStoreError,
  deliverStoreEntitlement,
  deliverUnsavedVideoCredit,
  deliverVideoCredit,
} from './deliver-purchases';

/** A longer delay overflows `setTimeout`, which then fires at once. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;
const SYNC_FAILURE_MESSAGE = 'Couldn’t update your purchases. Nothing is lost.';

/** `unsaved` means that a write failed; `restore` or the next sync completes the delivery. */
export type PurchaseOutcome =
  StoreFailure | 'granted' | 'video-skipped' | 'video-failed' | 'nothing-to-restore' | 'unsaved';

/** Publishes the entitlement, and synchronizes it with the store and the clock. */
export class PurchaseManager implements LongLivedService {
  readonly store = createStore<Entitlement>(() =>
    deriveEntitlement({ premiumExpiresAtMs: null, planCredits: 0 }, 0),
  );
  /** Serializes store calls, so that an older answer cannot overwrite a newer purchase. */
  private readonly mutex = new Mutex();
  private subscriptions: Unsubscribe[] = [];
  private expiryTimer: ReturnType<typeof setTimeout> | undefined;
  private isRunning = false;

  constructor(private readonly core: RuntimeCore) {}

  async start(): Promise<void> {
    const { database, failures, services } = this.core;
    this.isRunning = true;
    await this.loadEntitlement();
    this.subscriptions = [
      database.watchTables([planCredits], () => {
        void failures.attempt(() => this.loadEntitlement(), SYNC_FAILURE_MESSAGE);
      }),
      services.lifecycle.watchForeground((isForeground) => {
        if (isForeground) void this.sync();
      }),
      services.network.watchOnline((isOnline) => {
        if (isOnline) void this.sync();
      }),
    ];
    void this.sync();
  }

  async stop(): Promise<void> {
    this.isRunning = false;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    clearTimeout(this.expiryTimer);
  }

  buy(productId: ProductId): Promise<PurchaseOutcome> {
    return this.runOperation(async () => {
      await deliverStoreEntitlement(this.core, await this.core.services.billing.buy(productId));
      await this.loadEntitlement();
      return 'granted';
    });
  }

  async watchVideo(): Promise<PurchaseOutcome> {
    const { rewardedAds, createId } = this.core.services;
    const outcome = await this.runOperation(async () => {
      if (!(await deliverUnsavedVideoCredit(this.core))) {
        await rewardedAds.load();
        if ((await rewardedAds.show()) === 'skipped') return 'video-skipped';
        await deliverVideoCredit(this.core, createId());
      }
      await this.loadEntitlement();
      return 'granted';
    });
    return outcome === 'failed' ? 'video-failed' : outcome;
  }

  restore(): Promise<PurchaseOutcome> {
    return this.runOperation(async () => {
      const creditCountBefore = this.store.getState().planCredits;
      await deliverUnsavedVideoCredit(this.core);
      await deliverStoreEntitlement(this.core, await this.core.services.billing.restore());
      const { premium, planCredits: creditCount } = await this.loadEntitlement();
      return premium || creditCount > creditCountBefore ? 'granted' : 'nothing-to-restore';
    });
  }

  /** Picks up renewals, refunds and undelivered purchases. Offline, the saved state stands. */
  private async sync(): Promise<void> {
    const { failures, services } = this.core;
    this.publishEntitlement(this.store.getState());
    await failures.attempt(
      () =>
        this.mutex.runExclusive(async () => {
          await deliverUnsavedVideoCredit(this.core);
          const reported = await services.billing.getEntitlement().catch(deferStoreError);
          if (!reported || !this.isRunning) return;
          const isUnchanged =
            reported.premiumExpiresAtMs === this.store.getState().premiumExpiresAtMs &&
            reported.unfinishedTransactionIds.length === 0;
          if (isUnchanged) return;
          await deliverStoreEntitlement(this.core, reported);
          await this.loadEntitlement();
        }),
      SYNC_FAILURE_MESSAGE,
    );
  }

  private async runOperation(operation: () => Promise<PurchaseOutcome>): Promise<PurchaseOutcome> {
    if (!(await this.core.services.network.isOnline())) return 'offline';
    try {
      return await this.mutex.runExclusive(operation);
    } catch (error) {
      if (error instanceof StoreError) return error.reason;
      console.warn('Saving a purchase or a video credit failed', error);
      return 'unsaved';
    }
  }

  private async loadEntitlement(): Promise<Entitlement> {
    return this.publishEntitlement(await this.core.database.read(getStoredEntitlement));
  }

  private publishEntitlement(stored: StoredEntitlement): Entitlement {
    const nowMs = this.core.services.clock.now();
    const entitlement = deriveEntitlement(stored, nowMs);
    this.store.setState(entitlement);
    clearTimeout(this.expiryTimer);
    const remainingMs = (stored.premiumExpiresAtMs ?? nowMs) - nowMs;
    if (this.isRunning && remainingMs > 0) {
      const delayMs = Math.min(remainingMs, MAX_TIMER_DELAY_MS);
      this.expiryTimer = setTimeout(() => void this.sync(), delayMs);
    }
    return entitlement;
  }
}
