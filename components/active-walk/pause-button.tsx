import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useRuntime } from '@/contexts/runtime-context';
import { useAction } from '@/hooks/use-action';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';

/** Pauses or resumes the active walk. */
export function PauseButton(): ReactElement {
  const { walkRecorder, services } = useRuntime();
  const isPaused = useWalkRecorder(({ walk }) => walk?.status === 'paused');
  const setPaused = useAction(
    (shouldPause: boolean) => (shouldPause ? walkRecorder.pauseWalk() : walkRecorder.resumeWalk()),
    // The label changes before the save ends, so a press during it must not be ignored.
    { allowsConcurrentCalls: true, onSuccess: () => services.haptics.play('impact') },
  );
  return (
    <Button
      label={isPaused ? 'Resume' : 'Pause'}
      icon={isPaused ? 'play' : 'pause'}
      onPress={() => setPaused.run(!isPaused)}
    />
  );
}
