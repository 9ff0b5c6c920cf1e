import { keepPreviousData } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { WeightChart } from '@/components/charts/weight-chart';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Skeleton } from '@/components/ui/skeleton';
import {
  calculateWeightChangeKg,
  isRangeCovered,
  type WeightRange,
} from '@/domain/body/weight-ranges';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';
import { readWeightSeries, type WeightSeries } from '@/lib/body/read-weight-series';
import { weightEntries } from '@/lib/database/schema/weight';

import { describeWeightChange } from '../weight-change';
import { WeightHeader } from './weight-header';

const RANGE_OPTIONS: { value: WeightRange; label: string }[] = [
  { value: 'month', label: '1M' },
  { value: 'quarter', label: '3M' },
  { value: 'year', label: '1Y' },
  { value: 'all', label: 'All' },
];
const RANGE_PHRASES = { month: 'in a month', quarter: 'in 3 months', year: 'in a year' };

export function WeightTrendCard(): ReactElement {
  const today = useToday();
  const [range, setRange] = useState<WeightRange>('quarter');
  const query = useDatabaseQuery({
    queryKey: ['weight-series', range, today],
    tables: [weightEntries],
    read: (session) => readWeightSeries(session, range, today),
    placeholderData: keepPreviousData,
  });

  return (
    <Card className="gap-gap">
      <WeightHeader>{query.data && <ChangeChip series={query.data} />}</WeightHeader>
      <QueryState
        query={query}
        isSection
        errorTitle="Couldn’t load your trend"
        skeleton={<Skeleton height={180} radius={12} className="mt-6" />}
      >
        {(series) => <SeriesChart series={series} />}
      </QueryState>
      <SegmentedControl
        label="Chart range"
        options={RANGE_OPTIONS}
        value={range}
        onChange={setRange}
      />
    </Card>
  );
}

function SeriesChart({ series: { weights, dateRange } }: { series: WeightSeries }): ReactElement {
  if (weights.length === 0) {
    return (
      <EmptyState
        icon="scale-outline"
        color="weight"
        title="No recent weights"
        message="Add a weight to see your trend."
      />
    );
  }
  return <WeightChart title="Weight chart" weights={weights} range={dateRange} />;
}

function ChangeChip({ series }: { series: WeightSeries }): ReactElement | null {
  const formatter = useFormatter();
  const today = useToday();
  const { range, dateRange, weights } = series;
  const [first] = weights;
  const last = weights.at(-1);
  if (!first || !last || first === last) return null;

  const changeKg = calculateWeightChangeKg(first.kg, last.kg, formatter.units);
  const { icon, label, sentence } = describeWeightChange(changeKg, formatter);
  const phrase =
    range !== 'all' && isRangeCovered(dateRange, first)
      ? RANGE_PHRASES[range]
      : `since ${formatter.formatShortDate(first.date, today)}`;
  return (
    <Chip icon={icon} label={`${label} ${phrase}`} accessibilityLabel={`${sentence} ${phrase}`} />
  );
}
