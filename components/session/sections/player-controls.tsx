import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Columns } from '@/components/ui/columns';
import { IconButton } from '@/components/ui/icon-button';
import { useRuntime } from '@/contexts/runtime-context';
import type { PlanDay, Segment } from '@/domain/plans/plan';
import type { Timeline } from '@/domain/sessions/timeline';
import { useAction } from '@/hooks/use-action';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';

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
  const { walkRecorder, sessionCoach, services } = useRuntime();
  const isPaused = useWalkRecorder(({ walk }) => walk?.status === 'paused');
  const hasFullLabel = useWindowDimensions().width >= MIN_FULL_LABEL_WIDTH && !onEnd;
  const [isConfirming, setIsConfirming] = useState(false);
  const skip = useAction((segmentId: string) => sessionCoach.skipSegment(segmentId), {
    failureMessage: "Couldn't skip. Your phone may be out of space.",
  });
  const togglePause = useAction(
    () => (isPaused ? walkRecorder.resumeWalk() : walkRecorder.pauseWalk()),
    { onSuccess: () => services.haptics.play('impact') },
  );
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
        <Button
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? 'play' : 'pause'}
          onPress={() => togglePause.run()}
        />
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
