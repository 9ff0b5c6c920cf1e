import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { useProfile } from '@/contexts/profile-context';
import { useTheme } from '@/contexts/theme-context';
import type { RouteSections } from '@/domain/distance/display-route';
import { layOutRoute, type RouteLayout, selectScaleBar } from '@/domain/walks/route-layout';
import { useFormatter } from '@/hooks/use-formatter';
import type { MapInsets } from '@/lib/device/map/route-map-props';
import { SPACING } from '@/lib/theme';

import { DotGrid } from './dot-grid';
import { RouteLine } from './route-line';

const PADDING = { side: 36, top: 24, bottom: 40 };
const HALO_RADIUS = 22;
const MAX_SCALE_BAR_WIDTH = 80;

interface RouteDrawingProps {
  sections: RouteSections;
  isLive: boolean;
  insets: MapInsets;
}

/** The route without a map: its line, start and end markers, and a scale. It fills its parent. */
export function RouteDrawing({ sections, isLive, insets }: RouteDrawingProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const top = insets.top + PADDING.top;
  const layout = layOutRoute(sections, {
    x: PADDING.side,
    y: top,
    width: width - 2 * PADDING.side,
    height: height - top - insets.bottom - PADDING.bottom - (isLive ? HALO_RADIUS / 2 : 0),
  });
  return (
    <View
      aria-hidden
      testID="route-drawing"
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <DotGrid />
      {layout && (
        <>
          <View style={StyleSheet.absoluteFill}>
            <Svg width={width} height={height}>
              <MarkedRoute layout={layout} isLive={isLive} />
            </Svg>
          </View>
          <ScaleBar metersPerPoint={layout.metersPerPoint} bottom={insets.bottom + SPACING.gap} />
        </>
      )}
    </View>
  );
}

function MarkedRoute({ layout, isLive }: { layout: RouteLayout; isLive: boolean }): ReactElement {
  const { distance: color, background } = useTheme().colors;
  const start = layout.sections[0]?.[0];
  const end = layout.sections.at(-1)?.at(-1);
  return (
    <>
      <RouteLine sections={layout.sections} color={background} width={10} />
      <RouteLine sections={layout.sections} color={color} width={5} />
      {start && (
        <Circle cx={start.x} cy={start.y} r={7} fill={background} stroke={color} strokeWidth={4} />
      )}
      {end && isLive && (
        <Circle cx={end.x} cy={end.y} r={HALO_RADIUS} fill={color} opacity={0.22} />
      )}
      {end && (
        <Circle cx={end.x} cy={end.y} r={9} fill={color} stroke={background} strokeWidth={3} />
      )}
    </>
  );
}

function ScaleBar({
  metersPerPoint,
  bottom,
}: {
  metersPerPoint: number;
  bottom: number;
}): ReactElement {
  const { formatNumber } = useFormatter();
  const { units } = useProfile();
  const { width, length, unit } = selectScaleBar(metersPerPoint, MAX_SCALE_BAR_WIDTH, units);
  return (
    <View className="absolute left-gutter flex-row items-center gap-2" style={{ bottom }}>
      <View className="h-1.5 border-x-[1.5px] border-b-[1.5px] border-muted" style={{ width }} />
      <Text variant="caption" weight="semibold" color="muted" maxFontSizeMultiplier={1.3}>
        {`${formatNumber(length)} ${unit}`}
      </Text>
    </View>
  );
}
