import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/stack-header';
import { StatRow } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import type { PlanDay, Segment } from '@/domain/plans/plan';
import type { Timeline } from '@/domain/sessions/timeline';
import { usePreference } from '@/hooks/use-preference';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';
import { isSuspendedWhenLocked } from '@/lib/sessions/segment-notifier';

import { usePlayerLayout } from '../use-player-layout';
import { useSessionPosition } from '../use-session-position';
import { CompletedView } from './completed-view';
import { CountdownRing } from './countdown-ring';
import { EndDialog } from './end-dialog';
import { LockedScreenNotice } from './locked-screen-notice';
import { PaceCard } from './pace-card';
import { PlayerControls } from './player-controls';
import { SegmentBar } from './segment-bar';
import { SessionFigures } from './session-figures';

interface PlayerProps {
  day: PlanDay;
  timeline: Timeline;
}

export function Player({ day, timeline }: PlayerProps): ReactElement {
  const segment = useSessionPosition(timeline, (position) => position?.segment);
  if (!segment) return <CompletedView theme={day.theme} />;
  return <SegmentView day={day} timeline={timeline} segment={segment} />;
}

function SegmentView({ day, timeline, segment }: PlayerProps & { segment: Segment }): ReactElement {
  const [isEnding, setIsEnding] = useState(false);
  const [isNoticeDismissed, setIsNoticeDismissed] = useState(false);
  const needsScreen = useWalkRecorder(({ walk }) => walk !== null && isSuspendedWhenLocked(walk));
  const hasNotice = needsScreen && !isNoticeDismissed;
  const { isCompact, ringSize } = usePlayerLayout(hasNotice);
  const ring = <CountdownRing timeline={timeline} segment={segment} size={ringSize} />;
  const paceCard = <PaceCard targetPaceSecPerKm={segment.targetPaceSecPerKm} />;

  return (
    <Screen
      header={<StackHeader title={day.theme} navigation="minimize" action={<VoiceToggle />} />}
      footer={
        <PlayerControls
          day={day}
          timeline={timeline}
          segment={segment}
          onEnd={isCompact ? () => setIsEnding(true) : undefined}
        />
      }
      contentClassName="justify-between"
    >
      <SegmentBar timeline={timeline} currentSegment={segment} />
      {hasNotice && <LockedScreenNotice onDismiss={() => setIsNoticeDismissed(true)} />}
      {isCompact ? (
        <>
          <View className="flex-row items-center gap-gutter">
            {ring}
            <View className="flex-1 justify-evenly self-stretch">
              <SessionFigures />
            </View>
          </View>
          {paceCard}
        </>
      ) : (
        <>
          <View className="items-center">{ring}</View>
          {paceCard}
          <StatRow>
            <SessionFigures />
          </StatRow>
        </>
      )}
      <Text variant="small" color="muted" className="min-h-10 text-center">
        “{segment.cue}”
      </Text>
      {!isCompact && (
        <Button
          label="End session"
          icon="flag"
          variant="text"
          onPress={() => setIsEnding(true)}
          className="-mb-gap self-center"
        />
      )}
      {isEnding && <EndDialog day={day} timeline={timeline} onCancel={() => setIsEnding(false)} />}
    </Screen>
  );
}

function VoiceToggle(): ReactElement {
  const [isEnabled, setIsEnabled] = usePreference('isVoiceEnabled');
  return (
    <IconButton
      icon={isEnabled ? 'volume-high' : 'volume-mute'}
      label={isEnabled ? 'Turn voice off' : 'Turn voice on'}
      color={isEnabled ? 'text' : 'muted'}
      onPress={() => setIsEnabled(!isEnabled)}
    />
  );
}
