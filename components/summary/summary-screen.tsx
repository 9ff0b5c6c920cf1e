import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { navigateBack, StackHeader } from '@/components/ui/stack-header';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { PLAN_TABLES } from '@/lib/database/repositories/plans';
import { walks } from '@/lib/database/schema/walks';
import { readSegmentResults } from '@/lib/sessions/read-segment-results';
import { loadWalkSummary } from '@/lib/walk-history/load-walk-summary';

import { LoadedSummary } from './loaded-summary';

interface SummaryScreenProps {
  walkId: string;
  /** Plays the celebration. False for a walk opened from the history. */
  isJustFinished: boolean;
}

export function SummaryScreen({ walkId, isJustFinished }: SummaryScreenProps): ReactElement {
  const query = useDatabaseQuery({
    queryKey: ['walk-summary', walkId],
    // The tables of a finished walk's track and skips are omitted: they change only with its row.
    tables: [walks, ...PLAN_TABLES],
    read: async (session) => {
      const summary = await loadWalkSummary(session, walkId);
      return summary && { summary, segmentResults: await readSegmentResults(session, walkId) };
    },
  });
  if (query.data) return <LoadedSummary {...query.data} isJustFinished={isJustFinished} />;

  return (
    <Screen header={<StackHeader />}>
      <QueryState query={query} errorTitle="Couldn’t load this walk">
        {() => (
          <EmptyState
            icon="map-outline"
            color="distance"
            title="This walk is gone"
            message="It was deleted from this phone."
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
