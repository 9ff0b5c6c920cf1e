import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/contexts/profile-context';
import { isStepGoalMet } from '@/domain/activity/day';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';

import type { RecentDay } from '../use-records';

/** Seven labels share one line, so they cannot follow the font scale further. */
const MAX_LABEL_SCALE = 1.4;

const DAY_MARKS = {
  reached: { name: 'checkmark-circle', color: 'success', label: 'goal reached' },
  pending: { name: 'ellipsis-horizontal-circle-outline', color: 'text', label: 'in progress' },
  missed: { name: 'ellipse-outline', color: 'muted', label: 'goal not reached' },
} as const;

interface StreakCardProps {
  dayCount: number;
  recentDays: RecentDay[];
}

export function StreakCard({ dayCount, recentDays }: StreakCardProps): ReactElement {
  const { stepGoal } = useProfile();
  const { formatCount, formatNumber } = useFormatter();
  const remainingSteps = stepGoal - (recentDays.at(-1)?.day?.steps ?? 0);
  const outcome = dayCount === 0 ? 'start a streak' : `make it ${formatNumber(dayCount + 1)}`;

  return (
    <Card className="gap-4">
      <View
        accessible
        role="group"
        aria-label={`Current streak: ${formatCount(dayCount, 'day')}`}
        className="items-center pt-2"
      >
        <IconBadge icon="flame" color={dayCount > 0 ? 'calories' : undefined} size={64} />
        <Text variant="display" className="mt-1">
          {formatNumber(dayCount)}
        </Text>
        <Text variant="heading">{dayCount === 1 ? 'day in a row' : 'days in a row'}</Text>
      </View>
      <View className="flex-row">
        {recentDays.map((recentDay) => (
          <DayMark key={recentDay.date} {...recentDay} />
        ))}
      </View>
      <Text variant="small" color="muted" className="text-center">
        {remainingSteps > 0
          ? `${formatCount(remainingSteps, 'more step')} today to ${outcome}`
          : 'You reached today’s goal. See you tomorrow!'}
      </Text>
    </Card>
  );
}

function DayMark({ date, day }: RecentDay): ReactElement {
  const isToday = date === useToday();
  const { formatWeekday } = useFormatter();
  const unmetStatus = isToday ? 'pending' : 'missed';
  const { label, ...icon } = DAY_MARKS[day && isStepGoalMet(day) ? 'reached' : unmetStatus];

  return (
    <View
      accessible
      role="group"
      aria-label={`${formatWeekday(date, 'long')}, ${label}`}
      className="flex-1 items-center gap-0.5"
    >
      <Icon {...icon} size={32} />
      <Text
        variant="caption"
        weight={isToday ? 'extrabold' : 'semibold'}
        color={isToday ? 'text' : 'muted'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {formatWeekday(date, 'narrow')}
      </Text>
    </View>
  );
}
