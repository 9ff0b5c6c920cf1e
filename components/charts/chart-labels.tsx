import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type TextProps } from '@/components/ui/text';

/** In points. A label is centred in a box of this size. */
export const LABEL_SIZE = { width: 72, height: 22 };
const TOOLTIP_HEIGHT = 26;
/** Labels share one line, so they cannot follow the font scale further. */
const MAX_LABEL_SCALE = 1.15;

/** The part of a d3 linear scale that the charts use. It maps a value to a position in points. */
export interface Scale {
  (value: number): number;
  invert(position: number): number;
  range(): number[];
  ticks(count: number): number[];
}

export interface AxisTick {
  value: number;
  label: string;
}

export function ChartText(props: TextProps): ReactElement {
  return (
    <Text
      variant="caption"
      color="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      {...props}
    />
  );
}

export function XAxisLabels({ ticks, xScale }: { ticks: AxisTick[]; xScale: Scale }): ReactElement {
  return (
    <>
      {ticks.map(({ value, label }) => (
        <ChartText
          key={value}
          className="absolute bottom-0 text-center"
          style={{ left: xScale(value) - LABEL_SIZE.width / 2, width: LABEL_SIZE.width }}
        >
          {label}
        </ChartText>
      ))}
    </>
  );
}

export function YAxisLabels({ ticks, yScale }: { ticks: AxisTick[]; yScale: Scale }): ReactElement {
  return (
    <>
      {ticks.map(({ value, label }) => (
        <View
          key={value}
          className="absolute right-0 justify-center"
          style={{ top: yScale(value) - LABEL_SIZE.height / 2, height: LABEL_SIZE.height }}
        >
          <ChartText>{label}</ChartText>
        </View>
      ))}
    </>
  );
}

interface ChartTooltipProps {
  text: string;
  /** The position of the selected point. */
  left: number;
  top: number;
  plotWidth: number;
}

/** A pill above the plot, joined to the selected point by a line. */
export function ChartTooltip({ text, left, top, plotWidth }: ChartTooltipProps): ReactElement {
  return (
    <>
      <View
        className="absolute top-3 w-0.5 bg-primary"
        style={{ left: left - 1, height: top - 12 }}
      />
      {/* The spacers divide the free width as the point does, which keeps the pill inside. */}
      <View className="absolute top-0 flex-row" style={{ width: plotWidth }}>
        <View style={{ flex: left }} />
        <View
          className="-mx-2.5 justify-center rounded-full bg-primary px-2.5"
          style={{ height: TOOLTIP_HEIGHT }}
        >
          <ChartText color="background" weight="bold">
            {text}
          </ChartText>
        </View>
        <View style={{ flex: plotWidth - left }} />
      </View>
    </>
  );
}
