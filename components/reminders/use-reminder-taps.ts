import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/contexts/runtime-context';

function openPath(path: string): void {
  // Home is at the bottom of the stack, where `navigate` would push a second copy of the tabs.
  if (path === '/' && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** Opens the screen of each tapped notification. Call it once, where the main routes exist. */
export function useReminderTaps(): void {
  const { reminders } = useServices();
  useEffect(() => reminders.watchTaps(openPath), [reminders]);
}
