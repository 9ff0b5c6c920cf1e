import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Columns } from '@/components/ui/columns';
import { SectionTitle } from '@/components/ui/section-title';
import { toDateKey } from '@/domain/date-keys';
import type { PersonalBests } from '@/domain/records/records';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';

import { RecordCard } from './record-card';

export function PersonalBestsSection({ bests }: { bests: PersonalBests }): ReactElement {
  const { longestStreak, bestDay, bestWeek, longestWalk } = bests;
  const today = useToday();
  const { formatMetricParts, formatNumber, formatRelativeDate, formatShortDate } = useFormatter();

  return (
    <>
      <SectionTitle title="Personal bests" />
      <Columns>
        <RecordCard
          icon="footsteps"
          color="steps"
          title="Best day"
          emptyCaption="Take a few steps"
          record={
            bestDay && {
              ...formatMetricParts('steps', bestDay.steps),
              caption: formatRelativeDate(bestDay.date, today),
            }
          }
        />
        <RecordCard
          icon="trophy"
          color="activeMinutes"
          title="Best week"
          emptyCaption="Take a few steps"
          record={
            bestWeek && {
              ...formatMetricParts('steps', bestWeek.steps),
              caption: `From ${formatShortDate(bestWeek.firstDate, today)}`,
            }
          }
        />
      </Columns>
      <Columns>
        <RecordCard
          icon="flame"
          color="calories"
          title="Longest streak"
          emptyCaption="Reach your step goal"
          record={
            longestStreak && {
              value: formatNumber(longestStreak.dayCount),
              unit: longestStreak.dayCount === 1 ? 'day' : 'days',
              caption: `From ${formatShortDate(longestStreak.firstDate, today)}`,
            }
          }
        />
        <RecordCard
          icon="map"
          color="distance"
          title="Longest walk"
          emptyCaption="Record a walk"
          record={
            longestWalk && {
              ...formatMetricParts('distance', longestWalk.distanceM),
              caption: formatRelativeDate(toDateKey(longestWalk.startedAtMs), today),
            }
          }
          onPress={longestWalk ? () => router.navigate(`/summary/${longestWalk.id}`) : undefined}
        />
      </Columns>
    </>
  );
}
