import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useServices } from '@/contexts/runtime-context';
import { useEntitlement } from '@/hooks/use-entitlement';
import { useIsOnline } from '@/hooks/use-is-online';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';

const BANNER_HEIGHT = 60;

/** Reserves space for a banner. Renders nothing with Premium, during a walk or without a vendor. */
export function AdSlot(): ReactElement | null {
  const { AdBanner } = useServices();
  const { adsEnabled } = useEntitlement();
  const isOnline = useIsOnline();
  const isWalking = useWalkRecorder((state) => state.walk !== null || state.recovery !== null);
  if (!AdBanner || !adsEnabled || isWalking) return null;

  return (
    <View testID="ad-slot">
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="caption" color="muted">
          Advertisement
        </Text>
        <Button label="Remove ads" variant="text" onPress={() => router.navigate('/paywall')} />
      </View>
      <View
        className="justify-center overflow-hidden rounded-field bg-fill"
        style={{ minHeight: BANNER_HEIGHT }}
      >
        {isOnline ? (
          <AdBanner />
        ) : (
          <Text variant="small" color="muted" className="text-center">
            Ads need a connection
          </Text>
        )}
      </View>
    </View>
  );
}
