import type { ReactElement } from 'react';

import { WeightTile } from '@/components/body/weight-tile';
import { BackupPrompt } from '@/components/data/backup-prompt';
import { PlanSessionCard } from '@/components/plans/plan-session-card';
import { AdSlot } from '@/components/purchases/ad-slot';
import { Columns } from '@/components/ui/columns';
import { Screen } from '@/components/ui/screen';
import { StartWalkTile } from '@/components/walk/start-walk-tile';
import { WaterTile } from '@/components/water/water-tile';

import { FirstPlanCard } from './sections/first-plan-card';
import { GoalCelebration } from './sections/goal-celebration';
import { GoalRing, GoalRingSkeleton } from './sections/goal-ring';
import { HomeHeader } from './sections/home-header';
import { SecondaryFigures } from './sections/secondary-figures';
import { TrackingNotice } from './sections/tracking-notice';
import { WeekStrip } from './sections/week-strip';
import { useHomeScreen } from './use-home-screen';

export function HomeScreen(): ReactElement {
  const { date, metric, isLoading, isEmpty, needsFirstPlan, showNextMetric } = useHomeScreen();

  return (
    <>
      <Screen header={<HomeHeader date={date} />}>
        <TrackingNotice />
        {isLoading ? <GoalRingSkeleton /> : <GoalRing metric={metric} onPress={showNextMetric} />}
        {isEmpty && <FirstPlanCard title="0 steps today" />}
        {!isEmpty && !isLoading && <SecondaryFigures ringMetric={metric} />}
        <WeekStrip date={date} metric={metric} />
        {needsFirstPlan && !isEmpty && <FirstPlanCard title="Walk with a plan" />}
        <PlanSessionCard />
        <Columns gap={8}>
          <StartWalkTile />
          <WaterTile />
          <WeightTile />
        </Columns>
        <BackupPrompt />
        <AdSlot />
      </Screen>
      <GoalCelebration />
    </>
  );
}
