import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ThemeProvider } from '@/contexts/theme-context';

import { useHideSplashScreen } from './use-hide-splash-screen';

/** Replaces the app after a render error. A walk in progress keeps recording outside React. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useHideSplashScreen(true);
  return (
    <ThemeProvider appearance="system">
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your steps and walks are safe on this phone."
          action={{ label: 'Try again', onPress: () => void retry() }}
        />
      </Screen>
    </ThemeProvider>
  );
}
