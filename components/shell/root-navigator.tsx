import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ProfileContext } from '@/contexts/profile-context';
import { useProfileQuery } from '@/hooks/use-profile-query';

import { StartupErrorScreen } from './startup-error-screen';
import { useFailureToast } from './use-failure-toast';
import { useHideSplashScreen } from './use-hide-splash-screen';
import { useStackOptions } from './use-stack-options';

/** Shows onboarding until a profile exists, and the main routes afterwards. */
export function RootNavigator(): ReactElement | null {
  const { data: profile, error, refetch } = useProfileQuery();
  const stackOptions = useStackOptions();
  useFailureToast();
  useHideSplashScreen(profile !== undefined);

  if (profile === undefined) {
    return error ? <StartupErrorScreen error={error} onRetry={() => void refetch()} /> : null;
  }
  return (
    <ProfileContext value={profile}>
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={profile !== null}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={profile === null}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ProfileContext>
  );
}
