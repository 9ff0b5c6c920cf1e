import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SummaryScreen } from '@/components/summary/summary-screen';

export default function SummaryRoute(): ReactElement {
  const { walkId, celebrate } = useLocalSearchParams<{ walkId: string; celebrate?: string }>();
  return <SummaryScreen walkId={walkId} isJustFinished={celebrate === '1'} />;
}
