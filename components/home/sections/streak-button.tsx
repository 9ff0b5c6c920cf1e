import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { useIsLargeText } from '@/components/ui/font-scaling';
import { useIsNarrowWindow } from '@/components/ui/use-is-narrow-window';
import { isStepGoalMet } from '@/domain/activity/day';
import { computeCurrentStreak } from '@/domain/activity/streak';
import type { DateKey } from '@/domain/time';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useFormatter } from '@/hooks/use-formatter';
import { useTodayActivity } from '@/hooks/use-today-activity';
import { countStreakBefore } from '@/lib/database/repositories/streaks';
import { dailyActivity } from '@/lib/database/schema/activity';

export function StreakButton({ date }: { date: DateKey }): ReactElement | null {
  const { formatCount, formatNumber } = useFormatter();
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const isGoalMet = useTodayActivity(isStepGoalMet) ?? false;
  const { data: previousDayCount } = useDatabaseQuery({
    queryKey: ['streak-before', date],
    tables: [dailyActivity],
    read: (session) => countStreakBefore(session, date),
  });
  if (previousDayCount === undefined) return null;
  const dayCount = computeCurrentStreak(previousDayCount, isGoalMet);
  if (dayCount === 0) return null;

  return (
    <Chip
      icon="flame"
      color="calories"
      label={isNarrow || isLargeText ? formatNumber(dayCount) : formatCount(dayCount, 'day')}
      accessibilityLabel={`Streak, ${formatCount(dayCount, 'day')}`}
      onPress={() => router.navigate('/records')}
    />
  );
}
