import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/stack-header';

import { LifetimeSection } from './sections/lifetime-section';
import { PersonalBestsSection } from './sections/personal-bests-section';
import { StreakCard } from './sections/streak-card';
import { useRecords } from './use-records';

export function RecordsScreen(): ReactElement {
  const recordsQuery = useRecords();
  return (
    <Screen header={<StackHeader title="Streak and records" />}>
      <QueryState query={recordsQuery} errorTitle="Couldn’t load your records">
        {({ currentStreak, recentDays, bests, lifetime }) =>
          lifetime ? (
            <>
              <StreakCard dayCount={currentStreak} recentDays={recentDays} />
              <PersonalBestsSection bests={bests} />
              <LifetimeSection totals={lifetime} />
            </>
          ) : (
            <EmptyState
              icon="trophy"
              color="activeMinutes"
              title="Your records start here"
              message="Your streak, best days and longest walk will appear after your first steps."
              action={{ label: 'Start a walk', onPress: () => router.navigate('/walk') }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
