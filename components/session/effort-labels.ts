import type { IconName } from '@/components/ui/icon';
import type { Effort } from '@/domain/sessions/effort';
import type { ColorToken } from '@/lib/theme';

interface EffortLabel {
  /** What the player advises now. */
  advice: string;
  /** What the summary reports afterwards; null when nothing was measured. */
  result: string | null;
  icon: IconName;
  color: ColorToken;
}

export const EFFORT_LABELS: Record<Effort['verdict'], EffortLabel> = {
  onPace: { advice: 'On pace', result: 'on pace', icon: 'checkmark', color: 'success' },
  slow: { advice: 'Speed up', result: 'slower pace', icon: 'arrow-up', color: 'warning' },
  fast: { advice: 'Ease off', result: 'faster pace', icon: 'arrow-down', color: 'warning' },
  stopped: { advice: 'Stopped', result: null, icon: 'hand-left', color: 'muted' },
  unknown: { advice: 'Measuring', result: null, icon: 'pulse', color: 'muted' },
};
