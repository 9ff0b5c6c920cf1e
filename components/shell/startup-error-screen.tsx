import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { NewerDatabaseError } from '@/lib/database/migrate';

import { useHideSplashScreen } from './use-hide-splash-screen';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry(): void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactElement {
  useHideSplashScreen(true);
  const advice =
    error instanceof NewerDatabaseError
      ? 'It was saved by a newer version of Paceful. Update the app to open it.'
      : 'Check that your phone has free space, then try again.';
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title="Couldn’t open your data"
        message={`Nothing has been deleted. ${advice}`}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </Screen>
  );
}
