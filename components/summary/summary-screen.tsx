import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { navigateBack, StackHeader } from '@/components/ui/stack-header';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { planDays } from '@/lib/database/schema/plans';
import { walks } from '@/lib/database/schema/walks';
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
    tables: [walks, planDays],
    read: (session) => loadWalkSummary(session, walkId),
  });
  if (query.data) return <LoadedSummary summary={query.data} isJustFinished={isJustFinished} />;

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
