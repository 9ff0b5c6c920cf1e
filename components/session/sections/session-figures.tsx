import type { ReactElement } from 'react';

import { DistanceStat, StepsStat } from '@/components/active-walk/live-stats';
import { Stat } from '@/components/ui/stat';
import { useFormatter } from '@/hooks/use-formatter';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';

/** Each figure subscribes to its own value, and re-renders alone. */
export function SessionFigures(): ReactElement {
  return (
    <>
      <StepsStat />
      <DistanceStat />
      <CadenceStat />
    </>
  );
}

function CadenceStat(): ReactElement {
  const { formatNumber } = useFormatter();
  const value = useWalkRecorder(({ walk }) =>
    typeof walk?.cadenceSpm === 'number' ? formatNumber(Math.round(walk.cadenceSpm)) : '–',
  );
  return <Stat label="Steps a minute" value={value} isTabular />;
}
