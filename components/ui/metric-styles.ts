import type { Metric } from '@/domain/metrics';
import type { ColorToken } from '@/lib/theme';

import type { IconName } from './icon';

interface MetricStyle {
  label: string;
  icon: IconName;
  color: ColorToken;
}

export const METRIC_STYLES: Record<Metric, MetricStyle> = {
  steps: { label: 'Steps', icon: 'footsteps', color: 'steps' },
  distance: { label: 'Distance', icon: 'location', color: 'distance' },
  calories: { label: 'Calories', icon: 'flame', color: 'calories' },
  water: { label: 'Water', icon: 'water', color: 'water' },
  weight: { label: 'Weight', icon: 'scale', color: 'weight' },
  activeMinutes: { label: 'Active minutes', icon: 'time', color: 'activeMinutes' },
};
