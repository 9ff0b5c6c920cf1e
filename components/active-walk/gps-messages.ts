import type { IconName } from '@/components/ui/icon';
import type { ColorToken } from '@/lib/theme';
import type { GpsStatus } from '@/lib/walks/recorder-state';

interface GpsMessage {
  chipLabel: string;
  icon: IconName;
  color: ColorToken;
  title: string;
  advice: string;
  /** True when GPS measures nothing in this state, so that the distance depends on steps. */
  isEstimated?: boolean;
  action?: 'prompt' | 'settings';
}

const NO_ROUTE_YET = 'Your route appears as soon as your phone finds you.';

export const GPS_MESSAGES: Record<GpsStatus, GpsMessage> = {
  good: {
    chipLabel: 'GPS good',
    icon: 'cellular',
    color: 'success',
    title: 'GPS found',
    advice: NO_ROUTE_YET,
  },
  weak: {
    chipLabel: 'GPS weak',
    icon: 'cellular-outline',
    color: 'warning',
    title: 'Weak GPS signal',
    advice: NO_ROUTE_YET,
  },
  searching: {
    chipLabel: 'Finding GPS',
    icon: 'locate',
    color: 'distance',
    title: 'Finding your position',
    advice: `Set off when you like. ${NO_ROUTE_YET}`,
  },
  paused: {
    chipLabel: 'Paused',
    icon: 'pause',
    color: 'warning',
    title: 'Paused',
    advice: 'Time and distance count again when you resume.',
  },
  lost: {
    chipLabel: 'No GPS',
    icon: 'warning',
    color: 'warning',
    title: 'No GPS signal',
    advice: 'It usually returns under open sky.',
    isEstimated: true,
  },
  failed: {
    chipLabel: 'No GPS',
    icon: 'warning',
    color: 'warning',
    title: 'Couldn’t start GPS',
    advice: 'Paceful keeps trying.',
    isEstimated: true,
  },
  off: {
    chipLabel: 'Map off',
    icon: 'map-outline',
    color: 'muted',
    title: 'The map is off',
    advice: 'Your location isn’t being used.',
    isEstimated: true,
  },
  servicesOff: {
    chipLabel: 'No route',
    icon: 'location-outline',
    color: 'warning',
    title: 'Location is switched off',
    advice: 'Turn it on in your phone’s settings to draw your route.',
    isEstimated: true,
  },
  unknown: {
    chipLabel: 'No route',
    icon: 'location-outline',
    color: 'warning',
    title: 'Map your route',
    advice: 'Allow location while you record.',
    isEstimated: true,
    action: 'prompt',
  },
  denied: {
    chipLabel: 'No route',
    icon: 'location-outline',
    color: 'warning',
    title: 'No location access',
    advice: 'Allow it to draw your route.',
    isEstimated: true,
    action: 'settings',
  },
  approximate: {
    chipLabel: 'No route',
    icon: 'location-outline',
    color: 'warning',
    title: 'Location is approximate',
    advice: 'A route needs precise location.',
    isEstimated: true,
    action: 'settings',
  },
};
