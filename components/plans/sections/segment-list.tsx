import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { useIsLargeText } from '@/components/ui/font-scaling';
import type { IconName } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { Text } from '@/components/ui/text';
import { SEGMENT_LABELS } from '@/domain/plans/labels';
import type { Segment, SegmentKind } from '@/domain/plans/plan';
import { useFormatter } from '@/hooks/use-formatter';

const SEGMENT_ICONS: Record<SegmentKind, IconName> = {
  warmup: 'trending-up',
  main: 'walk',
  cooldown: 'trending-down',
};

/** The segments of a day, as a vertical timeline. */
export function SegmentList({ segments }: { segments: Segment[] }): ReactElement {
  return (
    <Card>
      {segments.map((segment, index) => (
        <SegmentRow key={segment.id} segment={segment} isLast={index === segments.length - 1} />
      ))}
    </Card>
  );
}

function SegmentRow({ segment, isLast }: { segment: Segment; isLast: boolean }): ReactElement {
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const { kind, durationSec, targetPaceSecPerKm, cue } = segment;
  const minuteCount = durationSec / 60;
  const spokenPace = formatter.formatSpokenPace(targetPaceSecPerKm);
  return (
    <View
      accessible
      role="group"
      aria-label={`${SEGMENT_LABELS[kind]}, ${formatter.formatSpokenMinutes(minuteCount)} at ${spokenPace}. ${cue}`}
      className="flex-row gap-gap"
    >
      {!isLargeText && (
        <View className="items-center">
          <IconBadge icon={SEGMENT_ICONS[kind]} color={kind === 'main' ? 'steps' : undefined} />
          {!isLast && <View className="my-1 w-0.5 flex-1 rounded-full bg-border" />}
        </View>
      )}
      <View className={isLast ? 'flex-1' : 'flex-1 pb-gutter'}>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-gap">
          <Text weight="bold">{SEGMENT_LABELS[kind]}</Text>
          <Text variant="small" weight="semibold">
            {`${formatter.formatMinutes(minuteCount)} · ${formatter.formatPace(targetPaceSecPerKm)}`}
          </Text>
        </View>
        <Text variant="small" color="muted" className="mt-0.5">
          {cue}
        </Text>
      </View>
    </View>
  );
}
