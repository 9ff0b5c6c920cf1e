import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { TabHeader } from '@/components/ui/tab-header';
import { WALK_LABELS } from '@/components/ui/walk-labels';
import { useFormatStart } from '@/components/walk-history/use-format-start';
import type { WalkSummary } from '@/lib/walk-history/load-walk-summary';

interface SummaryHeaderProps {
  summary: WalkSummary;
  isJustFinished: boolean;
  /** Undefined for a walk without a route. */
  onShare: (() => void) | undefined;
}

export function SummaryHeader({
  summary: { walk, planDay },
  isJustFinished,
  onShare,
}: SummaryHeaderProps): ReactElement {
  const start = useFormatStart()(walk.startedAtMs);
  const { name } = WALK_LABELS[walk.type];
  const outcome = planDay?.status === 'skipped' ? 'saved' : 'done';
  const dayLabel = planDay && `Day ${planDay.dayNumber}`;
  // The theme is in the title, unless the title announces the outcome.
  const eyebrowParts = [start, dayLabel, isJustFinished && planDay?.theme];
  return (
    <TabHeader
      eyebrow={eyebrowParts.filter(Boolean).join(' · ')}
      title={isJustFinished ? `${name} ${outcome}` : (planDay?.theme ?? name)}
      actions={onShare && <IconButton icon="share-outline" label="Share route" onPress={onShare} />}
    />
  );
}
