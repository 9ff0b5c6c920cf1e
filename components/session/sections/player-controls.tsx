import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PauseButton } from '@/components/active-walk/pause-button';
import { Button } from '@/components/ui/button';
import { Columns } from '@/components/ui/columns';
import { IconButton } from '@/components/ui/icon-button';
import { useRuntime } from '@/contexts/runtime-context';
import type { PlanDay, Segment } from '@/domain/plans/plan';
import type { Timeline } from '@/domain/sessions/timeline';
import { useAction } from '@/hooks/use-action';

import { SkipMainSetDialog } from './skip-main-set-dialog';

/** The narrowest window in which "Skip segment" fits on one line beside Pause. */
const MIN_FULL_LABEL_WIDTH = 370;

interface PlayerControlsProps {
  day: PlanDay;
  timeline: Timeline;
  segment: Segment;
  /** Adds an End button, for a layout that has no room for one elsewhere. */
  onEnd?(): void;
}

export function PlayerControls({
  day,
  timeline,
  segment,
  onEnd,
}: PlayerControlsProps): ReactElement {
  const { sessionCoach } = useRuntime();
  const hasFullLabel = useWindowDimensions().width >= MIN_FULL_LABEL_WIDTH && !onEnd;
  const [isConfirming, setIsConfirming] = useState(false);
  const skip = useAction((segmentId: string) => sessionCoach.skipSegment(segmentId), {
    failureMessage: 'Couldn’t skip. Your phone may be out of space.',
  });
  const isMainSet = segment.kind === 'main';

  return (
    <View className="flex-row items-center gap-2">
      {onEnd && <IconButton icon="flag" label="End session" onPress={onEnd} />}
      <Columns className="flex-1" gap={8} ratios={hasFullLabel ? [1.1, 1] : [1, 1.3]}>
        <Button
          label={hasFullLabel ? 'Skip segment' : 'Skip'}
          accessibilityLabel="Skip segment"
          icon="play-skip-forward"
          variant="secondary"
          onPress={() => (isMainSet ? setIsConfirming(true) : skip.run(segment.id))}
        />
        <PauseButton />
      </Columns>
      {isConfirming && isMainSet && (
        <SkipMainSetDialog
          day={day}
          timeline={timeline}
          onSkip={() => skip.run(segment.id)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
