import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CalendarGrid } from '@/components/ui/calendar';
import { Card } from '@/components/ui/card';
import { METRIC_STYLES } from '@/components/ui/metric-styles';
import { Text } from '@/components/ui/text';
import { useIsNarrowWindow } from '@/components/ui/use-is-narrow-window';
import { useProfile } from '@/contexts/profile-context';
import { useServices } from '@/contexts/runtime-context';
import type { Report } from '@/domain/reports/report';
import { listGoalDates } from '@/domain/reports/summary';
import type { DateKey } from '@/domain/time';

interface MonthCalendarProps {
  report: Report;
  onOpenDay: (date: DateKey) => void;
}

export function MonthCalendar({ report, onOpenDay }: MonthCalendarProps): ReactElement {
  const { locale } = useServices();
  const { units } = useProfile();
  const hasGoal = report.metric !== 'weight' && report.metric !== 'activeMinutes';
  // On a narrow phone, a card's padding would make each day less than 44 points wide.
  const Container = useIsNarrowWindow() ? View : Card;

  return (
    <Container className="gap-2">
      <View>
        <Text variant="heading" isHeader>
          {hasGoal ? 'Goal calendar' : 'Calendar'}
        </Text>
        <Text variant="caption" color="muted">
          Tap a day to open it.
        </Text>
      </View>
      <CalendarGrid
        month={report.period.firstDate}
        selectedDate={report.today}
        minDate={report.firstRecordDate ?? report.today}
        maxDate={report.today}
        goalDates={hasGoal ? listGoalDates(report, units) : undefined}
        goalColor={METRIC_STYLES[report.metric].color}
        firstWeekday={locale.firstWeekday}
        languageTag={locale.languageTag}
        onSelectDate={onOpenDay}
      />
    </Container>
  );
}
