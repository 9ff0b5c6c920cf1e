import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlanPaywallScreen } from '@/components/plans/plan-paywall-screen';
import { PaywallScreen } from '@/components/purchases/paywall-screen';

export default function PaywallRoute(): ReactElement {
  const { intent } = useLocalSearchParams<{ intent?: string }>();
  return intent === 'new-plan' ? <PlanPaywallScreen /> : <PaywallScreen />;
}
