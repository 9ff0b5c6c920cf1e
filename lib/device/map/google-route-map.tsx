import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import type { Coordinate } from '@/domain/distance/types';
import { SECOND_MS } from '@/domain/time';
import { PALETTES } from '@/lib/theme';

import { MAP_STYLES } from './map-style';
import type { RouteMapProps } from './route-map-props';

const STREET_ZOOM = 16;
const MAX_ZOOM = 18;
const FIT_PADDING = { top: 32, right: 32, bottom: 32, left: 32 };
/** How long a live map stays where the user moved it, before it follows the walker again. */
const FOLLOW_DELAY_MS = 10 * SECOND_MS;

/** Mount it only in a build with a Google Maps key: without one, Android crashes. */
export function GoogleRouteMap({
  sections,
  isLive,
  scheme,
  insets,
  onLoad,
}: RouteMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const gestureAtMsRef = useRef(0);
  // Camera commands and padding need a map that is both ready and laid out.
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  const isUsable = isReady && hasLayout;
  const { distance: routeColor, background } = PALETTES[scheme];
  const start = sections[0]?.[0];
  const end = sections.at(-1)?.at(-1);

  useEffect(() => {
    if (!isUsable) return;
    if (!isLive) {
      mapRef.current?.fitToCoordinates(sections.flat(), {
        edgePadding: FIT_PADDING,
        animated: false,
      });
    } else if (Date.now() - gestureAtMsRef.current > FOLLOW_DELAY_MS) {
      mapRef.current?.animateCamera({ center: end });
    }
  }, [isUsable, isLive, sections, end]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={[StyleSheet.absoluteFill, { pointerEvents: isLive ? 'auto' : 'none' }]}
      customMapStyle={MAP_STYLES[scheme]}
      initialCamera={end && { center: end, zoom: STREET_ZOOM, heading: 0, pitch: 0 }}
      maxZoomLevel={MAX_ZOOM}
      mapPadding={isUsable ? { ...insets, left: 0, right: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onLayout={() => setHasLayout(true)}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onLoad}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) gestureAtMsRef.current = Date.now();
      }}
    >
      {sections.map((section, index) => (
        <Polyline key={index} coordinates={[...section]} strokeColor={routeColor} strokeWidth={5} />
      ))}
      {start && <DotMarker coordinate={start} fillColor={background} borderColor={routeColor} />}
      {end && <DotMarker coordinate={end} fillColor={routeColor} borderColor={background} />}
    </MapView>
  );
}

interface DotMarkerProps {
  coordinate: Coordinate;
  fillColor: string;
  borderColor: string;
}

function DotMarker({ coordinate, fillColor, borderColor }: DotMarkerProps): ReactElement {
  return (
    <Marker coordinate={coordinate} anchor={{ x: 0.5, y: 0.5 }}>
      <View style={[styles.dot, { backgroundColor: fillColor, borderColor }]} />
    </Marker>
  );
}

const styles = StyleSheet.create({
  dot: { width: 20, height: 20, borderRadius: 10, borderWidth: 4 },
});
