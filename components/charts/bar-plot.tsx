import { DashPathEffect, Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { Bar, type PointsArray } from 'victory-native';

import { useAnimatedValue } from '@/components/ui/use-animated-value';
import { applyOpacity, OPACITY, type ThemeColors } from '@/lib/theme';

import type { PlotArguments } from './chart-frame';

/** The fraction of its column that a bar fills. */
const BAR_WIDTH_RATIO = 0.68;
/** In points. */
const STUB_HEIGHT = 4;
const CHECK_MARK = { minBarWidth: 11, maxSize: 11, minBarHeight: 24, topOffset: 13 };
const BAR_CORNERS = { topLeft: 9, topRight: 9, bottomLeft: 9, bottomRight: 9 };
const GOAL_DASH_INTERVALS = [4, 5];

export interface ChartBar {
  value: number;
  /** The height of the goal line in this bar's column. */
  goal?: number;
  /** True adds a check mark and false softens the colour. Undefined does neither. */
  isGoalMet?: boolean;
  axisLabel?: string;
  /** Shown above the bar when the chart has no y axis. */
  valueLabel?: string;
  /** Shown on touch. Omit it for a bar in the future. */
  tooltip?: string;
}

interface BarPlotProps {
  bars: ChartBar[];
  plot: PlotArguments;
  color: string;
  colors: ThemeColors;
}

/** The Skia content of a bar chart. Bar `index` is centred at x = `index`. */
export function BarPlot({ bars, plot, color, colors }: BarPlotProps): ReactElement {
  const { xScale, chartBounds } = plot;
  const barWidth = (xScale(1) - xScale(0)) * BAR_WIDTH_RATIO;
  const growth = useAnimatedValue(1);
  const transform = useDerivedValue(() => [{ scaleY: growth.get() }]);
  const layers = [
    { color: colors.border, bars: bars.filter((bar) => bar.value === 0) },
    {
      color: applyOpacity(color, OPACITY.soft),
      bars: bars.filter((bar) => bar.value > 0 && bar.isGoalMet === false),
    },
    { color, bars: bars.filter((bar) => bar.value > 0 && bar.isGoalMet !== false) },
  ];

  function toPoints(layerBars: ChartBar[]): PointsArray {
    return layerBars.map((bar) => ({
      x: xScale(bars.indexOf(bar)),
      xValue: bars.indexOf(bar),
      y: Math.min(plot.yScale(bar.value), chartBounds.bottom - STUB_HEIGHT),
      yValue: bar.value,
    }));
  }

  return (
    <>
      <Path path={buildGoalPath(bars, plot)} style="stroke" strokeWidth={1.25} color={colors.muted}>
        <DashPathEffect intervals={GOAL_DASH_INTERVALS} />
      </Path>
      <Group origin={{ x: 0, y: chartBounds.bottom }} transform={transform}>
        {layers.map((layer, index) => (
          <Bar
            key={index}
            points={toPoints(layer.bars)}
            chartBounds={chartBounds}
            barWidth={barWidth}
            roundedCorners={BAR_CORNERS}
            color={layer.color}
          />
        ))}
        <Path
          path={buildCheckMarksPath(bars, plot, barWidth)}
          style="stroke"
          strokeWidth={2}
          strokeCap="round"
          strokeJoin="round"
          color={colors.background}
        />
      </Group>
    </>
  );
}

/** Returns SVG path data that steps wherever the goal changed between two bars. */
function buildGoalPath(bars: ChartBar[], { xScale, yScale }: PlotArguments): string {
  const commands = bars.map(({ goal }, index) => {
    if (goal === undefined) return '';
    const start = `M${xScale(index - 0.5)} ${yScale(goal)}`;
    return `${bars[index - 1]?.goal === goal ? '' : start}H${xScale(index + 0.5)}`;
  });
  return `M0 0${commands.join('')}`;
}

/** Returns SVG path data with a check mark in each goal bar that has room for one. */
function buildCheckMarksPath(bars: ChartBar[], plot: PlotArguments, barWidth: number): string {
  const size = Math.min(CHECK_MARK.maxSize, barWidth * 0.5);
  const commands = bars.map(({ value, isGoalMet }, index) => {
    const top = plot.yScale(value);
    const hasRoom =
      barWidth >= CHECK_MARK.minBarWidth &&
      plot.chartBounds.bottom - top >= CHECK_MARK.minBarHeight;
    if (!isGoalMet || !hasRoom) return '';
    const start = `M${plot.xScale(index) - size / 2} ${top + CHECK_MARK.topOffset}`;
    return `${start}l${size * 0.35} ${size * 0.35}l${size * 0.65} ${size * -0.7}`;
  });
  return `M0 0${commands.join('')}`;
}
