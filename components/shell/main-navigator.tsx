import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useReminderTaps } from '@/components/reminders/use-reminder-taps';
import { WalkRecoveryDialog } from '@/components/walk/walk-recovery-dialog';

import { useStackOptions } from './use-stack-options';

export function MainNavigator(): ReactElement {
  useReminderTaps();
  return (
    <>
      <Stack screenOptions={useStackOptions()} />
      <WalkRecoveryDialog />
    </>
  );
}
