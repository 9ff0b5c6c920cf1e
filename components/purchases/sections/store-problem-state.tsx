import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { navigateBack } from '@/components/ui/stack-header';

import { PURCHASE_MESSAGES } from '../purchase-messages';
import type { StoreProblem } from '../use-offers';

const ICONS: Record<StoreProblem, IconName> = {
  offline: 'cloud-offline-outline',
  unavailable: 'storefront-outline',
  failed: 'alert-circle-outline',
};

interface StoreProblemStateProps {
  problem: StoreProblem;
  /** True when the video is still on offer below. */
  isInline: boolean;
  onRetry: () => void;
}

/** Says why the paywall shows no prices. */
export function StoreProblemState({
  problem,
  isInline,
  onRetry,
}: StoreProblemStateProps): ReactElement {
  const { title, message } = PURCHASE_MESSAGES[problem];
  const isFinal = problem === 'unavailable';
  const retryAction = isFinal ? undefined : { label: 'Try again', onPress: onRetry };
  if (isInline) return <Notice {...PURCHASE_MESSAGES[problem]} action={retryAction} />;
  return (
    <EmptyState
      icon={ICONS[problem]}
      title={title}
      message={isFinal ? `${message} Your saved plans and everything else keep working.` : message}
      action={retryAction ?? { label: 'Go back', onPress: navigateBack }}
      actionVariant="secondary"
    />
  );
}
