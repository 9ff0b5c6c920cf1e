import {
  getStoredEntitlement,
  grantCredit,
  savePremiumExpiry,
} from '../database/repositories/entitlement';
import type { StoreEntitlement } from '../device/store/billing';
import { StoreError } from '../device/store/store-error';
import type { RuntimeCore } from '../runtime/core';

const UNSAVED_VIDEO_CREDIT_KEY = 'unsavedVideoCreditId';

/**
 * Saves what the store reports and only then finishes its transactions. After a process kill or
 * a failed write the store reports them again, and a saved id grants no second credit.
 */
export async function deliverStoreEntitlement(
  { database, services }: RuntimeCore,
  { premiumExpiresAtMs, unfinishedTransactionIds }: StoreEntitlement,
): Promise<void> {
  await database.write(async (session) => {
    const stored = await getStoredEntitlement(session);
    if (stored.premiumExpiresAtMs !== premiumExpiresAtMs) {
      await savePremiumExpiry(session, premiumExpiresAtMs);
    }
    for (const id of unfinishedTransactionIds) {
      await grantCredit(session, { id, source: 'purchase', grantedAtMs: services.clock.now() });
    }
  });
  for (const id of unfinishedTransactionIds) {
    await services.billing.finishTransaction(id).catch(deferStoreError);
  }
}

/** No vendor remembers a watched video, so a failed write leaves `id` in key-value storage. */
export async function deliverVideoCredit(
  { database, services }: RuntimeCore,
  id: string,
): Promise<void> {
  try {
    await database.write((session) =>
      grantCredit(session, { id, source: 'video', grantedAtMs: services.clock.now() }),
    );
  } catch (error) {
    await services.storage.setItem(UNSAVED_VIDEO_CREDIT_KEY, id);
    throw error;
  }
}

/** Grants the credit of a video whose write failed, and returns whether there was one. */
export async function deliverUnsavedVideoCredit(core: RuntimeCore): Promise<boolean> {
  const id = await core.services.storage.getItem(UNSAVED_VIDEO_CREDIT_KEY);
  if (id === null) return false;
  await deliverVideoCredit(core, id);
  await core.services.storage.removeItem(UNSAVED_VIDEO_CREDIT_KEY);
  return true;
}

/** Handles the rejection of a store call that the next sync repeats. */
export function deferStoreError(error: unknown): null {
  if (error instanceof StoreError) return null;
  throw error;
}
