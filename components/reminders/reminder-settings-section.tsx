import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryState } from '@/components/ui/query-state';
import { SectionTitle } from '@/components/ui/section-title';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { REMINDER_KINDS } from '@/domain/reminders/reminder';

import { PermissionNotice } from './permission-notice';
import { ReminderCard } from './reminder-card';
import { useReminderSettings } from './use-reminder-settings';

export function ReminderSettingsSection(): ReactElement {
  const query = useReminderSettings();
  const skeleton = REMINDER_KINDS.map((kind) => <Skeleton key={kind} height={62} />);
  return (
    <View className="gap-2.5">
      <SectionTitle title="Reminders" />
      <PermissionNotice />
      <QueryState
        query={query}
        skeleton={skeleton}
        isSection
        errorTitle="Couldn’t load your reminders"
      >
        {(settings) =>
          REMINDER_KINDS.map((kind) => (
            <ReminderCard key={kind} reminder={settings[kind]} variant="settings" />
          ))
        }
      </QueryState>
      <Text variant="caption" color="muted" className="px-card">
        Walk, step and water reminders stop for the day once you reach that goal.
      </Text>
    </View>
  );
}
