import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Spinner } from '@/components/ui/spinner';
import { useRuntime } from '@/contexts/runtime-context';
import { useToast } from '@/contexts/toast-context';
import { toDateKey } from '@/domain/date-keys';
import { useAction } from '@/hooks/use-action';
import { useEntitlement } from '@/hooks/use-entitlement';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';
import type { PurchaseOutcome } from '@/lib/purchases/purchase-manager';

import { PURCHASE_MESSAGES } from './purchase-messages';

export function PremiumSection(): ReactElement {
  const { purchases } = useRuntime();
  const { premium, premiumExpiresAtMs, planCredits } = useEntitlement();
  const { showToast } = useToast();
  const formatter = useFormatter();
  const today = useToday();
  const restore = useAction(() => purchases.restore(), {
    onSuccess: (outcome) => showToast({ message: describeRestore(outcome) }),
  });
  const expiryDate =
    premiumExpiresAtMs !== null && formatter.formatShortDate(toDateKey(premiumExpiresAtMs), today);

  return (
    <ListGroup
      title="Premium"
      footnote={premium ? 'Change or cancel it in your app store.' : undefined}
    >
      {premium ? (
        <ListRow
          icon="star"
          iconColor="success"
          title="Premium is active"
          subtitle={`Paid until ${expiryDate}`}
        />
      ) : (
        <ListRow
          icon="star-outline"
          title="Get Premium"
          subtitle={expiryDate ? `Ended on ${expiryDate}` : 'Unlimited plans and no ads'}
          onPress={() => router.navigate('/paywall')}
        />
      )}
      <ListRow
        icon="ticket-outline"
        title="Plan credits"
        value={formatter.formatNumber(planCredits)}
      />
      <ListRow
        icon="refresh-outline"
        title="Restore purchases"
        hasChevron={false}
        trailing={restore.isPending && <Spinner label="Restoring" />}
        onPress={() => restore.run()}
      />
    </ListGroup>
  );
}

function describeRestore(outcome: PurchaseOutcome): string {
  if (outcome === 'granted') return 'Your purchases are restored';
  const { title, message } = PURCHASE_MESSAGES[outcome];
  return `${title}. ${message}`;
}
