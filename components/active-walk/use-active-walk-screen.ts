import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { navigateBack } from '@/components/ui/stack-header';
import { useRuntime } from '@/contexts/runtime-context';
import type { WalkType } from '@/domain/walks/walk-types';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';

import { getCelebrationRoute } from './walk-routes';

interface ActiveWalkScreenState {
  /** The type of the active walk, or null without one. */
  type: WalkType | null;
  /** True from the end of the walk until the screen has closed. */
  hasEnded: boolean;
}

/** Follows the recorder: a finished walk leads to its summary, and a discarded one back. */
export function useActiveWalkScreen(): ActiveWalkScreenState {
  const { walkRecorder } = useRuntime();
  const type = useWalkRecorder(({ walk }) => walk?.type ?? null);
  const [hasShownWalk, setHasShownWalk] = useState(false);
  if (type !== null && !hasShownWalk) setHasShownWalk(true);
  const hasEnded = hasShownWalk && type === null;

  useEffect(() => {
    if (!hasEnded) return;
    const { finishedWalkId } = walkRecorder.store.getState();
    if (finishedWalkId) router.replace(getCelebrationRoute(finishedWalkId));
    else navigateBack();
  }, [hasEnded, walkRecorder]);

  return { type, hasEnded };
}
