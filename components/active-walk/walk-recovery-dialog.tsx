import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { WALK_LABELS } from '@/components/ui/walk-labels';
import { useRuntime } from '@/contexts/runtime-context';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-formatter';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';

import { useWalkEnding } from './use-walk-ending';
import { getActiveWalkRoute, getCelebrationRoute } from './walk-routes';

/** Offers a walk that a killed process left unfinished: first its unrecorded steps, then its end. */
export function WalkRecoveryDialog(): ReactElement | null {
  const { walkRecorder } = useRuntime();
  const { formatTime, formatMinutes, formatMetric } = useFormatter();
  const pathname = usePathname();
  const walk = useWalkRecorder((state) => state.recovery && state.walk);
  const period = useWalkRecorder(({ recovery }) => recovery?.unrecordedPeriod);
  const walkRoute = getActiveWalkRoute(walk?.type ?? 'walk');
  // The walk's own screen opens the summary by itself.
  const { finish, discard, isAccidental } = useWalkEnding((walkId) => {
    if (pathname !== walkRoute && !pathname.startsWith('/summary')) {
      router.push(getCelebrationRoute(walkId));
    }
  });
  const resolve = useAction((isConfirmed: boolean) =>
    walkRecorder.resolveUnrecordedPeriod(isConfirmed),
  );
  const postpone = useAction(() => walkRecorder.pauseWalk());
  const resume = useAction(async () => {
    await walkRecorder.resumeWalk();
    if (pathname !== walkRoute) router.navigate(walkRoute);
  });
  if (!walk) return null;

  const { noun, icon } = WALK_LABELS[walk.type];
  if (period) {
    const [startTime, endTime] = [formatTime(period.startMs), formatTime(period.endMs)];
    return (
      <Dialog
        isOpen
        icon="footsteps"
        title="Did you keep going?"
        message={`Recording of your ${noun} stopped at ${startTime}, but your phone counted another ${formatMetric('steps', period.steps)} until ${endTime}.`}
        confirmLabel={`Yes, until ${endTime}`}
        onConfirm={() => resolve.run(true)}
        secondaryAction={{ label: `No, end at ${startTime}`, onPress: () => resolve.run(false) }}
        cancelLabel={null}
        onCancel={ignoreDismissal}
      />
    );
  }
  return (
    <Dialog
      isOpen
      icon={icon}
      title={`Pick up your ${noun}?`}
      message={`Paceful closed before you finished. Saved so far: ${formatMetric('distance', walk.distanceM)} in ${formatMinutes(walk.activeSec / 60)}.`}
      confirmLabel="Resume"
      onConfirm={() => resume.run()}
      secondaryAction={
        isAccidental
          ? { label: 'Discard', isDestructive: true, onPress: () => discard.run() }
          : { label: 'Finish and save', isLoading: finish.isPending, onPress: () => finish.run() }
      }
      cancelLabel="Decide later"
      onCancel={() => postpone.run()}
    />
  );
}

/** The unrecorded steps are offered only once, so a stray tap on the backdrop must not drop them. */
function ignoreDismissal(): void {}
