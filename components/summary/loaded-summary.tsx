import type { ReactElement } from 'react';

import { RouteView } from '@/components/route/route-view';
import { Button } from '@/components/ui/button';
import { Columns } from '@/components/ui/columns';
import { Confetti } from '@/components/ui/confetti';
import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { navigateBack } from '@/components/ui/stack-header';
import { WALK_LABELS } from '@/components/ui/walk-labels';
import type { WalkSummary } from '@/lib/walk-history/load-walk-summary';

import { FiguresCard } from './sections/figures-card';
import { PersonalBestCard } from './sections/personal-best-card';
import { SegmentResultsCard } from './sections/segment-results-card';
import { SplitsCard } from './sections/splits-card';
import { SummaryHeader } from './sections/summary-header';
import { useSummaryActions } from './use-summary-actions';

interface LoadedSummaryProps {
  summary: WalkSummary;
  isJustFinished: boolean;
}

export function LoadedSummary({ summary, isJustFinished }: LoadedSummaryProps): ReactElement {
  const { walk, sections, series, planDay, personalBest } = summary;
  const { sharing, deletion, isConfirmingDelete, setIsConfirmingDelete } = useSummaryActions(
    summary,
    isJustFinished,
  );
  const { noun } = WALK_LABELS[walk.type];
  const hasRoute = sections.length > 0;

  return (
    <>
      <Screen
        header={
          <SummaryHeader
            summary={summary}
            isJustFinished={isJustFinished}
            onShare={hasRoute ? () => sharing.run() : undefined}
          />
        }
        footer={
          <Columns ratios={[2, 5]}>
            <Button label="Delete" variant="danger" onPress={() => setIsConfirmingDelete(true)} />
            <Button label="Done" onPress={navigateBack} />
          </Columns>
        }
      >
        {hasRoute && <RouteView sections={sections} className="h-48 rounded-card" />}
        <FiguresCard walk={walk} />
        {personalBest && <PersonalBestCard personalBest={personalBest} type={walk.type} />}
        <SegmentResultsCard walkId={walk.id} />
        <SplitsCard series={series} />
        {!hasRoute && (
          <Notice
            icon="footsteps"
            message={`This ${noun} has no route, so its distance is estimated from your steps.`}
          />
        )}
      </Screen>
      <Dialog
        isOpen={isConfirmingDelete}
        icon="trash"
        title={`Delete this ${noun}?`}
        message={
          planDay?.walkId === walk.id
            ? `Day ${planDay.dayNumber} of its plan will no longer count. Your steps for the day stay.`
            : 'Its route and figures will be removed for good. Your steps for the day stay.'
        }
        confirmLabel={`Delete ${noun}`}
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={() => deletion.run()}
        onCancel={() => setIsConfirmingDelete(false)}
      />
      {isJustFinished && <Confetti />}
    </>
  );
}
