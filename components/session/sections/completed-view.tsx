import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/stack-header';

import { useFinishSession } from '../use-finish-session';

/** Visible for a moment while the session saves itself, and for longer if that fails. */
export function CompletedView({ theme }: { theme: string }): ReactElement {
  const finish = useFinishSession();
  return (
    <Screen header={<StackHeader title={theme} navigation="minimize" />}>
      <EmptyState
        icon="flag"
        color="success"
        title="Session complete"
        message="Your summary opens as soon as it’s saved."
        action={{ label: 'Save session', isLoading: finish.isPending, onPress: () => finish.run() }}
      />
    </Screen>
  );
}
