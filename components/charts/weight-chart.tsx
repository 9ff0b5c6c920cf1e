import { Group } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { Area, Line, Scatter } from 'victory-native';

import { useAnimatedValue } from '@/components/ui/use-animated-value';
import { useTheme } from '@/contexts/theme-context';
import type { DatedWeight } from '@/domain/body/weight-entry';
import { calculateWeightTrend } from '@/domain/body/weight-trend';
import { countDaysBetween } from '@/domain/date-keys';
import type { DateRange } from '@/domain/reports/periods';
import { toDisplayValue, toStoredValue } from '@/domain/units/conversions';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';
import { applyOpacity, OPACITY, type ThemeColors } from '@/lib/theme';

import { ChartFrame, type ChartPoint, type PlotArguments } from './chart-frame';
import { listDateTicks } from './date-ticks';

/** In display units. It keeps a change of 0.1 from filling the whole height. */
const Y_MARGIN = 0.6;
/** More weights than this are drawn as small dots, and summarized in the text alternative. */
const MAX_DETAILED_COUNT = 31;

interface WeightChartProps {
  /** Starts the text alternative. */
  title: string;
  /** At least one weight within `range`, oldest first. */
  weights: DatedWeight[];
  range: DateRange;
}

/** A dot for each weight, and their trend line. */
export const WeightChart = memo(function WeightChart({
  title,
  weights,
  range,
}: WeightChartProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const today = useToday();
  const seriesKey = `${range.firstDate} ${range.lastDate}`;

  function toPoint({ date, kg }: DatedWeight): ChartPoint {
    return {
      x: countDaysBetween(range.firstDate, date),
      y: toDisplayValue('weight', kg, formatter.units),
      tooltip: `${formatter.formatRelativeDate(date, today)}: ${formatter.formatMetric('weight', kg)}`,
    };
  }

  const points = weights.map(toPoint);
  // Not rounded to display precision, which would make the line wobble.
  const trend = calculateWeightTrend(weights).map(({ date, kg }) => ({
    x: countDaysBetween(range.firstDate, date),
    y: kg / toStoredValue('weight', 1, formatter.units),
  }));
  const values = [...points, ...trend].map((point) => point.y);

  return (
    <ChartFrame
      label={`${title}. ${describePoints(points)}`}
      points={points}
      domain={{
        x: [-0.5, countDaysBetween(range.firstDate, range.lastDate) + 0.5],
        y: [Math.min(...values) - Y_MARGIN, Math.max(...values) + Y_MARGIN],
      }}
      xTicks={listDateTicks(range, formatter)}
      formatYTick={(value) => formatter.formatTrimmedNumber(value, 1)}
      seriesKey={seriesKey}
      renderPlot={(plot) => (
        <WeightPlot key={seriesKey} plot={plot} trend={trend} colors={colors} />
      )}
    />
  );
});

function describePoints(points: ChartPoint[]): string {
  const tooltips = points.map((point) => point.tooltip);
  if (points.length <= MAX_DETAILED_COUNT) return tooltips.join('. ');
  return `${points.length} weights, from ${tooltips[0]} to ${tooltips.at(-1)}`;
}

interface WeightPlotProps {
  plot: PlotArguments;
  trend: ChartPoint[];
  colors: ThemeColors;
}

function WeightPlot({ plot, trend, colors }: WeightPlotProps): ReactElement {
  const progress = useAnimatedValue(1);
  const dots = plot.points.y;
  const trendPoints = trend.map(({ x, y }) => ({
    x: plot.xScale(x),
    y: plot.yScale(y),
    xValue: x,
    yValue: y,
  }));

  return (
    <>
      <Group opacity={progress}>
        <Area
          points={trendPoints}
          y0={plot.chartBounds.bottom}
          curveType="monotoneX"
          color={applyOpacity(colors.weight, OPACITY.tint)}
        />
      </Group>
      <Line
        points={trendPoints}
        curveType="monotoneX"
        color={colors.weight}
        strokeWidth={3}
        strokeCap="round"
        end={progress}
      />
      {dots.length > MAX_DETAILED_COUNT ? (
        <Scatter points={dots} radius={2} color={applyOpacity(colors.weight, OPACITY.soft)} />
      ) : (
        <>
          <Scatter points={dots} radius={4.5} color={colors.weight} />
          <Scatter points={dots} radius={2.75} color={colors.surface} />
        </>
      )}
    </>
  );
}
