import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { TabHeader } from '@/components/ui/tab-header';
import { useProfile } from '@/contexts/profile-context';
import { useRuntime } from '@/contexts/runtime-context';
import type { DateKey } from '@/domain/time';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-formatter';
import { updateProfile } from '@/lib/database/repositories/profile';

import { StreakButton } from './streak-button';

export function HomeHeader({ date }: { date: DateKey }): ReactElement {
  const { formatLongDate } = useFormatter();
  const { trackingPaused } = useProfile();
  const { database } = useRuntime();
  const setTrackingPaused = useAction((isPaused: boolean) =>
    database.write((session) => updateProfile(session, { trackingPaused: isPaused })),
  );

  return (
    <TabHeader
      title="Today"
      eyebrow={formatLongDate(date)}
      actions={
        <>
          <StreakButton date={date} />
          <IconButton
            icon={trackingPaused ? 'play' : 'pause'}
            label={trackingPaused ? 'Resume tracking' : 'Pause tracking'}
            variant={trackingPaused ? 'primary' : 'secondary'}
            onPress={() => setTrackingPaused.run(!trackingPaused)}
          />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
    />
  );
}
