import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Stat, StatRow } from '@/components/ui/stat';
import type { Formatter } from '@/domain/format/formatter';
import type { MeasurementParts } from '@/domain/format/measurement-formatter';
import { getGoalRatio } from '@/domain/reports/goal-progress';
import type { SummedMetric, SummedReport } from '@/domain/reports/report';
import { listCountedDays, listGoalDates, summarizeValues } from '@/domain/reports/summary';
import { useFormatter } from '@/hooks/use-formatter';

interface SummedStatsProps {
  report: SummedReport;
  nowMs: number;
}

export function SummedStats({ report, nowMs }: SummedStatsProps): ReactElement | null {
  const formatter = useFormatter();
  const { metric, period, days, hours } = report;
  const isDay = period.kind === 'day';
  const countedDays = listCountedDays(days, report);
  const items = isDay ? hours.filter((hour) => hour.startMs <= nowMs) : countedDays;
  const summary = summarizeValues(items);
  const [firstDay] = countedDays;
  if (!summary || !firstDay) return null;

  const goalCount = listGoalDates(report, formatter.units).length;
  const activeCount = items.filter((item) => item.value > 0).length;
  const ofCount = `of ${formatter.formatNumber(summary.count)}`;

  return (
    <Card>
      <StatRow>
        {isDay ? (
          <Stat label="Per hour" {...formatStat(metric, summary.average, formatter)} />
        ) : (
          <Stat label="Total" {...formatStat(metric, summary.total, formatter)} />
        )}
        <Stat
          label={isDay ? 'Best hour' : 'Best day'}
          {...formatStat(metric, summary.best, formatter)}
        />
        {firstDay.goal === null && (
          <Stat
            label={isDay ? 'Active hours' : 'Active days'}
            value={formatter.formatNumber(activeCount)}
            unit={ofCount}
          />
        )}
        {firstDay.goal !== null &&
          (isDay ? (
            <Stat
              label="Of your goal"
              value={formatter.formatPercent(
                getGoalRatio(firstDay.value, firstDay.goal, goalCount > 0),
              )}
            />
          ) : (
            <Stat label="Goal days" value={formatter.formatNumber(goalCount)} unit={ofCount} />
          ))}
      </StatRow>
    </Card>
  );
}

/** Steps need no unit here, and their totals are the longest. */
function formatStat(
  metric: SummedMetric,
  value: number,
  formatter: Formatter,
): Pick<MeasurementParts, 'value'> & { unit?: string } {
  const parts = formatter.formatMetricParts(metric, value);
  return metric === 'steps' ? { value: parts.value } : parts;
}
