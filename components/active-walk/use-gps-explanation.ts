import type { ButtonAction } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { useProfile } from '@/contexts/profile-context';
import type { ColorToken } from '@/lib/theme';
import type { GpsStatus } from '@/lib/walks/recorder-state';

import { GPS_MESSAGES } from './gps-messages';
import { useLocationActions } from './use-location-actions';

const ACTION_LABELS = { prompt: 'Allow location', settings: 'Open Settings' };

export interface GpsExplanation {
  icon: IconName;
  color: ColorToken;
  title: string;
  message: string;
  action?: ButtonAction;
}

/** Returns what `status` means for the walk, and the action that improves it, if there is one. */
export function useGpsExplanation(status: GpsStatus): GpsExplanation {
  const { icon, color, title, advice, isEstimated, action } = GPS_MESSAGES[status];
  const actions = useLocationActions();
  const estimateNote =
    useProfile().motionPermission === 'granted'
      ? 'For now, distance comes from your steps.'
      : 'Motion access is off too, so distance may be missing.';
  return {
    icon,
    color,
    title,
    message: isEstimated ? `${advice} ${estimateNote}` : advice,
    action: action && { label: ACTION_LABELS[action], onPress: () => actions[action].run() },
  };
}
