import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getActiveWalkRoute } from '@/components/active-walk/walk-routes';
import { Tile } from '@/components/ui/tile';
import { WALK_LABELS } from '@/components/ui/walk-labels';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';

/** Opens the free walk screen, or the walk that is already active. */
export function StartWalkTile(): ReactElement {
  const type = useWalkRecorder(({ walk }) => walk?.type);
  const isPaused = useWalkRecorder(({ walk }) => walk?.status === 'paused');
  const activeCaption = isPaused ? 'Paused' : 'In progress';
  return (
    <Tile
      icon="navigate"
      color="distance"
      title={type ? WALK_LABELS[type].name : 'Start walk'}
      caption={type ? activeCaption : 'With a map'}
      onPress={() => router.navigate(getActiveWalkRoute(type ?? 'walk'))}
    />
  );
}
