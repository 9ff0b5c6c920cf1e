import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionCard } from '@/components/ui/option-card';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { Offer } from '@/domain/purchases/offers';

import type { PaywallState } from '../use-paywall-screen';

const OFFER_HEIGHT = 72;

export function OfferList({ paywall }: { paywall: PaywallState }): ReactElement {
  if (paywall.isLoading) {
    return (
      <View accessible role="progressbar" aria-label="Loading prices" className="gap-2 pt-gap">
        {[0, 1, 2, 3].map((index) => (
          <Skeleton key={index} height={OFFER_HEIGHT} />
        ))}
      </View>
    );
  }
  const premiumOffers = paywall.offers.filter((offer) => offer.isPremium);
  const singleOffers = paywall.offers.filter((offer) => !offer.isPremium);
  const singleTitle = premiumOffers.length > 0 ? 'Or just one plan' : 'One plan';
  return (
    <View role="radiogroup" aria-label="Ways to unlock plans" className="gap-gap">
      <OfferGroup title="Premium" offers={premiumOffers} paywall={paywall} />
      <OfferGroup title={singleTitle} offers={singleOffers} paywall={paywall} />
    </View>
  );
}

interface OfferGroupProps {
  title: string;
  offers: Offer[];
  paywall: PaywallState;
}

function OfferGroup({ title, offers, paywall }: OfferGroupProps): ReactElement | null {
  if (offers.length === 0) return null;
  return (
    <View className="gap-2">
      <Text variant="caption" color="muted">
        {title}
      </Text>
      {offers.map((offer) => {
        const isSelected = offer.id === paywall.selectedOffer?.id;
        return (
          <OptionCard
            key={offer.id}
            title={offer.title}
            subtitle={offer.subtitle}
            value={offer.price}
            isSelected={isSelected}
            isDisabled={paywall.pendingRequest !== null && !isSelected}
            onPress={() => paywall.selectOffer(offer.id)}
          />
        );
      })}
    </View>
  );
}
