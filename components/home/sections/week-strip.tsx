import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { QueryState } from '@/components/ui/query-state';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme-context';
import type { Day } from '@/domain/activity/day';
import { GOAL_METRIC_KEYS, type GoalMetric } from '@/domain/activity/goal-metrics';
import { addDaysToKey } from '@/domain/date-keys';
import type { DateKey } from '@/domain/time';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useFormatter } from '@/hooks/use-formatter';
import { useTodayActivity } from '@/hooks/use-today-activity';
import { dailyActivity } from '@/lib/database/schema/activity';
import { profiles } from '@/lib/database/schema/profile';
import { resolveDays } from '@/lib/steps/resolve-days';

import { STUB_HEIGHT, WeekBar } from './week-bar';

const PAST_DAY_COUNT = 6;
/** The plot's top as a multiple of the goal, unless a day exceeds it. */
const MIN_SCALE_RATIO = 1.3;
const PLOT_HEIGHT = 62;
/** A week without any activity needs room only for its stubs and the goal line. */
const EMPTY_PLOT_HEIGHT = 26;
const CARD_HEIGHT = 110;

interface WeekStripProps {
  date: DateKey;
  metric: GoalMetric;
}

/** The six days before `date` and `date` itself, whose bar is live. */
export function WeekStrip({ date, metric }: WeekStripProps): ReactElement {
  const pastDaysQuery = useDatabaseQuery({
    queryKey: ['days-before', date],
    tables: [dailyActivity, profiles],
    read: (session) =>
      resolveDays(session, addDaysToKey(date, -PAST_DAY_COUNT), addDaysToKey(date, -1)),
  });

  return (
    <QueryState
      query={pastDaysQuery}
      skeleton={<Skeleton height={CARD_HEIGHT} />}
      isSection
      errorTitle="Couldn’t load your week"
    >
      {(pastDays) => <WeekChart date={date} metric={metric} pastDays={pastDays} />}
    </QueryState>
  );
}

function WeekChart({ date, metric, pastDays }: WeekStripProps & { pastDays: Day[] }): ReactElement {
  const { formatMetric, formatWeekday } = useFormatter();
  const [selectedDate, setSelectedDate] = useState<DateKey | null>(null);
  const toggleDate = useCallback(
    (pressedDate: DateKey) =>
      setSelectedDate((current) => (current === pressedDate ? null : pressedDate)),
    [],
  );
  const { valueKey, goalKey } = GOAL_METRIC_KEYS[metric];
  const value = useTodayActivity((today) => today[valueKey]) ?? 0;
  const goal = useTodayActivity((today) => today[goalKey]) ?? 1;
  const bars = [
    ...pastDays.map((day) => ({ date: day.date, value: day[valueKey], goal: day[goalKey] })),
    { date, value, goal },
  ];
  const maxValue = Math.max(goal * MIN_SCALE_RATIO, ...bars.map((bar) => bar.value));
  const plotHeight = bars.some((bar) => bar.value > 0) ? PLOT_HEIGHT : EMPTY_PLOT_HEIGHT;
  const toHeight = (barValue: number): number =>
    STUB_HEIGHT + Math.round((barValue / maxValue) * (plotHeight - STUB_HEIGHT));
  const selectedBar = bars.find((bar) => bar.date === selectedDate);

  return (
    <View role="group" aria-label="Last 7 days">
      <Card variant="flush">
        <View className="mx-2 mb-2.5 mt-3.5 flex-row">
          <GoalLine top={plotHeight - toHeight(goal)} />
          {bars.map((bar) => (
            <WeekBar
              key={bar.date}
              {...bar}
              metric={metric}
              height={toHeight(bar.value)}
              plotHeight={plotHeight}
              isToday={bar.date === date}
              isSelected={bar === selectedBar}
              onPress={toggleDate}
            />
          ))}
        </View>
      </Card>
      {selectedBar && (
        <View style={styles.tooltip}>
          <View className="rounded-full bg-primary px-3 py-1">
            <Text variant="caption" weight="bold" color="background" isTabular>
              {selectedBar.date === date ? 'Today' : formatWeekday(selectedBar.date, 'long')}
              {' · '}
              {formatMetric(metric, selectedBar.value)}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

function GoalLine({ top }: { top: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.goalLine, { top }]}>
      <Svg width="100%" height={2}>
        <Line x1={0} y1={1} x2="100%" y2={1} stroke={colors.muted} strokeDasharray="3 4" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  goalLine: { position: 'absolute', left: 8, right: 8, pointerEvents: 'none' },
  tooltip: { position: 'absolute', top: -12, alignSelf: 'center', pointerEvents: 'none' },
});
