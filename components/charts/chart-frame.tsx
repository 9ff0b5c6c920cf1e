import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { CartesianChart, type CartesianChartRenderArg } from 'victory-native';

import { useTheme } from '@/contexts/theme-context';

import { type AxisTick, ChartTooltip, type Scale, XAxisLabels, YAxisLabels } from './chart-labels';

const CHART_HEIGHT = 204;
/** In points: room for the tooltip above the plot, and for the labels below and beside it. */
const PLOT_INSETS = { top: 30, bottom: 26, right: 44 };
const Y_TICK_COUNT = 3;
const Y_KEYS: 'y'[] = ['y'];
/** In points. A drag that first moves this far vertically is left to the scroll view. */
const DRAG_THRESHOLD = 8;
const GESTURE_CONFIG = { touchAction: 'pan-y' } as const;

/** A type alias, because victory-native requires an implicit index signature. */
export type ChartPoint = {
  x: number;
  y: number;
  /** Shown while the point is selected. A point without one cannot be selected. */
  tooltip?: string;
};

export type PlotArguments = CartesianChartRenderArg<ChartPoint, 'y'>;

export interface ChartScales {
  xScale: Scale;
  yScale: Scale;
}

interface ChartFrameProps {
  /** The text alternative. */
  label: string;
  /** In ascending order of `x`. */
  points: ChartPoint[];
  domain: { x: [number, number]; y: [number, number] };
  xTicks: AxisTick[];
  /** Without it the chart has no y axis and no grid. */
  formatYTick?: (value: number) => string;
  /** The selection is cleared, and the plot animates in again, when this changes. */
  seriesKey: string;
  /** Returns Skia elements. */
  renderPlot: (plot: PlotArguments) => ReactNode;
  /** Returns views to lay over the plot. */
  renderOverlay?: (scales: ChartScales) => ReactNode;
}

/**
 * The axes, touch handling and text alternative of a chart. Labels are native text over the
 * canvas, because a Skia font has no fallback for the scripts that Manrope lacks.
 */
export function ChartFrame({
  label,
  points,
  domain,
  xTicks,
  formatYTick,
  seriesKey,
  renderPlot,
  renderOverlay,
}: ChartFrameProps): ReactElement {
  const { colors } = useTheme();
  const [scales, setScales] = useState<ChartScales>();
  const [selection, setSelection] = useState<{ seriesKey: string; x: number }>();
  const selectedX = selection?.seriesKey === seriesKey ? selection.x : undefined;
  const selectedPoint = points.find((point) => point.x === selectedX);
  const hasYAxis = formatYTick !== undefined;

  // These must not depend on `scales`. The chart can call `onScaleChange` whenever one of them
  // has a new identity, which would cause an endless render loop.
  const scaleProps = useMemo(
    () => ({
      padding: { ...PLOT_INSETS, right: hasYAxis ? PLOT_INSETS.right : 0 },
      yAxis: [{ tickCount: Y_TICK_COUNT, lineColor: colors.border, lineWidth: hasYAxis ? 1 : 0 }],
      onScaleChange: (xScale: Scale, yScale: Scale) => setScales({ xScale, yScale }),
    }),
    [colors, hasYAxis],
  );

  // Memoized, so that a selection neither redraws the canvas nor replaces the active gesture.
  const canvas = useMemo(() => {
    function selectNearestPoint(touchX: number, isToggle: boolean): void {
      const point = scales && findNearestPoint(points, scales.xScale.invert(touchX));
      if (!point) return;
      setSelection((current) => {
        const isSelected = current?.seriesKey === seriesKey && current.x === point.x;
        if (!isSelected) return { seriesKey, x: point.x };
        return isToggle ? undefined : current;
      });
    }

    const tapGesture = Gesture.Tap()
      .withTestId('chart-tap')
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart((event) => selectNearestPoint(event.x, true));
    const dragGesture = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate((event) => selectNearestPoint(event.x, false));

    return (
      <CartesianChart
        data={points}
        xKey="x"
        yKeys={Y_KEYS}
        domain={domain}
        {...scaleProps}
        customGestures={Gesture.Race(dragGesture, tapGesture)}
        gestureHandlerConfig={GESTURE_CONFIG}
        // `children` is clipped to the plot, which would cut the marks at its edges.
        renderOutside={renderPlot}
      >
        {() => null}
      </CartesianChart>
    );
  }, [domain, points, renderPlot, scaleProps, scales, seriesKey]);

  return (
    <View accessible role="img" aria-label={label} style={{ height: CHART_HEIGHT }}>
      {canvas}
      {scales && isMeasured(scales) && (
        <View aria-hidden className="absolute inset-0" style={{ pointerEvents: 'none' }}>
          <XAxisLabels ticks={xTicks} xScale={scales.xScale} />
          {formatYTick && (
            <YAxisLabels
              ticks={scales.yScale
                .ticks(Y_TICK_COUNT)
                .map((value) => ({ value, label: formatYTick(value) }))}
              yScale={scales.yScale}
            />
          )}
          {renderOverlay?.(scales)}
          {selectedPoint?.tooltip && (
            <ChartTooltip
              text={selectedPoint.tooltip}
              left={scales.xScale(selectedPoint.x)}
              top={scales.yScale(selectedPoint.y)}
              plotWidth={scales.xScale(domain.x[1])}
            />
          )}
        </View>
      )}
    </View>
  );
}

/** Before its first layout, the chart reports scales for a canvas with no width. */
function isMeasured({ xScale }: ChartScales): boolean {
  return Math.max(...xScale.range()) > 0;
}

function findNearestPoint(points: ChartPoint[], x: number): ChartPoint | undefined {
  let nearestPoint: ChartPoint | undefined;
  for (const point of points) {
    const isNearer = !nearestPoint || Math.abs(point.x - x) < Math.abs(nearestPoint.x - x);
    if (point.tooltip && isNearer) nearestPoint = point;
  }
  return nearestPoint;
}
