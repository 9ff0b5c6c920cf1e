import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RouteThumbnail } from '@/components/route/route-thumbnail';
import { Card } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { useIsLargeText } from '@/components/ui/font-scaling';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { WALK_LABELS } from '@/components/ui/walk-labels';
import { formatDurationAndPace } from '@/domain/walk-history/walk-text';
import { useFormatter } from '@/hooks/use-formatter';
import type { HistoryWalk } from '@/lib/database/repositories/walk-history';

import { useFormatStart } from '../use-format-start';

const THUMBNAIL_SIZE = 68;

export function WalkRow({ walk }: { walk: HistoryWalk }): ReactElement {
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const title = walk.theme ?? WALK_LABELS[walk.type].name;
  const start = useFormatStart()(walk.startedAtMs);
  const spokenDistance = formatter.formatSpokenMetric('distance', walk.distanceM);

  return (
    <Card
      variant="row"
      aria-label={`${title}, ${start}, ${spokenDistance}, ${formatter.formatSpokenTimer(walk.durationSec)}`}
      onPress={() => router.navigate(`/summary/${walk.id}`)}
      className="mb-2 flex-row items-center gap-gap"
    >
      {!isLargeText && <Thumbnail walk={walk} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="small" weight="bold" className="shrink">
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {start}
          </Text>
        </View>
        <Figure {...formatter.formatMetricParts('distance', walk.distanceM)} />
        <Text variant="caption" color="muted">
          {formatDurationAndPace(walk, formatter)}
        </Text>
      </View>
    </Card>
  );
}

function Thumbnail({ walk }: { walk: HistoryWalk }): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-2xl bg-distance/10"
      style={{ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE }}
    >
      {walk.thumbnailRoute.length > 0 ? (
        <RouteThumbnail sections={walk.thumbnailRoute} size={THUMBNAIL_SIZE} />
      ) : (
        <Icon name={WALK_LABELS[walk.type].icon} size={26} color="distance" />
      )}
    </View>
  );
}
