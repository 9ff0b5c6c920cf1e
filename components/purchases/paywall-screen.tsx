import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { navigateBack } from '@/components/ui/stack-header';
import { useRuntime } from '@/contexts/runtime-context';
import { useToast } from '@/contexts/toast-context';
import { useEntitlement } from '@/hooks/use-entitlement';

import { PaywallView } from './paywall-view';

/** The paywall as opened from Settings or an ad, with no plan waiting for it. */
export function PaywallScreen(): ReactElement {
  const { purchases } = useRuntime();
  const { premium } = useEntitlement();
  const { showToast } = useToast();

  function confirmCredit(): void {
    if (purchases.store.getState().premium) return;
    showToast({ message: 'Plan credit added' });
    navigateBack();
  }

  const premiumState = premium && (
    <EmptyState
      icon="star"
      color="success"
      title="You have Premium"
      message="Enjoy unlimited plans and no ads."
      action={{ label: 'Done', onPress: navigateBack }}
    />
  );
  return <PaywallView onGranted={confirmCredit} unlockedState={premiumState} />;
}
