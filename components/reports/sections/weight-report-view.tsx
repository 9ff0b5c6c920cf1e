import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { WeightChart } from '@/components/charts/weight-chart';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Stat, StatRow } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { containsDate } from '@/domain/reports/periods';
import type { WeightReport } from '@/domain/reports/report';
import { describeWeightComparison, formatPeriodTitle } from '@/domain/reports/report-text';
import { summarizeWeights } from '@/domain/reports/weight-summary';
import { useFormatter } from '@/hooks/use-formatter';

import type { Paging } from '../use-reports-screen';
import { ComparisonCard } from './comparison-card';
import { PeriodHeader } from './period-header';

interface WeightReportViewProps {
  report: WeightReport;
  paging: Paging;
}

export function WeightReportView({ report, paging }: WeightReportViewProps): ReactElement {
  const formatter = useFormatter();
  const { period, chartRange, weights } = report;
  const isDay = period.kind === 'day';
  const periodSummary = summarizeWeights(weights.filter(({ date }) => containsDate(period, date)));
  const chartSummary = summarizeWeights(weights);
  const comparison = describeWeightComparison(report, formatter);
  const { value, unit } = formatter.formatMetricParts('weight', periodSummary?.averageKg ?? 0);
  const headline = { value, unit: isDay ? unit : `${unit} average` };

  return (
    <>
      <Card>
        <PeriodHeader
          report={report}
          paging={paging}
          {...(periodSummary ? headline : { value: 'No record' })}
        />
        {chartSummary ? (
          <WeightChart
            title={`Weight chart, ${formatPeriodTitle(report, formatter)}`}
            weights={weights}
            range={chartRange}
          />
        ) : (
          <EmptyState
            icon="scale-outline"
            color="weight"
            title={`No weight for this ${period.kind}`}
            message="You can add one for any day up to today."
            action={{ label: 'Open Body', onPress: () => router.navigate('/body') }}
            actionVariant="secondary"
          />
        )}
        {chartSummary && isDay && (
          <Text variant="caption" color="muted" className="mt-2 text-center">
            The month up to this day
          </Text>
        )}
      </Card>
      {chartSummary && (
        <Card>
          <StatRow>
            <Stat
              label="Lowest"
              {...formatter.formatMetricParts('weight', chartSummary.lowestKg)}
            />
            <Stat
              label="Highest"
              {...formatter.formatMetricParts('weight', chartSummary.highestKg)}
            />
            <Stat label="Weigh-ins" value={formatter.formatNumber(weights.length)} />
          </StatRow>
        </Card>
      )}
      {comparison && <ComparisonCard metric="weight" comparison={comparison} />}
    </>
  );
}
