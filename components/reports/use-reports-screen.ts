import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useServices } from '@/contexts/runtime-context';
import { addDaysToKey } from '@/domain/date-keys';
import type { Metric } from '@/domain/metrics';
import { getPeriod, type PeriodKind } from '@/domain/reports/periods';
import type { Report } from '@/domain/reports/report';
import type { DateKey } from '@/domain/time';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useToday } from '@/hooks/use-today';
import { dailyActivity, hourlySteps } from '@/lib/database/schema/activity';
import { profiles } from '@/lib/database/schema/profile';
import { waterEntries } from '@/lib/database/schema/water';
import { weightEntries } from '@/lib/database/schema/weight';
import { readReport } from '@/lib/reports/read-report';

/** Walks are omitted: a finished walk also writes its days, and one in progress is not counted. */
const ACTIVITY_TABLES = [dailyActivity, hourlySteps, profiles];
const METRIC_TABLES: Record<Metric, Table[]> = {
  steps: ACTIVITY_TABLES,
  distance: ACTIVITY_TABLES,
  calories: ACTIVITY_TABLES,
  activeMinutes: ACTIVITY_TABLES,
  water: [waterEntries, dailyActivity, profiles],
  weight: [weightEntries],
};

/** A handler is undefined when there is no period in its direction. */
export interface Paging {
  showPrevious?: () => void;
  showNext?: () => void;
}

interface ReportsScreenState {
  kind: PeriodKind;
  setKind(kind: PeriodKind): void;
  metric: Metric;
  setMetric(metric: Metric): void;
  /** While a new selection loads, `data` is still the report of the last one. */
  query: UseQueryResult<Report>;
  paging: Paging;
  openDay(date: DateKey): void;
}

export function useReportsScreen(): ReportsScreenState {
  const { locale, haptics } = useServices();
  const today = useToday();
  const isFocused = useIsFocused();
  const [kind, setKind] = useState<PeriodKind>('week');
  const [metric, setMetric] = useState<Metric>('steps');
  // Null follows today across midnight.
  const [pastDate, setPastDate] = useState<DateKey | null>(null);
  const period = getPeriod(kind, pastDate ?? today, locale.firstWeekday);

  const query = useDatabaseQuery({
    queryKey: ['report', metric, kind, period.firstDate, today],
    tables: METRIC_TABLES[metric],
    read: (session) => readReport(session, { metric, period, today }),
    // A write only marks a disabled query as stale, so a hidden tab reads once, when it is shown.
    enabled: isFocused,
    placeholderData: keepPreviousData,
  });
  const firstRecordDate = query.data?.firstRecordDate ?? today;

  function showDate(date: DateKey): void {
    setPastDate(date < today ? date : null);
  }

  function showPrevious(): void {
    showDate(addDaysToKey(period.firstDate, -1));
  }

  function showNext(): void {
    showDate(getPeriod(kind, addDaysToKey(period.lastDate, 1), locale.firstWeekday).lastDate);
  }

  return {
    kind,
    setKind,
    metric,
    setMetric: (nextMetric) => {
      haptics.play('selection');
      setMetric(nextMetric);
    },
    query,
    paging: {
      showPrevious: firstRecordDate < period.firstDate ? showPrevious : undefined,
      showNext: period.lastDate < today ? showNext : undefined,
    },
    openDay: (date) => {
      setKind('day');
      showDate(date);
    },
  };
}
