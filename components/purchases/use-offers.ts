import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/runtime-context';
import { buildProductOffers, type Offer, VIDEO_OFFER } from '@/domain/purchases/offers';
import { useIsOnline } from '@/hooks/use-is-online';
import { StoreError } from '@/lib/device/store/store-error';

export type StoreProblem = 'offline' | 'unavailable' | 'failed';

export interface Offers {
  offers: Offer[];
  isLoading: boolean;
  /** Why the store's products are missing from `offers`. */
  storeProblem: StoreProblem | null;
  reload(): void;
}

/** Asks the store for its prices each time the paywall opens, and preloads a video. */
export function useOffers(): Offers {
  const { billing, rewardedAds, locale } = useServices();
  const isOnline = useIsOnline();
  const options = { enabled: isOnline, gcTime: 0, staleTime: 0 };
  const products = useQuery({
    ...options,
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
  });
  const video = useQuery({
    ...options,
    queryKey: ['rewarded-video'],
    queryFn: () => rewardedAds.load().then(() => true),
  });
  const reload = (): void => void products.refetch();

  if (!isOnline) return { offers: [], isLoading: false, storeProblem: 'offline', reload };
  if (products.isPending) return { offers: [], isLoading: true, storeProblem: null, reload };

  const productOffers = buildProductOffers(products.data ?? [], locale.languageTag);
  // After any other error the video stays on offer, because choosing it loads it again.
  const hasVideo = classifyError(video.error) !== 'unavailable';
  return {
    offers: hasVideo ? [...productOffers, VIDEO_OFFER] : productOffers,
    isLoading: false,
    storeProblem: productOffers.length > 0 ? null : classifyError(products.error),
    reload,
  };
}

function classifyError(error: Error | null): StoreProblem {
  const reason = error instanceof StoreError ? error.reason : null;
  return reason === 'offline' || reason === 'unavailable' ? reason : 'failed';
}
