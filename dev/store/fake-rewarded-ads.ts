import type { RewardedAds } from '@/lib/device/store/rewarded-ads';
import type { Services } from '@/lib/services';

export class FakeRewardedAds implements RewardedAds {
  readonly state = {};

  constructor(private readonly services: Pick<Services, 'clock' | 'network' | 'createId'>) {}

  async load(): Promise<void> {}
}
