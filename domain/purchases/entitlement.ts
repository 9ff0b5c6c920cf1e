export type CreditSource = 'video' | 'purchase';

export interface StoredEntitlement {
  premiumExpiresAtMs: number | null;
  /** The number of unspent credits. */
  planCredits: number;
}

export interface Entitlement extends StoredEntitlement {
  premium: boolean;
  adsEnabled: boolean;
}

/** What the next plan would be unlocked by, or `locked` when nothing can unlock it. */
export type PlanAccess = 'free' | 'premium' | 'credit' | 'locked';

export function deriveEntitlement(stored: StoredEntitlement, nowMs: number): Entitlement {
  const { premiumExpiresAtMs, planCredits } = stored;
  const premium = premiumExpiresAtMs !== null && nowMs < premiumExpiresAtMs;
  return { premiumExpiresAtMs, planCredits, premium, adsEnabled: !premium };
}

export function getPlanAccess(entitlement: Entitlement, hasPlan: boolean): PlanAccess {
  if (!hasPlan) return 'free';
  if (entitlement.premium) return 'premium';
  return entitlement.planCredits > 0 ? 'credit' : 'locked';
}
