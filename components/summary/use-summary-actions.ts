import { useEffect, useState } from 'react';

import { navigateBack } from '@/components/ui/stack-header';
import { WALK_LABELS } from '@/components/ui/walk-labels';
import { useRuntime } from '@/contexts/runtime-context';
import { type Action, useAction } from '@/hooks/use-action';
import type { WalkSummary } from '@/lib/walk-history/load-walk-summary';
import { shareRoute } from '@/lib/walk-history/share-route';
import { deleteWalk } from '@/lib/walks/delete-walk';

interface SummaryActions {
  sharing: Action;
  deletion: Action;
  isConfirmingDelete: boolean;
  setIsConfirmingDelete(isConfirming: boolean): void;
}

export function useSummaryActions(
  { walk, planDay }: WalkSummary,
  isJustFinished: boolean,
): SummaryActions {
  const runtime = useRuntime();
  const { haptics } = runtime.services;
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  useEffect(() => {
    if (isJustFinished) haptics.play('success');
  }, [isJustFinished, haptics]);

  const trackName = planDay?.theme ?? WALK_LABELS[walk.type].name;
  const sharing = useAction(() => shareRoute(runtime, walk, trackName), {
    failureMessage: 'Couldn’t share this route.',
  });
  const deletion = useAction(() => deleteWalk(runtime.database, walk.id), {
    failureMessage: 'Couldn’t delete this walk.',
    onSuccess: navigateBack,
  });
  return { sharing, deletion, isConfirmingDelete, setIsConfirmingDelete };
}
