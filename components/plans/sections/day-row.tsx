import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { useIsLargeText } from '@/components/ui/font-scaling';
import { IconBadge } from '@/components/ui/icon-badge';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { DAY_STATUS_LABELS } from '@/domain/plans/labels';
import type { PlanDay } from '@/domain/plans/plan';
import { sumDurationSec } from '@/domain/plans/progress';
import { useFormatter } from '@/hooks/use-formatter';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';

import { SegmentBars } from './segment-bars';
import { StartDayButton } from './start-day-button';

const MAX_BARS_WIDTH = 68;

interface DayRowProps {
  day: PlanDay;
  isNext: boolean;
  /** The duration of the week's longest day, whose bars have the full width. */
  longestDurationSec: number;
}

export function DayRow({ day, isNext, longestDurationSec }: DayRowProps): ReactElement {
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const durationSec = sumDurationSec(day.segments);
  const isInProgress = useWalkRecorder(({ walk }) => walk?.planDayId === day.id);
  const idleStatus = isNext ? 'Up next' : DAY_STATUS_LABELS[day.status];
  const status = isInProgress ? 'In progress' : idleStatus;
  const details = [status, formatter.formatMinutes(durationSec / 60)];
  const spokenDetails = [status, formatter.formatSpokenMinutes(durationSec / 60)];

  return (
    <Card
      variant="row"
      isSelected={isNext}
      className={isLargeText ? 'gap-2' : 'flex-row items-center gap-2'}
    >
      <Pressable
        aria-label={[`Day ${day.dayNumber}`, day.theme, ...spokenDetails]
          .filter(Boolean)
          .join(', ')}
        onPress={() => router.navigate(`/plan-day/${day.id}`)}
        hitSlop={10}
        className={clsx('flex-row items-center gap-gap', !isLargeText && 'flex-1')}
      >
        <DayBadge day={day} />
        <View className="flex-1">
          <Text weight="bold">{day.theme}</Text>
          <Text variant="caption" color="muted">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {!isNext && !isLargeText && (
          <View style={{ width: (MAX_BARS_WIDTH * durationSec) / longestDurationSec }}>
            <SegmentBars
              day={day}
              height={26}
              color={day.status === 'done' ? 'success' : 'muted'}
            />
          </View>
        )}
      </Pressable>
      {isNext && <StartDayButton day={day} size="compact" />}
    </Card>
  );
}

function DayBadge({ day }: { day: PlanDay }): ReactElement {
  if (day.status === 'done') return <IconBadge icon="checkmark" color="success" />;
  if (day.status === 'skipped') return <IconBadge icon="play-skip-forward-outline" />;
  return (
    <View className="min-h-touch min-w-touch items-center justify-center rounded-full bg-fill">
      <Text weight="bold">{day.dayNumber}</Text>
    </View>
  );
}
