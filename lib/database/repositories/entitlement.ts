import { count, eq, isNull } from 'drizzle-orm';

import type { CreditSource, StoredEntitlement } from '@/domain/purchases/entitlement';

import type { Session } from '../database';
import { entitlements, planCredits } from '../schema/entitlement';

const ENTITLEMENT_ROW_ID = 1;

export async function getStoredEntitlement(session: Session): Promise<StoredEntitlement> {
  const entitlement = await session.select().from(entitlements).get();
  const unspent = await session
    .select({ creditCount: count() })
    .from(planCredits)
    .where(isNull(planCredits.spentAtMs))
    .get();
  return {
    premiumExpiresAtMs: entitlement?.premiumExpiresAtMs ?? null,
    planCredits: unspent?.creditCount ?? 0,
  };
}

export async function savePremiumExpiry(
  session: Session,
  premiumExpiresAtMs: number | null,
): Promise<void> {
  await session
    .insert(entitlements)
    .values({ id: ENTITLEMENT_ROW_ID, premiumExpiresAtMs })
    .onConflictDoUpdate({ target: entitlements.id, set: { premiumExpiresAtMs } });
}

/** Does nothing when `credit.id` was granted before, whether or not it has been spent. */
export async function grantCredit(
  session: Session,
  credit: { id: string; source: CreditSource; grantedAtMs: number },
): Promise<void> {
  await session.insert(planCredits).values(credit).onConflictDoNothing();
}

/** Spends the oldest unspent credit and returns its source. */
export async function spendCredit(session: Session, spentAtMs: number): Promise<CreditSource> {
  const credit = await session
    .select()
    .from(planCredits)
    .where(isNull(planCredits.spentAtMs))
    .orderBy(planCredits.grantedAtMs)
    .limit(1)
    .get();
  if (!credit) throw new Error('The plan_credits table has no unspent row');
  await session.update(planCredits).set({ spentAtMs }).where(eq(planCredits.id, credit.id));
  return credit.source;
}
