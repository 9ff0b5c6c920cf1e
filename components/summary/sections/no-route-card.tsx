import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DotGrid } from '@/components/route/dot-grid';
import { IconBadge } from '@/components/ui/icon-badge';
import { Text } from '@/components/ui/text';
import { WALK_LABELS } from '@/components/ui/walk-labels';
import type { Walk } from '@/lib/database/repositories/walks';

/** Replaces the map of a walk that has no GPS fix. */
export function NoRouteCard({ walk }: { walk: Walk }): ReactElement {
  const { noun, icon } = WALK_LABELS[walk.type];
  return (
    <View
      accessible
      className="grow items-center justify-center gap-1 overflow-hidden rounded-card p-6"
    >
      <DotGrid />
      <IconBadge icon={icon} color="distance" size={56} />
      <Text weight="bold" className="mt-2 text-center">
        {`This ${noun} has no route`}
      </Text>
      <Text variant="small" color="muted" className="text-center">
        {walk.steps > 0
          ? 'Its distance is estimated from your steps.'
          : 'No steps were counted either, so only its time was recorded.'}
      </Text>
    </View>
  );
}
