import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { AdSlot } from '@/components/purchases/ad-slot';
import { ChipPicker } from '@/components/ui/chip-picker';
import { IconButton } from '@/components/ui/icon-button';
import { METRIC_STYLES } from '@/components/ui/metric-styles';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Skeleton } from '@/components/ui/skeleton';
import { TabHeader } from '@/components/ui/tab-header';
import { METRICS } from '@/domain/metrics';
import type { PeriodKind } from '@/domain/reports/periods';
import type { Report } from '@/domain/reports/report';
import type { DateKey } from '@/domain/time';

import { MonthCalendar } from './sections/month-calendar';
import { NoRecordsState } from './sections/no-records-state';
import { SummedReportView } from './sections/summed-report-view';
import { WeightReportView } from './sections/weight-report-view';
import { type Paging, useReportsScreen } from './use-reports-screen';

const PERIOD_OPTIONS: { value: PeriodKind; label: string }[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];
const METRIC_OPTIONS = METRICS.map((metric) => ({ value: metric, ...METRIC_STYLES[metric] }));

export function ReportsScreen(): ReactElement {
  const { kind, setKind, metric, setMetric, query, paging, openDay } = useReportsScreen();
  const scrollViewRef = useRef<ScrollView>(null);

  function openDayAtTop(date: DateKey): void {
    openDay(date);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen header={<ReportsHeader />} scrollViewRef={scrollViewRef}>
      <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={kind} onChange={setKind} />
      <ChipPicker label="Metric" options={METRIC_OPTIONS} value={metric} onChange={setMetric} />
      <QueryState
        query={query}
        errorTitle="Couldn’t load this report"
        skeleton={<ReportSkeleton />}
      >
        {(report) => <ReportContent report={report} paging={paging} onOpenDay={openDayAtTop} />}
      </QueryState>
      <AdSlot />
    </Screen>
  );
}

function ReportsHeader(): ReactElement {
  return (
    <TabHeader
      title="Reports"
      actions={
        <IconButton
          icon="trophy-outline"
          label="Streak and records"
          onPress={() => router.navigate('/records')}
        />
      }
    />
  );
}

interface ReportContentProps {
  report: Report;
  paging: Paging;
  onOpenDay: (date: DateKey) => void;
}

function ReportContent({ report, paging, onOpenDay }: ReportContentProps): ReactElement {
  if (report.firstRecordDate === null) return <NoRecordsState metric={report.metric} />;
  return (
    <>
      {report.metric === 'weight' ? (
        <WeightReportView report={report} paging={paging} />
      ) : (
        <SummedReportView report={report} paging={paging} />
      )}
      {report.period.kind === 'month' && <MonthCalendar report={report} onOpenDay={onOpenDay} />}
    </>
  );
}

function ReportSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={316} />
      <Skeleton height={82} />
      <Skeleton height={76} />
    </>
  );
}
