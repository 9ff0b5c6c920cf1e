import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FONT_ASSETS } from '@/components/ui/fonts';
import { ThemeProvider } from '@/contexts/theme-context';

import { RunningApp } from './running-app';
import { StartupErrorScreen } from './startup-error-screen';
import { useStartup } from './use-startup';

/** Renders nothing, behind the splash screen, until the fonts and the database are ready. */
export function AppShell(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { startup, retry } = useStartup();
  if (startup.status === 'pending' || !(areFontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      {startup.status === 'ready' ? (
        <RunningApp runtime={startup.runtime} />
      ) : (
        <ThemeProvider appearance="system">
          <StartupErrorScreen error={startup.error} onRetry={retry} />
        </ThemeProvider>
      )}
    </GestureHandlerRootView>
  );
}
