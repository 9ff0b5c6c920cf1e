import type { RewardedAds, VideoResult } from '@/lib/device/store/rewarded-ads';
import { StoreError } from '@/lib/device/store/store-error';
import type { Services } from '@/lib/services';

export const VIDEO_OUTCOMES = ['completed', 'skipped', 'failed', 'unavailable'] as const;

export class FakeRewardedAds implements RewardedAds {
  readonly state: { outcome: (typeof VIDEO_OUTCOMES)[number] } = { outcome: 'completed' };
  /** Set while a `FakeVideoPlayer` is mounted. Without it a video completes at once. */
  private playVideo: (() => Promise<VideoResult>) | null = null;

  constructor(private readonly services: Pick<Services, 'clock' | 'network' | 'createId'>) {}

  setPlayer(playVideo: (() => Promise<VideoResult>) | null): void {
    this.playVideo = playVideo;
  }

  async load(): Promise<void> {
    if (this.state.outcome === 'unavailable') throw new StoreError('unavailable');
    if (!(await this.services.network.isOnline())) throw new StoreError('offline');
  }

  async show(): Promise<VideoResult> {
    const { outcome } = this.state;
    if (outcome === 'failed' || outcome === 'unavailable') throw new StoreError(outcome);
    return outcome === 'completed' && this.playVideo ? this.playVideo() : outcome;
  }
}
