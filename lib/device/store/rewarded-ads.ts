export interface RewardedAds {
  load(): Promise<void>;
}
