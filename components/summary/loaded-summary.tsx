import type { ReactElement } from 'react';

import { RouteView } from '@/components/route/route-view';
import { Button } from '@/components/ui/button';
import { Columns } from '@/components/ui/columns';
import { Confetti } from '@/components/ui/confetti';
import { Dialog } from '@/components/ui/dialog';
import { InfoCard } from '@/components/ui/info-card';
import { Screen } from '@/components/ui/screen';
import { navigateBack } from '@/components/ui/stack-header';
import { WALK_LABELS } from '@/components/ui/walk-labels';
import type { SegmentResult } from '@/lib/sessions/read-segment-results';
import type { WalkSummary } from '@/lib/walk-history/load-walk-summary';

import { FiguresCard } from './sections/figures-card';
import { NoRouteCard } from './sections/no-route-card';
import { PersonalBestCard } from './sections/personal-best-card';
import { SegmentResultsCard } from './sections/segment-results-card';
import { SplitsCard } from './sections/splits-card';
import { SummaryHeader } from './sections/summary-header';
import { useSummaryActions } from './use-summary-actions';

interface LoadedSummaryProps {
  summary: WalkSummary;
  /** Empty for a free walk. */
  segmentResults: SegmentResult[];
  isJustFinished: boolean;
}

export function LoadedSummary({
  summary,
  segmentResults,
  isJustFinished,
}: LoadedSummaryProps): ReactElement {
  const { walk, sections, series, planDay, personalBest } = summary;
  const { sharing, deletion, isConfirmingDelete, setIsConfirmingDelete } = useSummaryActions(
    summary,
    isJustFinished,
  );
  const { noun } = WALK_LABELS[walk.type];
  const hasRoute = sections.length > 0;
  // A day can have several attempts, of which one sets its status.
  const decidedDay = planDay?.walkId === walk.id ? planDay : null;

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
          <Columns ratios={[1, 2]}>
            <Button label="Delete" variant="danger" onPress={() => setIsConfirmingDelete(true)} />
            <Button label="Done" onPress={navigateBack} />
          </Columns>
        }
      >
        {hasRoute ? (
          <RouteView sections={sections} className="min-h-48 max-h-[360px] grow rounded-card" />
        ) : (
          <NoRouteCard walk={walk} />
        )}
        <FiguresCard walk={walk} />
        {personalBest && <PersonalBestCard personalBest={personalBest} type={walk.type} />}
        {decidedDay?.status === 'skipped' && (
          <InfoCard
            icon="play-skip-forward-outline"
            title={`Day ${decidedDay.dayNumber} doesn’t count`}
            caption="Its main set was skipped. Your steps and distance are kept."
          />
        )}
        {segmentResults.length > 0 && <SegmentResultsCard results={segmentResults} />}
        <SplitsCard series={series} />
      </Screen>
      <Dialog
        isOpen={isConfirmingDelete}
        icon="trash"
        title={`Delete this ${noun}?`}
        message={
          decidedDay?.status === 'done'
            ? `Day ${decidedDay.dayNumber} of its plan will no longer count. Your steps for the day stay.`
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
