import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Columns } from '@/components/ui/columns';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/stack-header';
import { Stat, StatRow } from '@/components/ui/stat';
import { TabHeader } from '@/components/ui/tab-header';
import { PLAN_DAY_COUNT, type PlanDay } from '@/domain/plans/plan';
import { getMainSegment, sumDurationSec, sumTargetDistanceM } from '@/domain/plans/progress';
import { useCurrentPlan } from '@/hooks/use-current-plan';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useFormatter } from '@/hooks/use-formatter';
import { findPlanDay, PLAN_TABLES } from '@/lib/database/repositories/plans';

import { DayStatusCard } from './sections/day-status-card';
import { PlanNotFound } from './sections/plan-not-found';
import { SegmentBars } from './sections/segment-bars';
import { SegmentList } from './sections/segment-list';
import { StartDayButton } from './sections/start-day-button';

const STATUS_CHIPS = {
  pending: null,
  done: <Chip label="Done" icon="checkmark" color="success" labelColor="success" />,
  skipped: <Chip label="Skipped" icon="play-skip-forward-outline" />,
};

export function PlanDayScreen(): ReactElement {
  const { planDayId } = useLocalSearchParams<{ planDayId: string }>();
  const query = useDatabaseQuery({
    queryKey: ['plan-day-detail', planDayId],
    tables: PLAN_TABLES,
    read: (session) => findPlanDay(session, planDayId),
  });
  return (
    <Screen header={<StackHeader />} footer={query.data && <DayActions day={query.data} />}>
      <QueryState query={query} errorTitle="Couldn’t load this day">
        {(day) => (day ? <DayDetail day={day} /> : <PlanNotFound />)}
      </QueryState>
    </Screen>
  );
}

function DayDetail({ day }: { day: PlanDay }): ReactElement {
  const formatter = useFormatter();
  const pace = formatter.formatPaceParts(getMainSegment(day).targetPaceSecPerKm);
  return (
    <>
      <TabHeader
        title={day.theme}
        eyebrow={`Day ${day.dayNumber} of ${PLAN_DAY_COUNT}`}
        actions={STATUS_CHIPS[day.status]}
      />
      <Card className="gap-card">
        <SegmentBars day={day} height={72} color="steps" />
        <StatRow>
          <Stat
            label="Duration"
            value={formatter.formatNumber(sumDurationSec(day.segments) / 60)}
            unit="min"
          />
          <Stat
            label="Est. distance"
            {...formatter.formatMetricParts('distance', sumTargetDistanceM(day.segments))}
          />
          <Stat label={`Pace ${pace.unit}`} value={pace.value} />
        </StatRow>
      </Card>
      <SegmentList segments={day.segments} />
      <DayStatusCard day={day} />
    </>
  );
}

function DayActions({ day }: { day: PlanDay }): ReactElement {
  const { data: currentPlan } = useCurrentPlan();
  const canStart = day.planId === currentPlan?.id && day.status !== 'done';
  return (
    <Columns>
      {canStart && <StartDayButton day={day} size="large" icon="play" />}
      {day.walkId && (
        <Button
          label="View walk"
          variant="secondary"
          onPress={() => router.navigate(`/summary/${day.walkId}`)}
        />
      )}
    </Columns>
  );
}
