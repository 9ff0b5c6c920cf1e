import { addMonths } from 'date-fns/addMonths';

import type { Product, ProductId } from '@/domain/purchases/products';
import type { Billing, StoreEntitlement } from '@/lib/device/store/billing';
import { StoreError } from '@/lib/device/store/store-error';
import type { Services } from '@/lib/services';

/** `refused`, `cancelled` and `pending` apply to payments; the others to every call. */
export const BILLING_OUTCOMES = [
  'granted',
  'refused',
  'cancelled',
  'pending',
  'offline',
  'failed',
  'unavailable',
  'slow',
] as const;

const SLOW_DELAY_MS = 10_000;
const SUBSCRIPTION_MONTH_COUNTS = { premium_monthly: 1, premium_yearly: 12 };
const PRODUCTS: Product[] = [
  { id: 'premium_yearly', price: 29.99, currencyCode: 'EUR', displayPrice: '€29.99' },
  { id: 'premium_monthly', price: 4.99, currencyCode: 'EUR', displayPrice: '€4.99' },
  { id: 'plan_credit', price: 1.99, currencyCode: 'EUR', displayPrice: '€1.99' },
];

/** A store account whose subscriptions never renew. */
export class FakeBilling implements Billing {
  readonly state: StoreEntitlement & { outcome: (typeof BILLING_OUTCOMES)[number] } = {
    outcome: 'granted',
    premiumExpiresAtMs: null,
    unfinishedTransactionIds: [],
  };

  constructor(private readonly services: Pick<Services, 'clock' | 'network' | 'createId'>) {}

  async getProducts(): Promise<Product[]> {
    await this.connectToStore();
    return PRODUCTS;
  }

  async buy(productId: ProductId): Promise<StoreEntitlement> {
    await this.connectToStore();
    const { outcome } = this.state;
    if (outcome === 'refused' || outcome === 'cancelled' || outcome === 'pending') {
      throw new StoreError(outcome);
    }
    if (productId === 'plan_credit') {
      this.state.unfinishedTransactionIds.push(this.services.createId());
    } else {
      const expiry = addMonths(this.services.clock.now(), SUBSCRIPTION_MONTH_COUNTS[productId]);
      this.state.premiumExpiresAtMs = expiry.getTime();
    }
    return this.copyEntitlement();
  }

  async restore(): Promise<StoreEntitlement> {
    if (this.state.outcome === 'refused') throw new StoreError('refused');
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    await this.connectToStore();
    return this.copyEntitlement();
  }

  async finishTransaction(transactionId: string): Promise<void> {
    await this.connectToStore();
    this.state.unfinishedTransactionIds = this.state.unfinishedTransactionIds.filter(
      (id) => id !== transactionId,
    );
  }

  private copyEntitlement(): StoreEntitlement {
    return {
      premiumExpiresAtMs: this.state.premiumExpiresAtMs,
      unfinishedTransactionIds: [...this.state.unfinishedTransactionIds],
    };
  }

  private async connectToStore(): Promise<void> {
    const { outcome } = this.state;
    if (outcome === 'offline' || outcome === 'failed' || outcome === 'unavailable') {
      throw new StoreError(outcome);
    }
    if (!(await this.services.network.isOnline())) throw new StoreError('offline');
    if (outcome === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  }
}
