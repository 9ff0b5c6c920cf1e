import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { usePermission } from '@/hooks/use-permission';

/** Explains why the reminder switches are disabled. */
export function PermissionNotice(): ReactElement | null {
  const { state, enable } = usePermission('notification');
  if (state !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title="Notifications are off"
      message="Allow them for Paceful to get reminders."
      action={{ label: 'Allow notifications', onPress: () => enable.run() }}
    />
  );
}
