import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedValue } from '@/components/ui/use-animated-value';
import { useTheme } from '@/contexts/theme-context';
import type { ColorToken } from '@/lib/theme';

import { BarPlot, type ChartBar } from './bar-plot';
import { ChartFrame, type ChartScales } from './chart-frame';
import { ChartText, LABEL_SIZE } from './chart-labels';

/** With more bars than this, a y axis replaces the label above each bar. */
const MAX_LABELLED_BAR_COUNT = 7;
/** The top of the y axis when every value is zero and there is no goal. */
const EMPTY_AXIS_MAX = 10;

interface BarChartProps {
  /** Starts the text alternative, which continues with each bar's tooltip. */
  title: string;
  bars: ChartBar[];
  color: ColorToken;
  formatYTick: (value: number) => string;
  /** Identifies what is plotted. The bars grow from the baseline when it changes. */
  seriesKey: string;
}

export function BarChart({
  title,
  bars,
  color,
  formatYTick,
  seriesKey,
}: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const hasValueLabels = bars.length <= MAX_LABELLED_BAR_COUNT;
  const maxValue = Math.max(...bars.map((bar) => Math.max(bar.value, bar.goal ?? 0)));
  const descriptions = bars.flatMap(({ tooltip, isGoalMet }) => {
    if (!tooltip) return [];
    return isGoalMet ? `${tooltip}, goal reached` : tooltip;
  });

  return (
    <ChartFrame
      label={[title, ...descriptions].join('. ')}
      points={bars.map(({ value, tooltip }, index) => ({ x: index, y: value, tooltip }))}
      domain={{ x: [-0.5, bars.length - 0.5], y: [0, maxValue || EMPTY_AXIS_MAX] }}
      xTicks={bars.flatMap(({ axisLabel }, index) =>
        axisLabel ? { value: index, label: axisLabel } : [],
      )}
      formatYTick={hasValueLabels ? undefined : formatYTick}
      seriesKey={seriesKey}
      renderPlot={(plot) => (
        <BarPlot key={seriesKey} bars={bars} plot={plot} color={colors[color]} colors={colors} />
      )}
      renderOverlay={(scales) =>
        hasValueLabels && <ValueLabels key={seriesKey} bars={bars} scales={scales} />
      }
    />
  );
}

function ValueLabels({ bars, scales }: { bars: ChartBar[]; scales: ChartScales }): ReactElement {
  const growth = useAnimatedValue(1);
  // The high power keeps the labels invisible until the bars have almost reached them.
  const fadeStyle = useAnimatedStyle(() => ({ opacity: growth.get() ** 8 }));

  return (
    <Animated.View style={fadeStyle}>
      {bars.map(
        ({ value, valueLabel }, index) =>
          value > 0 && (
            <View
              key={index}
              className="absolute items-center"
              style={{
                left: scales.xScale(index) - LABEL_SIZE.width / 2,
                top: scales.yScale(value) - LABEL_SIZE.height,
                width: LABEL_SIZE.width,
              }}
            >
              {/* The background keeps the goal line from striking through the label. */}
              <ChartText className="bg-surface">{valueLabel}</ChartText>
            </View>
          ),
      )}
    </Animated.View>
  );
}
