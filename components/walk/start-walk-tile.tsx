import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Tile } from '@/components/ui/tile';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';

import { WALK_LABELS } from './walk-labels';
import { getActiveWalkRoute } from './walk-routes';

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
