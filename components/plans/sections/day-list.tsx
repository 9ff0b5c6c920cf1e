import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Plan } from '@/domain/plans/plan';
import { findNextDay, sumDurationSec } from '@/domain/plans/progress';

import { DayRow } from './day-row';

export function DayList({ plan }: { plan: Plan }): ReactElement {
  const nextDay = plan.status === 'active' ? findNextDay(plan.days) : undefined;
  const longestDurationSec = Math.max(...plan.days.map((day) => sumDurationSec(day.segments)));
  return (
    <View className="gap-2">
      {plan.days.map((day) => (
        <DayRow
          key={day.id}
          day={day}
          isNext={day === nextDay}
          longestDurationSec={longestDurationSec}
        />
      ))}
    </View>
  );
}
