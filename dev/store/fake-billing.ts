import type { Billing } from '@/lib/device/store/billing';
import type { Services } from '@/lib/services';

export class FakeBilling implements Billing {
  readonly state = {};

  constructor(private readonly services: Pick<Services, 'clock' | 'network' | 'createId'>) {}

  async getProducts(): Promise<unknown[]> {
    return [];
  }
}
