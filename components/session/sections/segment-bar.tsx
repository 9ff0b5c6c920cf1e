import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/components/ui/font-scaling';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { SEGMENT_LABELS } from '@/domain/plans/labels';
import type { Segment } from '@/domain/plans/plan';
import { getWalkedSec, type SegmentSpan, type Timeline } from '@/domain/sessions/timeline';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';

/** Fits the longest label beside the skip icon. */
const MIN_COLUMN_WIDTH = 78;
/** The three labels share one line. The ring repeats the current one in larger text. */
const MAX_LABEL_SCALE = 1.15;

interface SegmentBarProps {
  timeline: Timeline;
  currentSegment: Segment;
}

export function SegmentBar({ timeline, currentSegment }: SegmentBarProps): ReactElement {
  return (
    <View className="flex-row gap-1.5">
      {timeline.map((span) => (
        <SegmentColumn key={span.segment.id} span={span} currentOrder={currentSegment.order} />
      ))}
    </View>
  );
}

interface SegmentColumnProps {
  span: SegmentSpan;
  currentOrder: number;
}

function SegmentColumn({ span, currentOrder }: SegmentColumnProps): ReactElement {
  const { segment, isSkipped } = span;
  const percent = useWalkRecorder(({ walk }) =>
    Math.round((100 * getWalkedSec(span, walk?.activeSec ?? 0)) / segment.durationSec),
  );
  const isLargeText = useIsLargeText();
  const isCurrent = segment.order === currentOrder;
  const label = SEGMENT_LABELS[segment.kind];
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${describeState({ span, currentOrder })}`}
      className="gap-1.5"
      style={{ flex: isLargeText ? 1 : segment.durationSec, minWidth: MIN_COLUMN_WIDTH }}
    >
      <ProgressBar progress={percent / 100} color={isSkipped ? 'muted' : 'success'} />
      <View className="flex-row items-center gap-0.5">
        {isSkipped && <Icon name="play-skip-forward" size={12} color="muted" />}
        <Text
          variant="caption"
          weight={isCurrent ? 'bold' : 'medium'}
          color={isCurrent ? 'text' : 'muted'}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

function describeState({ span, currentOrder }: SegmentColumnProps): string {
  if (span.isSkipped) return 'skipped';
  if (span.segment.order === currentOrder) return 'in progress';
  return span.segment.order < currentOrder ? 'completed' : 'still to come';
}
