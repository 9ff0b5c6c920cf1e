import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';

export function PlanNotFound(): ReactElement {
  return (
    <EmptyState
      icon="calendar-outline"
      title="This plan isn’t here"
      message="It may have been erased, or replaced when you restored a backup."
      action={{ label: 'See your plans', onPress: () => router.dismissTo('/plans') }}
    />
  );
}
