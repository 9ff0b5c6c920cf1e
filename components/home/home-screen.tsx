import type { ReactElement } from 'react';

import { WeightTile } from '@/components/body/weight-tile';
import { BackupPrompt } from '@/components/data/backup-prompt';
import { StartWalkTile } from '@/components/free-walk/start-walk-tile';
import { PlanSessionCard } from '@/components/plans/plan-session-card';
import { AdSlot } from '@/components/purchases/ad-slot';
import { Columns } from '@/components/ui/columns';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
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
  const { date, metric, isLoading, isEmpty, hasFigures, needsFirstPlan, showNextMetric } =
    useHomeScreen();

  return (
    <>
      <Screen header={<HomeHeader date={date} />}>
        {isLoading ? <GoalRingSkeleton /> : <GoalRing metric={metric} onPress={showNextMetric} />}
        {isLoading && <Skeleton height={27} />}
        {hasFigures && <SecondaryFigures ringMetric={metric} />}
        <TrackingNotice />
        {isEmpty && <FirstPlanCard title="0 steps today" />}
        <WeekStrip date={date} metric={metric} />
        <PlanSessionCard />
        <Columns gap={8}>
          <StartWalkTile />
          <WaterTile />
          <WeightTile />
        </Columns>
        {needsFirstPlan && !isEmpty && <FirstPlanCard title="Walk with a plan" />}
        <BackupPrompt />
        <AdSlot />
      </Screen>
      <GoalCelebration />
    </>
  );
}
