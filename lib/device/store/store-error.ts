/**
 * `unavailable`: no vendor is connected. `pending`: the payment awaits approval.
 * `failed`: any other error of the vendor.
 */
export type StoreFailure =
  'unavailable' | 'offline' | 'cancelled' | 'refused' | 'pending' | 'failed';

/** The error with which every method of `Billing` and `RewardedAds` rejects. */
export class StoreError extends Error {
  constructor(
    readonly reason: StoreFailure,
    options?: ErrorOptions,
  ) {
    super(`Store request did not complete: reason is "${reason}"`, options);
  }
}
