import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DistanceStat, StepsStat } from '@/components/active-walk/live-stats';
import { Stat, StatRow } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';

/** The timer and the three figures. Each subscribes to its own value, and re-renders alone. */
export function LiveFigures({ name, isPaused }: { name: string; isPaused: boolean }): ReactElement {
  return (
    <>
      <View className="items-center">
        <Text variant="small" weight="semibold" color={isPaused ? 'warning' : 'muted'} isHeader>
          {isPaused ? `${name} paused` : name}
        </Text>
        <Timer isPaused={isPaused} />
      </View>
      <StatRow>
        <DistanceStat />
        <StepsStat />
        <PaceStat />
      </StatRow>
    </>
  );
}

function Timer({ isPaused }: { isPaused: boolean }): ReactElement {
  const { formatTimer, formatSpokenTimer } = useFormatter();
  const activeSec = useWalkRecorder(({ walk }) => Math.floor(walk?.activeSec ?? 0));
  return (
    <View accessible role="timer" aria-label={formatSpokenTimer(activeSec)}>
      <Text variant="display" color={isPaused ? 'muted' : 'text'} isTabular>
        {formatTimer(activeSec)}
      </Text>
    </View>
  );
}

function PaceStat(): ReactElement {
  const paceSecPerKm = useWalkRecorder(({ walk }) => walk?.paceSecPerKm ?? null);
  return <Stat label="Pace" {...useFormatter().formatPaceParts(paceSecPerKm)} isTabular />;
}
