import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useActiveWalkScreen } from '@/components/active-walk/use-active-walk-screen';
import { getCelebrationRoute } from '@/components/active-walk/walk-routes';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/stack-header';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';
import { PLAN_TABLES } from '@/lib/database/repositories/plans';
import { findSessionWalk } from '@/lib/database/repositories/sessions';
import { segmentSkips } from '@/lib/database/schema/sessions';

import { LocationStep } from './sections/location-step';
import { Player } from './sections/player';
import { PlayerSkeleton } from './sections/player-skeleton';

/** The parameter `planDayId` names a day that starts once location has been explained. */
export function SessionScreen(): ReactElement | null {
  const { planDayId } = useLocalSearchParams<{ planDayId?: string }>();
  const { type, hasEnded } = useActiveWalkScreen();
  const walkId = useWalkRecorder(({ walk }) => walk?.id);
  const finishedWalkId = useWalkRecorder((state) => state.finishedWalkId);
  if (hasEnded) return null;
  if (walkId && type === 'session') return <PlayerLoader walkId={walkId} />;
  if (walkId) return <Redirect href="/walk" />;
  if (planDayId) return <LocationStep planDayId={planDayId} />;
  // A session's notification can be tapped after the session has ended.
  if (finishedWalkId) return <Redirect href={getCelebrationRoute(finishedWalkId)} />;
  return (
    <Screen header={<StackHeader navigation="close" />}>
      <EmptyState
        icon="walk"
        color="steps"
        title="No session in progress"
        message="Choose a day from your plan, and your coach will take it from there."
        action={{ label: 'Go to Plans', onPress: () => router.dismissTo('/plans') }}
      />
    </Screen>
  );
}

function PlayerLoader({ walkId }: { walkId: string }): ReactElement {
  const query = useDatabaseQuery({
    queryKey: ['session-walk', walkId],
    // `walks` is omitted: the recorder writes it every few seconds, and the player ignores that row.
    tables: [segmentSkips, ...PLAN_TABLES],
    read: (session) => findSessionWalk(session, walkId),
  });
  if (query.data) return <Player day={query.data.day} timeline={query.data.timeline} />;
  return (
    <Screen header={<StackHeader navigation="minimize" />}>
      <QueryState
        query={query}
        errorTitle="Couldn’t load your session"
        skeleton={<PlayerSkeleton />}
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}
