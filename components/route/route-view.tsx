import { clsx } from 'clsx';
import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '@/contexts/runtime-context';
import { useTheme } from '@/contexts/theme-context';
import type { RouteSections } from '@/domain/distance/display-route';
import { useIsOnline } from '@/hooks/use-is-online';
import type { MapInsets, RouteMapProps } from '@/lib/device/map/route-map-props';

import { RouteDrawing } from './route-drawing';

const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

interface RouteViewProps {
  /** Has at least one point, and at most 2,000. */
  sections: RouteSections;
  /** Marks the last point as the current position, which the map follows. */
  isLive?: boolean;
  insets?: MapInsets;
  /** Must give the view a height, as "flex-1" or "min-h-48" do. */
  className?: string;
}

/** The route on a Google map, or as a drawing while the build has no key or no tiles have loaded. */
export const RouteView = memo(function RouteView({
  sections,
  isLive = false,
  insets = NO_INSETS,
  className,
}: RouteViewProps): ReactElement {
  const isOnline = useIsOnline();
  const routeProps = { sections, isLive, insets };
  return (
    <View
      accessible
      role="img"
      aria-label={describeRoute(sections, isLive)}
      className={clsx('overflow-hidden bg-fill', className)}
    >
      {isOnline ? <CoveredMap {...routeProps} /> : <RouteDrawing {...routeProps} />}
    </View>
  );
});

/** The map has no error event, so the drawing covers it until it reports its tiles. */
function CoveredMap(props: Omit<RouteMapProps, 'scheme' | 'onLoad'>): ReactElement {
  const { RouteMap } = useServices();
  const { scheme } = useTheme();
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <>
      {RouteMap && <RouteMap {...props} scheme={scheme} onLoad={() => setIsLoaded(true)} />}
      {!isLoaded && <RouteDrawing {...props} />}
    </>
  );
}

function describeRoute(sections: RouteSections, isLive: boolean): string {
  const name = isLive ? 'Map of your route so far' : 'Map of your route';
  const gapCount = sections.length - 1;
  if (gapCount < 1) return name;
  return `${name}, with ${gapCount} ${gapCount === 1 ? 'gap' : 'gaps'}`;
}
