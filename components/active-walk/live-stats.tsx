import type { ReactElement } from 'react';

import { Stat } from '@/components/ui/stat';
import { useProfile } from '@/contexts/profile-context';
import { useFormatter } from '@/hooks/use-formatter';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';

export function DistanceStat(): ReactElement {
  const distanceM = useWalkRecorder(({ walk }) => Math.round(walk?.distanceM ?? 0));
  const parts = useFormatter().formatMetricParts('distance', distanceM);
  return <Stat label="Distance" {...parts} isTabular />;
}

export function StepsStat(): ReactElement {
  const { formatNumber } = useFormatter();
  const steps = useWalkRecorder(({ walk }) => walk?.steps ?? 0);
  const isUnknown = useProfile().motionPermission !== 'granted' && steps === 0;
  return <Stat label="Steps" value={isUnknown ? '–' : formatNumber(steps)} isTabular />;
}
