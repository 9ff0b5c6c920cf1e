import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { WALK_LABELS } from '@/components/ui/walk-labels';
import { useFormatter } from '@/hooks/use-formatter';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';

import { getActiveWalkRoute } from './walk-routes';

/** Shows a minimized walk above the tabs, and returns to it. */
export function ActiveWalkBar(): ReactElement | null {
  const { formatTimer, formatSpokenTimer, formatMetric } = useFormatter();
  const type = useWalkRecorder(({ walk }) => walk?.type);
  const isPaused = useWalkRecorder(({ walk }) => walk?.status === 'paused');
  const activeSec = useWalkRecorder(({ walk }) => Math.floor(walk?.activeSec ?? 0));
  const distance = useWalkRecorder(({ walk }) => formatMetric('distance', walk?.distanceM ?? 0));
  if (!type) return null;

  const { name, noun, icon } = WALK_LABELS[type];
  return (
    <View className="bg-background px-gutter py-2">
      <Pressable
        aria-label={`Return to your ${isPaused ? 'paused ' : ''}${noun}`}
        accessibilityHint={formatSpokenTimer(activeSec)}
        onPress={() => router.navigate(getActiveWalkRoute(type))}
        className="flex-row items-center gap-2.5 rounded-row bg-primary px-card py-2"
      >
        <Icon name={isPaused ? 'pause' : icon} color="background" size={22} />
        <View className="flex-1">
          <Text variant="small" weight="bold" color="background">
            {isPaused ? `${name} paused` : `${name} in progress`}
          </Text>
          <Text variant="caption" color="background" isTabular>
            {distance}
          </Text>
        </View>
        <Text variant="stat" size={20} color="background" isTabular>
          {formatTimer(activeSec)}
        </Text>
        <Icon name="chevron-up" color="background" />
      </Pressable>
    </View>
  );
}
