import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { WalkRecoveryDialog } from '@/components/active-walk/walk-recovery-dialog';
import { useReminderTaps } from '@/components/reminders/use-reminder-taps';
import { useCompletedSession } from '@/components/session/use-completed-session';

import { useStackOptions } from './use-stack-options';

export function MainNavigator(): ReactElement {
  useReminderTaps();
  useCompletedSession();
  return (
    <>
      <Stack screenOptions={useStackOptions()} />
      <WalkRecoveryDialog />
    </>
  );
}
