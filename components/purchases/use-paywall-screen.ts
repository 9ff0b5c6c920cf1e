import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { useRuntime } from '@/contexts/runtime-context';
import type { Offer, OfferId } from '@/domain/purchases/offers';
import { useAction } from '@/hooks/use-action';

import type { PurchaseProblem } from './purchase-messages';
import { type Offers, useOffers } from './use-offers';

type PaywallRequest = OfferId | 'restore';

export interface PaywallState extends Offers {
  selectedOffer: Offer | undefined;
  /** Why the latest request granted nothing. */
  problem: PurchaseProblem | null;
  pendingRequest: PaywallRequest | null;
  selectOffer(offerId: OfferId): void;
  runRequest(request: PaywallRequest): void;
}

export function usePaywallScreen(onGranted: () => void): PaywallState {
  const { purchases, services } = useRuntime();
  const offers = useOffers();
  const [selectedId, setSelectedId] = useState<OfferId | null>(null);
  const [problem, setProblem] = useState<PurchaseProblem | null>(null);
  const [latestRequest, setLatestRequest] = useState<PaywallRequest | null>(null);
  const navigation = useNavigation();

  const action = useAction(
    (request: PaywallRequest) => {
      setProblem(null);
      setLatestRequest(request);
      if (request === 'restore') return purchases.restore();
      return request === 'video' ? purchases.watchVideo() : purchases.buy(request);
    },
    {
      onSuccess: (outcome) => {
        if (outcome !== 'granted') return setProblem(outcome);
        services.haptics.play('success');
        // A purchase that completes after the paywall was closed must not navigate.
        if (navigation.isFocused()) onGranted();
      },
    },
  );

  return {
    ...offers,
    selectedOffer: offers.offers.find(({ id }) => id === selectedId) ?? offers.offers[0],
    problem,
    pendingRequest: action.isPending ? latestRequest : null,
    selectOffer: (offerId) => {
      setProblem(null);
      setSelectedId(offerId);
    },
    runRequest: action.run,
  };
}
