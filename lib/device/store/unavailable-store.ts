import type { Billing } from './billing';
import type { RewardedAds } from './rewarded-ads';
import { StoreError } from './store-error';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new StoreError('unavailable'));
}

/** The adapter of a build that is connected to no app store. */
export const unavailableBilling: Billing = {
  getProducts: rejectAsUnavailable,
  buy: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
  finishTransaction: rejectAsUnavailable,
};

/** The adapter of a build that is connected to no ad vendor. */
export const unavailableRewardedAds: RewardedAds = {
  load: rejectAsUnavailable,
  show: rejectAsUnavailable,
};
