export type VideoResult = 'completed' | 'skipped';

/** An ad vendor's rewarded videos. Every method rejects with a `StoreError`. */
export interface RewardedAds {
  /** Resolves when a video is ready, at once if one already is. */
  load(): Promise<void>;
  /** Plays the loaded video and resolves after its view has closed. */
  show(): Promise<VideoResult>;
}
