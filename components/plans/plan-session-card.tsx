import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { useIsLargeText } from '@/components/ui/font-scaling';
import { InfoCard } from '@/components/ui/info-card';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { toDateKey } from '@/domain/date-keys';
import { type Plan, PLAN_DAY_COUNT, type PlanDay } from '@/domain/plans/plan';
import { countDays, findNextDay, getMainSegment, sumDurationSec } from '@/domain/plans/progress';
import { useCurrentPlan } from '@/hooks/use-current-plan';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';
import { findLastDoneAtMs, PLAN_TABLES } from '@/lib/database/repositories/plans';

import { StartDayButton } from './sections/start-day-button';

/** Home's "Today's plan session". Renders nothing until a plan exists. */
export function PlanSessionCard(): ReactElement | null {
  const { data: plan } = useCurrentPlan();
  if (!plan) return null;
  const nextDay = findNextDay(plan.days);
  return nextDay ? <NextDayCard day={nextDay} /> : <CompletedWeekCard plan={plan} />;
}

function NextDayCard({ day }: { day: PlanDay }): ReactElement {
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const isDoneToday = useIsDoneToday(day.planId);
  const duration = formatter.formatMinutes(sumDurationSec(day.segments) / 60);

  if (isDoneToday) {
    return (
      <InfoCard
        color="success"
        onPress={openPlans}
        icon="checkmark"
        eyebrow="Today’s plan session"
        title="Done for today"
        caption={`Next: ${day.theme} · ${duration}`}
      />
    );
  }
  return (
    <Card className={clsx('gap-gap', !isLargeText && 'flex-row items-center')}>
      <Pressable
        onPress={() => router.navigate(`/plan-day/${day.id}`)}
        className={clsx(!isLargeText && 'flex-1')}
      >
        <Text variant="caption" color="muted">{`Today’s plan session · Day ${day.dayNumber}`}</Text>
        <Text variant="heading">{day.theme}</Text>
        <Text
          variant="small"
          color="muted"
        >{`${duration} · ${formatter.formatPace(getMainSegment(day).targetPaceSecPerKm)}`}</Text>
      </Pressable>
      <StartDayButton day={day} size="compact" icon="play" />
    </Card>
  );
}

function CompletedWeekCard({ plan }: { plan: Plan }): ReactElement {
  return (
    <InfoCard
      color="success"
      onPress={openPlans}
      icon="trophy"
      eyebrow={`${countDays(plan.days, 'done')} of ${PLAN_DAY_COUNT} days done`}
      title={`Week ${plan.weekIndex} complete`}
      caption="Ready to plan the next one?"
    />
  );
}

function openPlans(): void {
  router.navigate('/plans');
}

function useIsDoneToday(planId: string): boolean {
  const today = useToday();
  const { data: lastDoneAtMs } = useDatabaseQuery({
    queryKey: ['plan-last-done', planId],
    // `walks` is omitted: a linked walk is finished or deleted only together with its plan day.
    tables: PLAN_TABLES,
    read: (session) => findLastDoneAtMs(session, planId),
  });
  return typeof lastDoneAtMs === 'number' && toDateKey(lastDoneAtMs) === today;
}
