import type { RouteSections } from '@/domain/distance/display-route';
import type { ColorScheme } from '@/lib/theme';

/** The edges of the map that other controls cover, in points. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface RouteMapProps {
  /** Has at least one point. */
  sections: RouteSections;
  /** A live map follows the last point. Any other shows the whole route and ignores gestures. */
  isLive: boolean;
  scheme: ColorScheme;
  insets: MapInsets;
  /** Called when the tiles have rendered. It is never called if they fail to load. */
  onLoad(): void;
}
