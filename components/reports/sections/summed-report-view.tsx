import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BarChart } from '@/components/charts/bar-chart';
import { Card } from '@/components/ui/card';
import { METRIC_STYLES } from '@/components/ui/metric-styles';
import { Text } from '@/components/ui/text';
import { useServices } from '@/contexts/runtime-context';
import type { SummedReport } from '@/domain/reports/report';
import {
  describeGoalLine,
  describeSummedComparison,
  formatPeriodTitle,
} from '@/domain/reports/report-text';
import { summarizeDays } from '@/domain/reports/summary';
import { useFormatter } from '@/hooks/use-formatter';

import { buildReportBars } from '../report-bars';
import type { Paging } from '../use-reports-screen';
import { ComparisonCard } from './comparison-card';
import { PeriodHeader } from './period-header';
import { SummedStats } from './summed-stats';

interface SummedReportViewProps {
  report: SummedReport;
  paging: Paging;
}

export function SummedReportView({ report, paging }: SummedReportViewProps): ReactElement {
  const nowMs = useServices().clock.now();
  const formatter = useFormatter();
  const { metric, period } = report;
  const { label, color } = METRIC_STYLES[metric];
  const summary = summarizeDays(report.days, report);
  const { value, unit } = formatter.formatMetricParts(metric, summary?.average ?? 0);
  // "steps a day" would not fit beside the paging buttons on a small phone.
  const averageUnit = metric === 'steps' ? 'a day' : `${unit} a day`;
  const headline = { value, unit: period.kind === 'day' ? unit : averageUnit };
  const goalCaption = describeGoalLine(report, formatter);
  const comparison = describeSummedComparison(report, nowMs, formatter);

  return (
    <>
      <Card>
        <PeriodHeader
          report={report}
          paging={paging}
          {...(summary ? headline : { value: 'No record' })}
        />
        <BarChart
          title={`${label} chart, ${formatPeriodTitle(report, formatter)}`}
          bars={buildReportBars(report, nowMs, formatter)}
          color={color}
          formatYTick={(tick) =>
            tick < 1000
              ? formatter.formatTrimmedNumber(tick, 2)
              : formatter.formatCompactNumber(tick)
          }
          seriesKey={`${metric} ${period.kind} ${period.firstDate}`}
        />
        {goalCaption && <GoalLegend caption={goalCaption} />}
      </Card>
      <SummedStats report={report} nowMs={nowMs} />
      {comparison && <ComparisonCard metric={metric} comparison={comparison} />}
    </>
  );
}

function GoalLegend({ caption }: { caption: string }): ReactElement {
  return (
    <View className="mt-2 flex-row items-center justify-center gap-2">
      <View className="flex-row gap-[3px]">
        <View className="h-px w-1 bg-muted" />
        <View className="h-px w-1 bg-muted" />
        <View className="h-px w-1 bg-muted" />
      </View>
      <Text variant="caption" color="muted" className="shrink">
        Goal: {caption}
      </Text>
    </View>
  );
}
