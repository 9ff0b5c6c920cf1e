import type { MapStyleElement } from 'react-native-maps';

import { type ColorScheme, PALETTES } from '@/lib/theme';

const TERRAIN_COLORS = {
  light: { park: '#D2E2D8', water: '#CFE3F2' },
  dark: { park: '#1B3325', water: '#14283A' },
};

/** A quiet map in the app's greys, on which the route is the only strong colour. */
export const MAP_STYLES: Record<ColorScheme, MapStyleElement[]> = {
  light: createMapStyle('light'),
  dark: createMapStyle('dark'),
};

function createMapStyle(scheme: ColorScheme): MapStyleElement[] {
  const { fill, raised, muted } = PALETTES[scheme];
  const { park, water } = TERRAIN_COLORS[scheme];
  return [
    { elementType: 'geometry', stylers: [{ color: fill }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: muted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: fill }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: raised }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}
