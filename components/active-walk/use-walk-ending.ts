import { useRuntime } from '@/contexts/runtime-context';
import { isAccidentalWalk } from '@/domain/walks/walk-types';
import { type Action, useAction } from '@/hooks/use-action';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';

interface WalkEnding {
  finish: Action;
  discard: Action;
  /** True for a walk so short that Discard is offered. */
  isAccidental: boolean;
}

export function useWalkEnding(onFinished?: (walkId: string) => void): WalkEnding {
  const { walkRecorder } = useRuntime();
  const isAccidental = useWalkRecorder(({ walk }) => walk !== null && isAccidentalWalk(walk));
  const finish = useAction(() => walkRecorder.finishWalk(), {
    failureMessage: 'Couldn’t save your walk, so it’s paused. Your phone may be out of space.',
    onSuccess: (walkId) => walkId !== null && onFinished?.(walkId),
  });
  const discard = useAction(() => walkRecorder.discardWalk(), {
    failureMessage: 'Couldn’t discard your walk.',
  });
  return { finish, discard, isAccidental };
}
