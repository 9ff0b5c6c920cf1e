import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useIsLargeText } from '@/components/ui/font-scaling';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/stack-header';

import { OfferList } from './sections/offer-list';
import { PaywallFooter } from './sections/paywall-footer';
import { PremiumBenefits } from './sections/premium-benefits';
import { StoreProblemState } from './sections/store-problem-state';
import { usePaywallScreen } from './use-paywall-screen';

interface PaywallViewProps {
  /** Called after a video, a purchase or a restore has granted Premium or a credit. */
  onGranted: () => void;
  /** Shown above the offers, to say what they will unlock. */
  summary?: ReactNode;
  /** Replaces the offers when the user needs none of them. */
  unlockedState?: ReactNode;
}

export function PaywallView({ onGranted, summary, unlockedState }: PaywallViewProps): ReactElement {
  const paywall = usePaywallScreen(onGranted);
  const isLargeText = useIsLargeText();
  const { storeProblem, pendingRequest } = paywall;
  const hasOffers = paywall.isLoading || paywall.offers.length > 0;
  const canRestore = storeProblem !== 'unavailable' && storeProblem !== 'offline';

  if (unlockedState && pendingRequest === null) {
    return <Screen header={<StackHeader navigation="close" />}>{unlockedState}</Screen>;
  }
  const restoreButton = canRestore && (
    <Button
      label="Restore purchases"
      variant="text"
      onPress={() => paywall.runRequest('restore')}
      isLoading={pendingRequest === 'restore'}
    />
  );
  const footer = <PaywallFooter paywall={paywall} />;
  // At a large font scale, pinned actions would leave no room for the offers, so they scroll.
  return (
    <Screen
      header={<StackHeader navigation="close" action={!isLargeText && restoreButton} />}
      footer={!isLargeText && footer}
    >
      {hasOffers && <PremiumBenefits />}
      {hasOffers && summary}
      {storeProblem && (
        <StoreProblemState problem={storeProblem} isInline={hasOffers} onRetry={paywall.reload} />
      )}
      {hasOffers && <OfferList paywall={paywall} />}
      {isLargeText && footer}
      {isLargeText && restoreButton}
      {hasOffers && (
        <Button
          label="Privacy policy"
          variant="text"
          onPress={() => router.navigate('/privacy')}
          className="-my-2 self-center"
        />
      )}
    </Screen>
  );
}
