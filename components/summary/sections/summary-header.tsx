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
  return (
    <TabHeader
      eyebrow={planDay ? `${start} · Day ${planDay.dayNumber} · ${planDay.theme}` : start}
      title={isJustFinished ? `${name} ${outcome}` : name}
      actions={onShare && <IconButton icon="share-outline" label="Share route" onPress={onShare} />}
    />
  );
}
