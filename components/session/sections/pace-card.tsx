import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { GPS_MESSAGES } from '@/components/active-walk/gps-messages';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Figure } from '@/components/ui/figure';
import { useIsLargeText } from '@/components/ui/font-scaling';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/contexts/profile-context';
import { formatSpokenRate } from '@/domain/sessions/cue-text';
import { getDeviation, rateEffort } from '@/domain/sessions/effort';
import { useFormatter } from '@/hooks/use-formatter';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';
import type { RecorderState } from '@/lib/walks/recorder-state';

import { EFFORT_LABELS } from '../effort-labels';
import { PaceBand } from './pace-band';

const UNMEASURABLE_LABEL = { advice: 'Timer only', icon: 'timer-outline', color: 'muted' } as const;

/** Shows the figure that the voice coach judges: the pace, or else the cadence, of the last 60 s. */
export function PaceCard({
  targetPaceSecPerKm,
}: {
  targetPaceSecPerKm: number;
}): ReactElement | null {
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const isPaused = useWalkRecorder(({ walk }) => walk?.status === 'paused');
  const hasNoGps = useWalkRecorder(
    ({ walk }) => GPS_MESSAGES[walk?.gpsStatus ?? 'off'].isEstimated,
  );
  const hasMotionAccess = useProfile().motionPermission === 'granted';
  const effort = useWalkRecorder(
    useShallow(({ walk }: RecorderState) => walk && rateEffort(walk, targetPaceSecPerKm)),
  );
  if (!effort) return null;

  const { basis, actual, target, verdict } = effort;
  const { advice, icon, color } =
    hasNoGps && !hasMotionAccess ? UNMEASURABLE_LABEL : EFFORT_LABELS[verdict];
  const isPace = basis === 'pace';
  const title = isPace ? 'Your pace' : 'Your rhythm';
  const parts = isPace
    ? formatter.formatPaceParts(actual)
    : { value: actual === null ? '–' : formatter.formatNumber(actual), unit: 'steps/min' };
  const targetText = isPace
    ? formatter.formatPace(target)
    : `${formatter.formatNumber(target)} steps/min`;
  const spokenActual = actual === null ? 'none' : formatSpokenRate(basis, actual, formatter);
  const status = isPaused ? 'Paused' : advice;

  return (
    <Card
      accessible
      role="group"
      aria-label={`${title}: ${spokenActual}. ${status}. Target: ${formatSpokenRate(basis, target, formatter)}`}
      className="gap-1"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-1">
        <View>
          <Text variant="caption" color="muted">
            {title}
          </Text>
          <Figure {...parts} variant="title" isTabular />
        </View>
        {!isPaused && <Chip label={advice} icon={icon} color={color} labelColor={color} />}
      </View>
      <PaceBand deviation={actual === null ? null : getDeviation(basis, actual, target)} />
      <View className="flex-row justify-between gap-1">
        {!isLargeText && <ScaleLabel text="Slower" />}
        <Text variant="caption" weight="semibold" className="flex-1 text-center">
          Target {targetText}
        </Text>
        {!isLargeText && <ScaleLabel text="Faster" />}
      </View>
    </Card>
  );
}

function ScaleLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="muted">
      {text}
    </Text>
  );
}
