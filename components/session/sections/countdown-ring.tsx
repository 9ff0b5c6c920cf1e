import type { ReactElement } from 'react';

import { getFittedFontSize } from '@/components/ui/font-scaling';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { SEGMENT_LABELS } from '@/domain/plans/labels';
import type { Segment } from '@/domain/plans/plan';
import type { Timeline } from '@/domain/sessions/timeline';
import { useFormatter } from '@/hooks/use-formatter';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';

import { useSessionPosition } from '../use-session-position';

/** As shares of the ring's diameter. */
const STROKE_SHARE = 0.06;
const TIMER_WIDTH_SHARE = 0.7;
/** A larger caption would not fit inside the ring. */
const MAX_CAPTION_SCALE = 1.5;

interface CountdownRingProps {
  timeline: Timeline;
  segment: Segment;
  /** The diameter in points. */
  size: number;
}

export function CountdownRing({ timeline, segment, size }: CountdownRingProps): ReactElement {
  const { formatTimer, formatSpokenTimer } = useFormatter();
  const remainingSec = useSessionPosition(timeline, (position) => position?.remainingSec ?? 0);
  const isPaused = useWalkRecorder(({ walk }) => walk?.status === 'paused');
  const label = SEGMENT_LABELS[segment.kind];
  // Sized for the segment's full duration, so that the digits keep their size as they count down.
  const longestText = formatTimer(segment.durationSec);
  const captionProps = { variant: 'small', maxFontSizeMultiplier: MAX_CAPTION_SCALE } as const;

  return (
    <ProgressRing
      key={segment.id}
      progress={1 - remainingSec / segment.durationSec}
      color={isPaused ? 'warning' : 'success'}
      label={`${label}, ${formatSpokenTimer(remainingSec)} left${isPaused ? ', paused' : ''}`}
      size={size}
      strokeWidth={Math.round(size * STROKE_SHARE)}
    >
      <Text {...captionProps} color="muted">
        {label}
      </Text>
      <Text
        variant="display"
        size={getFittedFontSize(longestText, 'display', size * TIMER_WIDTH_SHARE)}
        color={isPaused ? 'muted' : 'text'}
        isTabular
      >
        {formatTimer(remainingSec)}
      </Text>
      <Text {...captionProps} color={isPaused ? 'warning' : 'muted'}>
        {isPaused ? 'Paused' : 'left'}
      </Text>
    </ProgressRing>
  );
}
