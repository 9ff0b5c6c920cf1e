import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { Text } from '@/components/ui/text';
import { SEGMENT_LABELS } from '@/domain/plans/labels';
import type { Segment } from '@/domain/plans/plan';
import { useFormatter } from '@/hooks/use-formatter';

export function SegmentList({ segments }: { segments: Segment[] }): ReactElement {
  return (
    <ListGroup>
      {segments.map((segment) => (
        <SegmentRow key={segment.id} segment={segment} />
      ))}
    </ListGroup>
  );
}

function SegmentRow({ segment }: { segment: Segment }): ReactElement {
  const formatter = useFormatter();
  const label = SEGMENT_LABELS[segment.kind];
  const minuteCount = segment.durationSec / 60;
  const spokenPace = formatter.formatSpokenPace(segment.targetPaceSecPerKm);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${formatter.formatSpokenMinutes(minuteCount)} at ${spokenPace}. ${segment.cue}`}
      className="gap-1 py-3.5"
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-gap">
        <Text weight="bold">{label}</Text>
        <Text variant="small" weight="semibold">
          {formatter.formatMinutes(minuteCount)} ·{' '}
          {formatter.formatPace(segment.targetPaceSecPerKm)}
        </Text>
      </View>
      <Text variant="small" color="muted">
        {segment.cue}
      </Text>
    </View>
  );
}
